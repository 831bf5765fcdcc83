import { createSearchExcerpt } from '@/services/conversations/searchExcerpt';

test.each([
  ['Dock 4 is open', 'DOCK', ['Dock']],
  ['Meet at the café', 'cafe', ['café']],
  ['Docking at the dock opens', 'dock op', ['dock', 'opens']],
  ['Отчёт готов', 'отчет', ['Отчёт']],
  ['Costs (net) rose', '(net', ['net']],
  ['Any text', '?!', []],
])('in "%s", the query "%s" matches %j', (body, query, expectedMatches) => {
  const matches = createSearchExcerpt(body, query).filter(({ isMatch }) => isMatch);

  expect(matches.map(({ text }) => text)).toEqual(expectedMatches);
});

test('an excerpt starts five words before a distant match', () => {
  expect(createSearchExcerpt('a b c d 1 2 3 4 5 6 7\n8 dock 9', 'dock')).toEqual([
    { text: '…4 5 6 7 8 ', isMatch: false },
    { text: 'dock', isMatch: true },
    { text: ' 9', isMatch: false },
  ]);
});
