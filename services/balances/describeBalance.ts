import dayjs from 'dayjs';

import { formatDateRange } from '@/services/calendars/localDates';
import { formatDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

import type { BalanceProjection } from './balanceProjection';
import type { Balance, BalanceAfter, LedgerEntry } from './types';

/** Formats `days` with a typographic minus sign. */
export function formatDays(days: number): string {
  return String(days).replace('-', '−');
}

/** Labels the days that remain after a request, with the year when it touches several. */
export function labelBalancesAfter(balances: BalanceAfter[]): { days: string; label: string }[] {
  return balances.map(({ year, remaining }) => ({
    days: formatDays(remaining),
    label: balances.length > 1 ? `left in ${year}` : 'left after this',
  }));
}

export function describeBalancesAfter(balances: BalanceAfter[] = []): string {
  return joinDetails(...labelBalancesAfter(balances).map(({ days, label }) => `${days} ${label}`));
}

export function describeMissingDays({ year, remaining, missingDays }: BalanceProjection): string {
  const message = `This exceeds your ${year} balance by ${formatCount(missingDays, 'day')}.`;
  return missingDays > -remaining
    ? `${message} Some of your days expire before these dates or are earned later.`
    : message;
}

export function describeExpiry(balance: Balance): string | null {
  const { unusedCarryOverDays, carryOverExpiresOn } = balance;
  if (unusedCarryOverDays === 0 || carryOverExpiresOn === null) return null;
  const subject = formatCount(
    unusedCarryOverDays,
    'carried-over day expires',
    'carried-over days expire',
  );
  return `${subject} on ${dayjs(carryOverExpiresOn).format('D MMMM')}`;
}

export function describeEntryDates({ kind, date, endDate }: LedgerEntry): string {
  if (endDate === null) return formatDate(date);
  if (kind === 'carryover') return `Valid until ${formatDate(endDate)}`;
  return formatDateRange({ startDate: date, endDate });
}
