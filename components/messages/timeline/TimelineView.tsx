import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TimelineOptions, useTimeline } from '@/hooks/messages/useTimeline';
import { useToggleReaction } from '@/hooks/messages/useToggleReaction';
import { getItemKey } from '@/services/messages/timelineRows';
import type { Message } from '@/services/messages/types';
import { logError } from '@/utils/logError';

import { ComposerFooter } from '../composer/ComposerFooter';
import type { MessageActions, OverlayKind } from '../MessageActions';
import { MessageList } from './MessageList';
import { TimelineEmptyState } from './TimelineEmptyState';
import { TimelinePlaceholder } from './TimelinePlaceholder';
import { MessageOverlay } from '../overlays/MessageOverlay';

/** The messages of a conversation or a thread, with their sheets and the composer. */
export function TimelineView(options: TimelineOptions) {
  const { conversation } = options;
  const timelineState = useTimeline(options);
  const { timeline, rows, historyQuery, anchorSequenceNumber } = timelineState;
  const { mutate: toggleReaction } = useToggleReaction();
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const [overlay, setOverlay] = useState<{ kind: OverlayKind; rowKey: string } | null>(null);
  const overlayRow = rows.find(({ key }) => key === overlay?.rowKey);

  const actions = useMemo<MessageActions>(
    () => ({
      canModify: !conversation.isArchived,
      openOverlay: (kind, item) => setOverlay({ kind, rowKey: getItemKey(item) }),
      startEditing: setEditedMessage,
      toggleReaction: (message, emoji) => {
        selectionAsync().catch(logError);
        toggleReaction({ message, emoji });
      },
    }),
    [conversation.isArchived, toggleReaction],
  );

  function renderMessages() {
    const hasHistory = historyQuery.data !== undefined;
    if (rows.length > 0 || historyQuery.hasNextPage) {
      // A list takes its scroll position when it mounts, so each newly loaded history gets its own.
      const listKey = `${anchorSequenceNumber}:${hasHistory}`;
      return (
        <MessageList
          key={listKey}
          {...timelineState}
          actions={actions}
          editedRowKey={editedMessage && getItemKey(editedMessage)}
        />
      );
    }
    if (hasHistory) return <TimelineEmptyState conversation={conversation} />;
    return <TimelinePlaceholder error={historyQuery.error} onRetry={historyQuery.refetch} />;
  }

  return (
    <>
      <View style={styles.messages}>{renderMessages()}</View>
      <ComposerFooter
        conversation={conversation}
        timeline={timeline}
        editedMessage={editedMessage}
        onEditEnd={() => setEditedMessage(null)}
        onSend={timelineState.loadLatestPage}
      />
      {overlay && overlayRow && (
        <MessageOverlay
          kind={overlay.kind}
          item={overlayRow.item}
          isInThread={timeline.threadRootId !== null}
          actions={actions}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1, overflow: 'hidden' },
});
