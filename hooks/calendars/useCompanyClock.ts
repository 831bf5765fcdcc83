import { useMemo, useSyncExternalStore } from 'react';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { getLastTickMs, getZonedDate, subscribeToTicks } from '@/services/calendars/companyClock';

/** Returns the time, to a quarter of an hour, and the company's date. Both advance with no call. */
export function useCompanyClock(): { timeMs: number; today: string } {
  const timeZone = useCurrentUser({ refetchOnMount: false }).data?.timeZone;
  const timeMs = useSyncExternalStore(subscribeToTicks, getLastTickMs);
  return useMemo(() => ({ timeMs, today: getZonedDate(timeMs, timeZone) }), [timeMs, timeZone]);
}
