import { gemoji } from 'gemoji';

import {
  applySkinTone,
  EMOJI_CATEGORIES,
  listEmojis,
  searchEmojis,
} from '@/services/messages/emojis';

test('the categories together list every emoji', () => {
  expect(EMOJI_CATEGORIES.flatMap(({ value }) => listEmojis(value))).toEqual(gemoji);
});

test.each([
  [' Thumbs UP', ['👍']],
  ['deliv tru', ['🚚']],
  ['tada', ['🎉']],
  ['🍜', ['🍜']],
  ['forklift', []],
])('a search for "%s" finds %j', (query, expected) => {
  expect(searchEmojis(query).map(({ emoji }) => emoji)).toEqual(expected);
});

test.each([
  ['👍', '👍🏽'],
  ['✌️', '✌🏽'],
  ['👩‍🔧', '👩🏽‍🔧'],
  ['🎉', '🎉'],
  ['👪', '👪'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
])('the medium skin tone turns %s into %s', (emoji, expected) => {
  expect(applySkinTone(emoji, '\u{1F3FD}')).toBe(expected);
});

test('the default skin tone keeps the variation selector', () => {
  expect(applySkinTone('\u270C\uFE0F', '')).toBe('\u270C\uFE0F');
});
