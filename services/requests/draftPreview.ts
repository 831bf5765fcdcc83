import { type BalanceProjection, projectBalances } from '@/services/balances/balanceProjection';
import {
  countDaysByDate,
  hasOverlap,
  type RequestPeriod,
  sumDays,
} from '@/services/calendars/dayCounting';
import { formatDateRange, getDateRange } from '@/services/calendars/localDates';
import { lowercaseInitial } from '@/utils/text';

import type { RequestDraft } from './requestDraft';
import type { BookedRequest, RequestFormContext, RequestType } from './types';

/** The figures that the form shows while the user edits it. The server's values are final. */
export interface DraftPreview {
  days: number;
  balances: BalanceProjection[];
  overlappingRequests: BookedRequest[];
}

/** Returns null until the draft has dates. */
export function previewDraft(
  draft: RequestDraft,
  type: RequestType,
  context: RequestFormContext,
): DraftPreview | null {
  if (!draft.range) return null;
  const period = { ...draft.range, halfDayPart: draft.halfDayPart };
  const countedDates = countDaysByDate(period, context.calendar, type);
  const typeBalances = context.balances.filter(({ typeId }) => typeId === type.id);

  return {
    days: sumDays(countedDates),
    balances: projectBalances(typeBalances, countedDates),
    overlappingRequests: context.bookedRequests.filter((request) =>
      hasOverlap(getPeriod(request), period),
    ),
  };
}

export function describeOverlap(request: BookedRequest): string {
  const dates = formatDateRange(getDateRange(request));
  return `This overlaps your ${lowercaseInitial(request.label)} on ${dates}.`;
}

function getPeriod(request: BookedRequest): RequestPeriod {
  return { ...getDateRange(request), halfDayPart: request.halfDayPart };
}
