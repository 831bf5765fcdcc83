import { useMemo, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import { flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Conversation } from '@/services/conversations/types';
import { buildRows, findFirstUnread } from '@/services/messages/timelineRows';
import { getTimelineId, type Message } from '@/services/messages/types';

import { useMarkRead } from './useMarkRead';
import { useMessageHistory } from './useMessageHistory';
import { useOutboxEntries } from './useOutboxEntries';
import { useReadPosition } from './useReadPosition';
import { useUnreadThreads } from './useUnreadThreads';

export interface TimelineOptions {
  conversation: Conversation;
  /** Selects this message's thread instead of the conversation's top-level messages. */
  threadRoot?: Message;
  /** Opens the timeline at this message instead of the latest one. */
  sequenceNumber?: number;
}

export type TimelineState = ReturnType<typeof useTimeline>;

/** Combines a timeline's history and outbox entries into rows, and marks it as read. */
export function useTimeline({ conversation, threadRoot, sequenceNumber }: TimelineOptions) {
  const { queryClient } = useSession();
  const timeline = { conversationId: conversation.id, threadRootId: threadRoot?.id ?? null };
  const [anchorSequenceNumber, setAnchorSequenceNumber] = useState(sequenceNumber);
  const { historyQuery, loadOlderPage, loadNewerPage } = useMessageHistory(
    timeline,
    anchorSequenceNumber,
  );
  const { data: history, hasNextPage: hasOlder, hasPreviousPage: hasNewer } = historyQuery;

  const messages = useMemo(() => (history ? flattenPages(history).reverse() : []), [history]);
  const outboxEntries = useOutboxEntries(getTimelineId(timeline), messages);
  const unreadThreads = useUnreadThreads(conversation);
  const readState = threadRoot
    ? unreadThreads.find(({ root }) => root.id === threadRoot.id)
    : conversation;
  const readPosition = useReadPosition(readState?.lastReadSequenceNumber ?? Infinity);

  const rows = useMemo(() => {
    const leadingItems = threadRoot && !hasOlder ? [threadRoot] : [];
    const trailingItems = hasNewer ? [] : outboxEntries;
    const items = [...leadingItems, ...messages, ...trailingItems];
    return buildRows(items, findFirstUnread(messages, readPosition));
  }, [threadRoot, messages, outboxEntries, hasOlder, hasNewer, readPosition]);

  useMarkRead(conversation, timeline.threadRootId, messages.at(-1)?.sequenceNumber);
  useScreenRefresh(queryKeys.timeline(timeline));

  /** Replaces the loaded pages with the latest one, unless that is among them. */
  function loadLatestPage() {
    if (!hasNewer) return;
    if (anchorSequenceNumber !== undefined) setAnchorSequenceNumber(undefined);
    else void queryClient.resetQueries({ queryKey: queryKeys.messageHistory(timeline) });
  }

  return {
    timeline,
    rows,
    historyQuery,
    unreadThreads,
    anchorSequenceNumber,
    loadOlderPage,
    loadNewerPage,
    loadLatestPage,
  };
}
