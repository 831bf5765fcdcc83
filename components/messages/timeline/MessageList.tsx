import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { TimelineState } from '@/hooks/messages/useTimeline';
import { useTimelineScroll } from '@/hooks/messages/useTimelineScroll';
import {
  findAnchorRow,
  findInitialIndex,
  getItemKey,
  isOutboxEntry,
  type TimelineRow,
} from '@/services/messages/timelineRows';
import { spacing } from '@/theme';

import type { MessageActions } from '../MessageActions';
import { HistoryFallback } from './HistoryFallback';
import { JumpToLatestButton } from './JumpToLatestButton';
import { PageStatus } from './PageStatus';
import { MessageRow } from '../row/MessageRow';

const HIGHLIGHT_DURATION_MS = 3000;
// A short conversation sits above the composer, and a short thread under the header.
const CONVERSATION_POSITION = { startRenderingFromBottom: true };

interface MessageListProps extends TimelineState {
  actions: MessageActions;
  /** The key of the row whose message is open in the editor. */
  editedRowKey: string | null;
}

export function MessageList({
  timeline,
  rows,
  historyQuery,
  unreadThreads,
  anchorSequenceNumber,
  loadOlderPage,
  loadNewerPage,
  loadLatestPage,
  actions,
  editedRowKey,
}: MessageListProps) {
  const { hasNextPage: hasOlder, hasPreviousPage: hasNewer, isFetching } = historyQuery;
  const anchorRow = findAnchorRow(rows, anchorSequenceNumber);
  const initialIndex = findInitialIndex(rows, anchorRow);
  const [isAnchorHighlighted, setIsAnchorHighlighted] = useState(anchorRow !== undefined);
  const scroll = useTimelineScroll(hasNewer ? undefined : rows.at(-1), initialIndex);

  useEffect(() => {
    if (!isAnchorHighlighted) return;
    const timer = setTimeout(() => setIsAnchorHighlighted(false), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAnchorHighlighted]);

  function renderRow({ item: { key, ...row } }: { item: TimelineRow }) {
    const unreadThread = unreadThreads.find(({ root }) => getItemKey(root) === key);
    return (
      <MessageRow
        {...row}
        isThreadRoot={row.item.threadRootId !== timeline.threadRootId}
        isHighlighted={key === editedRowKey || (isAnchorHighlighted && key === anchorRow?.key)}
        unreadReplyCount={unreadThread?.unreadCount ?? 0}
        actions={actions}
      />
    );
  }

  function renderFooter() {
    if (!historyQuery.data) return <HistoryFallback historyQuery={historyQuery} />;
    if (!hasNewer) return null;
    return <PageStatus label="Load more messages" isLoading={isFetching} onLoad={loadNewerPage} />;
  }

  return (
    <>
      <FlashList
        {...scroll.listProps}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={timeline.threadRootId ? undefined : CONVERSATION_POSITION}
        onStartReached={hasOlder ? loadOlderPage : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? loadNewerPage : undefined}
        ListHeaderComponent={
          hasOlder ? (
            <PageStatus
              label="Load earlier messages"
              isLoading={isFetching}
              onLoad={loadOlderPage}
            />
          ) : null
        }
        ListFooterComponent={renderFooter()}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {scroll.isAwayFromEnd && (
        <JumpToLatestButton onPress={hasNewer ? loadLatestPage : scroll.scrollToEnd} />
      )}
    </>
  );
}

function getRowKey(row: TimelineRow): string {
  return row.key;
}

function getRowType({ item, startsGroup }: TimelineRow): string {
  const files = isOutboxEntry(item) ? item.files : item.attachments;
  if (files.length > 0) return 'attachments';
  return startsGroup ? 'groupStart' : 'continuation';
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
});
