import { act } from '@testing-library/react-native';

import type { Balance } from '@/services/balances/types';
import type { EmployeeRequest } from '@/services/requests/types';

import type { StubServer } from './StubServer';

export const OFFLINE_MESSAGE = "Can't reach the server. Check your connection and try again.";

export function stubApprovals(server: StubServer, items: EmployeeRequest[]) {
  const page = { items, nextCursor: null, totalCount: items.length };
  return server.stubRoute('get', '/approvals', () => page);
}

export function stubMyRequests(server: StubServer, items: EmployeeRequest[]) {
  return server.stubRoute('get', '/requests', () => ({ items, nextCursor: null }));
}

export function stubRequest(server: StubServer, request: EmployeeRequest) {
  return server.stubRoute('get', '/requests/{request_id}', () => request);
}

export function stubBalances(server: StubServer, balances: Balance[]) {
  return server.stubRoute('get', '/balance', ({ url }) => {
    const year = Number(url.searchParams.get('year') ?? 2021);
    const items = balances.filter((balance) => balance.year === year);
    return { items, nextCursor: null, year, years: [2021, 2022] };
  });
}

export async function emitRequestUpdated(server: StubServer, request: EmployeeRequest) {
  const { id: requestId, requesterId, status } = request;
  await act(async () =>
    server.realtime.emitServerEvent('request.updated', { requestId, requesterId, status }),
  );
}
