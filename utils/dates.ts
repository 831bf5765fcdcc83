import dayjs, { type ConfigType } from 'dayjs';
import { getCalendars } from 'expo-localization';

import { onForeground } from './appState';

// `getCalendars` is a synchronous native call, which is too slow to repeat for each row of a list.
let timeFormat: string | undefined;
// The user has to leave the app to change the setting.
onForeground(() => (timeFormat = undefined));

/** Compares two ISO 8601 instants. A null `instant` is after nothing. */
export function isInstantAfter(instant: string | null, reference: string): boolean {
  return instant !== null && Date.parse(instant) > Date.parse(reference);
}

/** Formats a time of day by the phone's 12 or 24 hour setting. */
export function formatTime(value: ConfigType): string {
  timeFormat ??= getCalendars()[0].uses24hourClock ? 'H:mm' : 'h:mm A';
  return dayjs(value).format(timeFormat);
}

/** Formats a date as "4 Jan", with its year when that is not the current one. */
export function formatDate(value: ConfigType): string {
  const date = dayjs(value);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Formats a date as "Mon 4 Jan". */
export function formatWeekdayDate(value: ConfigType): string {
  return `${dayjs(value).format('ddd')} ${formatDate(value)}`;
}

/** Formats an instant as "9:38" today, as "Fri" in the previous six days, and else as "4 Jan". */
export function formatRecentTime(value: ConfigType): string {
  const date = dayjs(value);
  if (date.isSame(dayjs(), 'day')) return formatTime(date);
  return date.isAfter(dayjs().subtract(7, 'day'), 'day') ? date.format('ddd') : formatDate(date);
}
