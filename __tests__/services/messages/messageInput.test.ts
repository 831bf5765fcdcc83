import {
  completeMention,
  findMentionQuery,
  getBodyError,
  getMentionName,
  selectSuggestions,
} from '@/services/messages/messageInput';

import { OMAR } from '../../support/fixtures/conversations';

test.each([
  ['@', ''],
  ['Hi @Om', 'Om'],
  ['Hi @Omar Ha', 'Omar Ha'],
  ['Hi @Omar Haddad ', null],
  ['hr@acme', null],
  ['Meet @ noon', null],
])('findMentionQuery reads %j as %j', (text, expectedQuery) => {
  expect(findMentionQuery(text, text.length)).toBe(expectedQuery);
});

test('selectSuggestions lists a name that starts with the query first', () => {
  const jonas = { id: 'user-jonas', displayName: 'Jonas Berg' };

  expect(selectSuggestions([jonas, OMAR], 'o')).toEqual([OMAR, jonas]);
});

test('completeMention keeps the text after the cursor', () => {
  expect(completeMention('Ask @om about it', 7, 'Omar Haddad')).toBe('Ask @Omar Haddad about it');
});

test('getBodyError counts an emoji as one character', () => {
  expect(getBodyError('👍'.repeat(10_000))).toBeNull();
});

test.each([
  ['Omar Haddad', 'Omar Haddad (Driver)'],
  ['Omar Khan', 'Omar Khan'],
])('getMentionName gives %s, in a channel with Omar Haddad, as %s', (displayName, expected) => {
  const driver = { id: 'user-driver', displayName, jobTitle: 'Driver', department: null };

  expect(getMentionName(driver, [OMAR, driver])).toBe(expected);
});
