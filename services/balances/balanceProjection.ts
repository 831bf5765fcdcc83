import { type CountedDate, sumDays } from '@/services/calendars/dayCounting';
import { includesDate } from '@/services/calendars/localDates';

import type { Balance, BalanceAfter } from './types';

export interface BalanceProjection extends BalanceAfter {
  /**
   * The requested days that the balance cannot fund. It can be positive while `remaining` is too,
   * because a date cannot use days that expire before it or accrue after it.
   */
  missingDays: number;
}

/** Projects one type's `balances` after a request, for each year that `countedDates` touch. */
export function projectBalances(
  balances: Balance[],
  countedDates: CountedDate[],
): BalanceProjection[] {
  return balances.flatMap((balance) => {
    const yearDates = countedDates.filter(({ date }) => date.startsWith(String(balance.year)));
    const lastDate = yearDates.at(-1)?.date;
    if (lastDate === undefined) return [];

    const accruals = balance.upcomingAccruals.filter(({ startDate }) => startDate <= lastDate);
    return {
      year: balance.year,
      remaining: roundDays(balance.remaining + sumDays(accruals) - sumDays(yearDates)),
      missingDays: roundDays(countMissingDays(balance, yearDates)),
    };
  });
}

function countMissingDays(balance: Balance, countedDates: CountedDate[]): number {
  const missingDaysByLimit = balance.limits.map((limit) => {
    const requestedDays = sumDays(countedDates.filter(({ date }) => includesDate(limit, date)));
    // `availableDays` includes the negative balance that the server accepts, which is warned of too.
    return requestedDays > 0 ? requestedDays - (limit.availableDays - balance.maxNegativeDays) : 0;
  });
  return Math.max(0, ...missingDaysByLimit);
}

/** Rounds to the server's precision of 0.01, which removes binary floating-point error. */
function roundDays(days: number): number {
  return Math.round(days * 100) / 100;
}
