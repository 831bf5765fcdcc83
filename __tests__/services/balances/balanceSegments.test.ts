import { listBalanceSegments } from '@/services/balances/balanceSegments';

import { buildBalance } from '../../support/fixtures/requests';

test.each([
  { remaining: 10, pending: 5, used: 5, expectedFractions: [0.5, 0.25, 0.25] },
  { remaining: -2, pending: 2, used: 6, expectedFractions: [0, 0.25, 0.75] },
  { remaining: 0, pending: 0, used: 0, expectedFractions: [0, 0, 0] },
])(
  'remaining=$remaining, pending=$pending and used=$used divide the chart',
  ({ expectedFractions, ...fields }) => {
    const segments = listBalanceSegments(buildBalance(fields));

    expect(segments.map(({ fraction }) => fraction)).toEqual(expectedFractions);
  },
);
