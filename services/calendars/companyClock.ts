import { onForeground } from '@/utils/appState';
import { logError } from '@/utils/logError';

// Every time zone's offset is a multiple of this, so a date or a half day starts only on a tick.
const TICK_INTERVAL_MS = 15 * 60 * 1000;

const DATE_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

// Each row of a list asks for the same date, and `Intl` is a slow native call under Hermes.
let lastZonedDate: { timeMs: number; timeZone?: string; date: string } | undefined;

export function getLastTickMs(): number {
  return Math.floor(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** Calls `listener` whenever `getLastTickMs` may have changed. Returns the unsubscribe function. */
export function subscribeToTicks(listener: () => void): () => void {
  let timer = scheduleTick();
  // Timers do not run while the app is suspended.
  const unsubscribe = onForeground(handleTick);

  function scheduleTick() {
    return setTimeout(handleTick, getLastTickMs() + TICK_INTERVAL_MS - Date.now());
  }

  function handleTick(): void {
    clearTimeout(timer);
    timer = scheduleTick();
    listener();
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the `YYYY-MM-DD` date at `timeMs` in `timeZone`, which defaults to the phone's. */
export function getZonedDate(timeMs: number, timeZone?: string): string {
  if (lastZonedDate?.timeMs !== timeMs || lastZonedDate.timeZone !== timeZone) {
    lastZonedDate = { timeMs, timeZone, date: formatZonedDate(timeMs, timeZone) };
  }
  return lastZonedDate.date;
}

function formatZonedDate(timeMs: number, timeZone?: string): string {
  const parts = createDateFormat(timeZone).formatToParts(timeMs);
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

/** Uses the phone's zone when its system lacks `timeZone`, as older systems lack Europe/Kyiv. */
function createDateFormat(timeZone?: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_FIELDS, timeZone });
  } catch (error) {
    logError(error);
    return new Intl.DateTimeFormat('en-US', DATE_FIELDS);
  }
}
