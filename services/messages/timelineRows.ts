import type { OutboxEntry } from './outboxStore';
import type { Message } from './types';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type TimelineItem = Message | OutboxEntry;

export interface TimelineRow {
  key: string;
  item: TimelineItem;
  startsDay: boolean;
  /** Whether the row shows its author and time. */
  startsGroup: boolean;
  isFirstUnread: boolean;
}

/** What the user had read when a timeline came into view. */
export interface ReadPosition {
  userId: string;
  lastReadSequenceNumber: number;
  openedAtMs: number;
}

export function isOutboxEntry(item: TimelineItem): item is OutboxEntry {
  return 'state' in item;
}

/** Returns a key that an outbox entry shares with the message that it becomes. */
export function getItemKey({ author, idempotencyKey }: TimelineItem): string {
  return `${author.id}:${idempotencyKey}`;
}

/** Returns the oldest unread message, unless it arrived while the timeline was in view. */
export function findFirstUnread(messages: Message[], position: ReadPosition): Message | undefined {
  return messages.find(
    (message) =>
      message.sequenceNumber > position.lastReadSequenceNumber &&
      message.authorId !== position.userId &&
      message.deletedAt === null &&
      Date.parse(message.sentAt) < position.openedAtMs,
  );
}

/** Lays out `items`, oldest first. A deleted message has a row only while it has replies. */
export function buildRows(items: TimelineItem[], firstUnread?: Message): TimelineRow[] {
  const visibleItems = items.filter(
    (item) => isOutboxEntry(item) || item.deletedAt === null || item.replyCount > 0,
  );
  return visibleItems.map((item, index) => {
    const previousItem = visibleItems[index - 1];
    const isFirstUnread = item === firstUnread;
    const startsDay = !previousItem || getLocalDay(previousItem) !== getLocalDay(item);
    const startsGroup = startsDay || isFirstUnread || !continuesGroup(previousItem, item);
    return { key: getItemKey(item), item, startsDay, startsGroup, isFirstUnread };
  });
}

export function findAnchorRow(
  rows: TimelineRow[],
  sequenceNumber?: number,
): TimelineRow | undefined {
  return rows.find(({ item }) => !isOutboxEntry(item) && item.sequenceNumber === sequenceNumber);
}

/** Returns the index at which a list opens: `anchorRow`, the first unread row, or the last row. */
export function findInitialIndex(rows: TimelineRow[], anchorRow?: TimelineRow): number {
  const row = anchorRow ?? rows.find(({ isFirstUnread }) => isFirstUnread) ?? rows.at(-1);
  return row ? rows.indexOf(row) : 0;
}

function getLocalDay(item: TimelineItem): string {
  return new Date(item.sentAt).toDateString();
}

function continuesGroup(previousItem: TimelineItem, item: TimelineItem): boolean {
  return (
    // A message with no text needs its heading, which offers its actions to a screen reader.
    item.body !== '' &&
    previousItem.author.id === item.author.id &&
    previousItem.threadRootId === item.threadRootId &&
    Date.parse(item.sentAt) - Date.parse(previousItem.sentAt) < GROUP_INTERVAL_MS
  );
}
