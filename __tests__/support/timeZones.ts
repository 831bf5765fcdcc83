declare const setProcessTimeZone: (timeZone: string) => void;

export const TIME_ZONES = [
  { timeZone: 'Pacific/Midway', januaryOffsetHours: -11, julyOffsetHours: -11 },
  { timeZone: 'America/Los_Angeles', januaryOffsetHours: -8, julyOffsetHours: -7 },
  // Its daylight-saving changes skip midnight and repeat the last hour of a date.
  { timeZone: 'America/Santiago', januaryOffsetHours: -3, julyOffsetHours: -4 },
  { timeZone: 'Europe/London', januaryOffsetHours: 0, julyOffsetHours: 1 },
  { timeZone: 'Asia/Taipei', januaryOffsetHours: 8, julyOffsetHours: 8 },
  { timeZone: 'Pacific/Kiritimati', januaryOffsetHours: 14, julyOffsetHours: 14 },
];

/** The calling test file must select `timeZoneEnvironment.js` in its docblock. */
export function setPhoneTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

export function getUtcOffsetHours(date: string) {
  return (Date.parse(`${date}T12:00Z`) - Date.parse(`${date}T12:00`)) / 3_600_000;
}
