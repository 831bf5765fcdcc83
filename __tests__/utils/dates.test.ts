import type * as DatesModule from '@/utils/dates';

import { setAppState } from '../support/appState';

const AFTERNOON = '2021-03-02T15:04';

const mockGetCalendars = jest.fn();
let formatTime: typeof DatesModule.formatTime;

jest.mock('expo-localization', () => ({ getCalendars: mockGetCalendars }));

beforeEach(() => {
  mockGetCalendars.mockReset().mockReturnValue([{ uses24hourClock: true }]);
  jest.isolateModules(() => ({ formatTime } = jest.requireActual('@/utils/dates')));
});

test("100 rows share one read of the phone's clock setting", () => {
  for (let index = 0; index < 100; index++) formatTime(AFTERNOON);

  expect(mockGetCalendars).toHaveBeenCalledTimes(1);
});

test('a changed clock setting applies when the app returns to the foreground', async () => {
  expect(formatTime(AFTERNOON)).toBe('15:04');

  await setAppState('background');
  mockGetCalendars.mockReturnValue([{ uses24hourClock: false }]);
  await setAppState('active');

  expect(formatTime(AFTERNOON)).toBe('3:04 PM');
});
