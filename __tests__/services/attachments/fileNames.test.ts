import { getStoredName } from '@/services/attachments/fileNames';

test.each([
  ['İzin Formu ığş.pdf', 'İzin Formu ığş.pdf'],
  ['../../plan.pdf', '__.._plan.pdf'],
  ['..', '_'],
  ['Plan [50%].pdf', 'Plan _50__.pdf'],
  [`${'测'.repeat(200)}.txt`, `${'测'.repeat(56)}.txt`],
])('"%s" is stored as "%s"', (fileName, expectedName) => {
  expect(getStoredName(fileName)).toBe(expectedName);
});
