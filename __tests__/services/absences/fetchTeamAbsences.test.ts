import { fetchTeamAbsences } from '@/services/absences/fetchTeamAbsences';
import { createApiClient } from '@/services/api/createApiClient';

import { buildAbsence, SOFIA } from '../../support/fixtures/absences';
import { StubServer } from '../../support/StubServer';

async function fetchUntil(server: StubServer, endDate: string) {
  const { phone, profile } = await server.enrollPhone();
  return fetchTeamAbsences(createApiClient(profile, phone), { startDate: '2021-01-01', endDate });
}

test('a range over 366 dates is split, and its results are merged', async () => {
  const server = new StubServer();
  const page = { items: [buildAbsence()], nextCursor: null };
  const getAbsences = server.stubRoute('get', '/absences', () => page);

  const absences = await fetchUntil(server, '2022-01-02');

  expect(absences).toEqual([buildAbsence()]);
  expect(getAbsences.mock.calls.map(([{ url }]) => url.search).sort()).toEqual([
    '?startDate=2021-01-01&endDate=2022-01-01',
    '?startDate=2022-01-02&endDate=2022-01-02',
  ]);
});

test('every page is fetched', async () => {
  const server = new StubServer();
  server.stubRoute('get', '/absences', ({ url }) =>
    url.searchParams.has('cursor')
      ? { items: [buildAbsence({ user: SOFIA })], nextCursor: null }
      : { items: [buildAbsence()], nextCursor: 'page-2' },
  );

  expect(await fetchUntil(server, '2021-12-31')).toHaveLength(2);
});
