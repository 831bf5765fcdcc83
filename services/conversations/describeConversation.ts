import { formatCount, getFirstName, joinDetails } from '@/utils/text';

import type { Conversation } from './types';

/** Returns the second line of a conversation's row. */
export function describeLastActivity(conversation: Conversation, userId: string): string {
  const { kind, lastMessage, unreadCount, unreadReplyCount } = conversation;
  if (unreadReplyCount > 0 && unreadReplyCount === unreadCount) {
    return formatCount(unreadReplyCount, 'new thread reply', 'new thread replies');
  }
  if (!lastMessage) return 'No messages yet';

  const { attachmentKind, author, body } = lastMessage;
  const text = body || (attachmentKind === 'image' ? 'Photo' : 'File');
  if (author.id === userId) return `You: ${text}`;
  return kind === 'dm' ? text : `${getFirstName(author.displayName)}: ${text}`;
}

/** Returns the colleague's job for a DM, and the type and size of a channel. */
export function describeConversation(conversation: Conversation): string {
  const { otherUser, isAnnouncement, isArchived, isPrivate, memberCount } = conversation;
  if (otherUser) {
    return joinDetails(
      otherUser.jobTitle,
      otherUser.department,
      !otherUser.isActive && 'No longer active',
    );
  }
  return joinDetails(
    `${isPrivate ? 'Private' : 'Public'} ${isAnnouncement ? 'announcement channel' : 'channel'}`,
    formatCount(memberCount, 'member'),
    isArchived && 'Archived',
  );
}
