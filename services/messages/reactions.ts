import type { UserSummary } from '@/services/api/types';

import type { Message, Reaction } from './types';

export function hasReacted(message: Message, emoji: string, userId: string): boolean {
  return message.reactions.some(
    (reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId),
  );
}

export function addUserReaction(message: Message, emoji: string, user: UserSummary): Message {
  if (hasReacted(message, emoji, user.id)) return message;
  return updateReactionUsers(message, emoji, (users) => [...users, user]);
}

export function removeUserReaction(message: Message, emoji: string, user: UserSummary): Message {
  return updateReactionUsers(message, emoji, (users) => users.filter(({ id }) => id !== user.id));
}

function updateReactionUsers(
  message: Message,
  emoji: string,
  update: (users: UserSummary[]) => UserSummary[],
): Message {
  const reactions = new Map<string, Reaction>(message.reactions.map((item) => [item.emoji, item]));
  const users = update(reactions.get(emoji)?.users ?? []);
  if (users.length === 0) reactions.delete(emoji);
  else reactions.set(emoji, { emoji, users, userIds: users.map(({ id }) => id) });
  return { ...message, reactions: [...reactions.values()] };
}
