import { parseBody } from '@/services/messages/bodySegments';

test.each([
  ['See https://acme.example/plan?week=2.', 'https://acme.example/plan?week=2'],
  ['(https://acme.example/wiki/Dock_(4))', 'https://acme.example/wiki/Dock_(4)'],
  ['Open www.acme.com today', 'https://www.acme.com'],
  ['On http://intranet/shifts', 'http://intranet/shifts'],
  ['Write to hr@acme.com', 'mailto:hr@acme.com'],
])('parseBody finds the link in %j', (body, expectedUrl) => {
  const links = parseBody(body, []).filter(({ kind }) => kind === 'link');

  expect(links).toMatchObject([{ url: expectedUrl }]);
});

test.each(['file:///notes.txt', 'javascript:alert(1)', '<b>Bold</b>\n测试 👍'])(
  'parseBody leaves %j as text',
  (body) => {
    const textSegments = parseBody(body, []).filter(({ kind }) => kind === 'text');

    expect(textSegments.map(({ text }) => text).join('')).toBe(body);
  },
);

test('parseBody prefers the longest mentioned name', () => {
  const users = [
    { id: 'ann', displayName: 'Ann' },
    { id: 'ann-lee', displayName: 'Ann Lee' },
  ];

  expect(parseBody('@Ann Lee and @Ann', users)).toEqual([
    { kind: 'mention', text: '@Ann Lee', userId: 'ann-lee' },
    { kind: 'text', text: ' and ' },
    { kind: 'mention', text: '@Ann', userId: 'ann' },
  ]);
});
