import { summarizeLabels } from '@/services/requests/describeRequest';

test.each([
  [['Annual leave'], 'Annual leave'],
  [['Annual leave', 'Sick leave', 'Unpaid leave'], 'Annual, sick or unpaid leave'],
  [['In-town duty', 'Remote work'], 'In-town duty or remote work'],
  [['Field work', 'IT training'], 'Field work or IT training'],
])('summarizeLabels lists %j as "%s"', (labels, expectedText) => {
  expect(summarizeLabels(labels)).toBe(expectedText);
});
