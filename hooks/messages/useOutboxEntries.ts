import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import type { OutboxEntry } from '@/services/messages/outboxStore';
import { getTimelineId, type Message } from '@/services/messages/types';

/** Returns the outbox entries of a timeline that are not among its stored `messages`. */
export function useOutboxEntries(timelineId: string, messages: Message[]): OutboxEntry[] {
  const { outbox } = useSession();
  const entries = useStore(
    outbox.store,
    useShallow((allEntries) => allEntries.filter((entry) => getTimelineId(entry) === timelineId)),
  );

  // When both the response and the event were lost, only a fetched page confirms the entry.
  useEffect(() => {
    for (const entry of entries) {
      if (isStored(entry, messages)) outbox.removeEntry(entry.idempotencyKey);
    }
  }, [outbox, entries, messages]);

  return useMemo(() => entries.filter((entry) => !isStored(entry, messages)), [entries, messages]);
}

function isStored(entry: OutboxEntry, messages: Message[]): boolean {
  return messages.some(({ idempotencyKey }) => idempotencyKey === entry.idempotencyKey);
}
