import type { Absence, AbsenceStatus } from '@/services/absences/types';

import { buildConversation, OMAR } from './fixtures/conversations';
import type { StubServer } from './StubServer';

/** Starts each test of the calling file on Tuesday 2 March 2021, at 10:00 in Berlin. */
export function installFakeClock() {
  beforeEach(() =>
    jest.useFakeTimers({ advanceTimers: true, now: Date.parse('2021-03-02T09:00Z') }),
  );
  afterEach(() => jest.useRealTimers());
}

export function stubStatuses(server: StubServer, items: AbsenceStatus[]) {
  return server.stubRoute('get', '/absences/statuses', () => ({ items, nextCursor: null }));
}

export function stubAbsences(server: StubServer, items: Absence[]) {
  return server.stubRoute('get', '/absences', () => ({ items, nextCursor: null }));
}

/** Gives the user one DM, with Omar. Returns the mock of the call that opens a DM. */
export function stubDirectMessage(server: StubServer) {
  const otherUser = { ...OMAR, isActive: true };
  const dm = buildConversation({ kind: 'dm', title: OMAR.displayName, otherUser });
  server.stubRoute('get', '/conversations/{conversation_id}', () => dm);
  server.stubRoute('get', '/conversations/unread-count', () => ({ totalUnreadCount: 0 }));
  server.stubRoute('get', '/conversations', () => ({ items: [dm], nextCursor: null }));
  return server.stubRoute('post', '/conversations', () => dm);
}
