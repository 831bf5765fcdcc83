import { describeTeamOverlap, summarizeToday } from '@/services/absences/describeAbsences';

import { buildAbsence, SOFIA } from '../../support/fixtures/absences';

test.each([
  ['2021-03-04', 'Omar is on leave'],
  ['2021-03-05', 'Omar is on leave this morning'],
])('a half day is named only on its own date: %s', (today, expectedText) => {
  expect(summarizeToday([buildAbsence({ halfDayPart: 'morning' })], today)).toBe(expectedText);
});

test('a summary of many absences names two people and counts the rest', () => {
  const users = ['Ada', 'Bo', 'Cy', 'Di', 'Ed'].map((name) => ({ id: name, displayName: name }));
  const absences = users.map((user) => buildAbsence({ user }));

  expect(summarizeToday(absences, '2021-03-02')).toBe('Ada, Bo and 3 more are away');
});

test.each([
  [[], 'No one else in the team is away'],
  [[buildAbsence()], '1 of 6 in the team is away'],
  [[buildAbsence(), buildAbsence({ user: SOFIA })], '2 of 6 in the team are away'],
])('an overlap agrees in number: %#', (absences, expectedText) => {
  const overlap = { absences, absentCount: absences.length, teammateCount: 6 };

  expect(describeTeamOverlap(overlap)).toBe(expectedText);
});
