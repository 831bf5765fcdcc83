import { waitFor } from '@testing-library/react-native';

import { createErrorResponse, StubServer } from '../support/StubServer';

const EMPTY_PAGE = { items: [], nextCursor: null };

test('after a 503 only the failed query is fetched again', async () => {
  const server = new StubServer();
  const listAbsences = server.stubRoute('get', '/absences', () => EMPTY_PAGE);
  const listRequests = server
    .stubRoute('get', '/requests', () => EMPTY_PAGE)
    .mockReturnValueOnce(createErrorResponse(503, 'service_unavailable'));

  await server.launchApp();

  await waitFor(() => expect(listRequests).toHaveBeenCalledTimes(2));
  expect(listAbsences).toHaveBeenCalledTimes(1);
});
