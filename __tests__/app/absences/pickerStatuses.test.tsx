import { screen } from '@testing-library/react-native';

import { stubDirectMessage, stubStatuses } from '../../support/absenceStubs';
import { buildStatus } from '../../support/fixtures/absences';
import { OMAR } from '../../support/fixtures/conversations';
import { StubServer } from '../../support/StubServer';
import { pressButton, pressTab } from '../../support/TestPhone';

test('the conversation list and the colleague picker show a badge from one call', async () => {
  const server = new StubServer();
  const status = buildStatus({ dutyLabel: 'Remote work', endsAt: '2999-01-01T00:00Z' });
  const getStatuses = stubStatuses(server, [status]);
  stubDirectMessage(server);
  server.stubRoute('get', '/users', () => ({ items: [OMAR], nextCursor: null }));
  await server.launchApp();
  await pressTab('Messages');
  await screen.findByText('Remote');

  await pressButton('New message');

  await screen.findByText('Dispatcher · Operations');
  expect(screen.getByText('Remote')).toBeOnTheScreen();
  expect(getStatuses).toHaveBeenCalledTimes(1);
});
