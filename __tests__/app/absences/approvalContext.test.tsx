import { screen } from '@testing-library/react-native';

import type { EmployeeRequest } from '@/services/requests/types';

import { installFakeClock, stubDirectMessage } from '../../support/absenceStubs';
import { buildAbsence, SOFIA } from '../../support/fixtures/absences';
import { OMAR } from '../../support/fixtures/conversations';
import { buildApproval, buildStep, HR_USER, MANAGER } from '../../support/fixtures/requests';
import { stubApprovals, stubRequest } from '../../support/requestStubs';
import { StubServer } from '../../support/StubServer';
import { pressButton } from '../../support/TestPhone';

const TEAM_OVERLAP = {
  teammateCount: 6,
  absentCount: 2,
  absences: [buildAbsence({ user: SOFIA })],
};

installFakeClock();

async function openApprovals(fields: Partial<EmployeeRequest> = {}) {
  const server = new StubServer();
  const request = buildApproval(OMAR.displayName, { teamOverlap: TEAM_OVERLAP, ...fields });
  stubApprovals(server, [request]);
  stubRequest(server, request);
  stubDirectMessage(server);
  await server.launchApp();
  await pressButton('See all: Waiting for you');
}

test('a row says how many of the team are away, and who', async () => {
  await openApprovals();

  expect(await screen.findByText('Sofia and 1 more')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6 in the team are away')).toBeOnTheScreen();
});

test('the detail lists the dates of absent teammates', async () => {
  await openApprovals();

  await pressButton(/Annual leave/);

  expect(await screen.findByText('On leave · 1–5 Mar')).toBeOnTheScreen();
  expect(screen.getByText('and 1 more')).toBeOnTheScreen();
});

test('one tap opens the DM with the requester, and Back returns to the list', async () => {
  await openApprovals();

  await pressButton('Message Omar Haddad');
  await screen.findByRole('button', { name: 'Conversation details' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Approvals' })).toBeOnTheScreen();
});

test("a delegate's row names the approver on leave", async () => {
  await openApprovals({ steps: [buildStep({ candidates: [MANAGER] })] });

  expect(await screen.findByText("You're covering for Jonas Berg")).toBeOnTheScreen();
});

test('the timeline says who decided for whom', async () => {
  const decision = { approver: HR_USER, onBehalfOf: MANAGER, decidedAt: '2021-03-01T15:00:00' };
  await openApprovals({ steps: [buildStep({ state: 'approved', ...decision })] });

  await pressButton(/Annual leave/);

  expect(await screen.findByText('Aylin Demir approved for Jonas Berg')).toBeOnTheScreen();
});
