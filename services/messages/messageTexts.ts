import dayjs from 'dayjs';

import { ApiError } from '@/services/api/errors';
import type { UserSummary } from '@/services/api/types';
import { describeAttachmentError } from '@/services/attachments/describeAttachmentError';
import type { Conversation } from '@/services/conversations/types';
import { formatDate, formatTime, formatWeekdayDate } from '@/utils/dates';
import { formatCount, getFirstName } from '@/utils/text';

import type { Message, Reaction } from './types';

export const DELETED_MESSAGE_TEXT = 'This message was deleted.';

const ARCHIVED_MESSAGE = 'This channel is archived.';
const ANNOUNCEMENT_MESSAGE = 'Only HR and administrators can post here.';

const SEND_ERROR_MESSAGES: Record<string, string> = {
  announcement_channel: ANNOUNCEMENT_MESSAGE,
  channel_archived: ARCHIVED_MESSAGE,
  message_empty: 'A message needs text or a file.',
  recipient_deactivated: 'This person no longer has an account.',
  thread_root_invalid: 'This thread is no longer available.',
};

/** Returns why the server refused to store a message, in the user's words. */
export function describeSendError(error: unknown): string {
  const reason = error instanceof ApiError ? String(error.details.reason) : '';
  return SEND_ERROR_MESSAGES[reason] ?? describeAttachmentError(error);
}

/** Returns why the user cannot write in `conversation` or in one of its threads, or null. */
export function getReadOnlyReason(
  conversation: Conversation,
  { isThread }: { isThread: boolean },
): string | null {
  const { otherUser } = conversation;
  if (conversation.isArchived) return ARCHIVED_MESSAGE;
  if (otherUser && !otherUser.isActive) return `${otherUser.displayName} no longer has an account.`;
  return conversation.canPost || isThread ? null : ANNOUNCEMENT_MESSAGE;
}

export function formatConversationName({ kind, title }: Conversation): string {
  return kind === 'channel' ? `#${title}` : title;
}

export function summarizeMessage({ body, attachments }: Message): string {
  return body || (attachments[0]?.fileName ?? DELETED_MESSAGE_TEXT);
}

export function formatReactorNames({ users }: Reaction, userId: string): string {
  return users.map(({ id, displayName }) => (id === userId ? 'You' : displayName)).join(', ');
}

export function formatReplyCount(replyCount: number): string {
  return replyCount === 0 ? 'No replies yet' : formatCount(replyCount, 'reply', 'replies');
}

export function describeTyping(users: UserSummary[]): string {
  const names = users.map(({ displayName }) => getFirstName(displayName));
  if (names.length === 0) return '';
  if (names.length === 1) return `${names[0]} is typing…`;
  return `${names.length === 2 ? names.join(' and ') : 'Several people'} are typing…`;
}

export function formatDayLabel(timestamp: string): string {
  if (dayjs().isSame(timestamp, 'day')) return 'Today';
  if (dayjs().subtract(1, 'day').isSame(timestamp, 'day')) return 'Yesterday';
  return formatWeekdayDate(timestamp);
}

export function formatLastReplyTime(timestamp: string): string {
  return dayjs().isSame(timestamp, 'day')
    ? `Last at ${formatTime(timestamp)}`
    : `Last on ${formatDate(timestamp)}`;
}
