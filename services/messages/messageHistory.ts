import type { InfiniteData } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';

import type { Message } from './types';

/** Contiguous pages of one timeline. Pages and their items are ordered newest first. */
export type MessageHistory = InfiniteData<Schemas['MessagePage']>;

export type PageDirection = 'older' | 'newer';

const MAX_PAGE_COUNT = 6;

export function selectNewerCopy(cached: Message, received: Message): Message {
  return received.revision > cached.revision ? received : cached;
}

/** Applies `update` to one message. Every other message keeps its identity. */
export function updateMessage(
  history: MessageHistory,
  messageId: string,
  update: (message: Message) => Message,
): MessageHistory {
  const pages = history.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === messageId ? update(item) : item)),
  }));
  return { ...history, pages };
}

/** Replaces or inserts `message`. One outside the loaded range is left to its page's fetch. */
export function upsertMessage(history: MessageHistory, message: Message): MessageHistory {
  if (history.pages.some((page) => page.items.some(({ id }) => id === message.id))) {
    return updateMessage(history, message.id, (cached) => selectNewerCopy(cached, message));
  }

  const [firstPage, ...olderPages] = history.pages;
  if (!firstPage || !belongsToLatestPage(message, firstPage)) return history;
  const items = [message, ...firstPage.items].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
  return { ...history, pages: [{ ...firstPage, items }, ...olderPages] };
}

/** Drops the page at the opposite end when one more page in `direction` would exceed the limit. */
export function evictFarthestPage(
  history: MessageHistory,
  direction: PageDirection,
): MessageHistory {
  if (history.pages.length < MAX_PAGE_COUNT) return history;
  const [start, end] = direction === 'older' ? [1, undefined] : [0, -1];
  return {
    pages: history.pages.slice(start, end),
    pageParams: history.pageParams.slice(start, end),
  };
}

function belongsToLatestPage(message: Message, page: Schemas['MessagePage']): boolean {
  const oldestItem = page.nextCursor === null ? undefined : page.items.at(-1);
  return page.previousCursor === null && message.sequenceNumber > (oldestItem?.sequenceNumber ?? 0);
}
