import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { addDays, type DateRange } from '@/services/calendars/localDates';
import { deduplicateBy } from '@/utils/deduplicateBy';

import type { Absence } from './types';

/** The server's limit for one call. */
const MAX_RANGE_DAYS = 366;

/** Fetches every absence of the user's team in a `range` of any length, earliest first. */
export async function fetchTeamAbsences(api: ApiClient, range: DateRange): Promise<Absence[]> {
  const results = await Promise.all(splitRange(range).map((part) => fetchPages(api, part)));
  // An absence across the boundary of two parts is in both results.
  return deduplicateBy(results.flat(), ({ id }) => id);
}

function splitRange({ startDate, endDate }: DateRange): DateRange[] {
  const nextStartDate = addDays(startDate, MAX_RANGE_DAYS);
  if (nextStartDate > endDate) return [{ startDate, endDate }];
  return [
    { startDate, endDate: addDays(nextStartDate, -1) },
    ...splitRange({ startDate: nextStartDate, endDate }),
  ];
}

async function fetchPages(api: ApiClient, range: DateRange, cursor?: string): Promise<Absence[]> {
  const params = { query: { ...range, cursor } };
  const { items, nextCursor } = await readData(api.GET('/absences', { params }));
  return nextCursor ? [...items, ...(await fetchPages(api, range, nextCursor))] : items;
}
