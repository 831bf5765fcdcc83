import { Avatar, IconTile } from '@/components/ui';
import type { Conversation } from '@/services/conversations/types';

interface ConversationAvatarProps {
  conversation: Partial<Pick<Conversation, 'otherUser' | 'isPrivate' | 'isAnnouncement'>>;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
  if (conversation.otherUser) return <Avatar user={conversation.otherUser} size={size} />;
  if (conversation.isPrivate) return <IconTile icon="lock" tone="duty" size={size} />;
  return <IconTile icon={conversation.isAnnouncement ? 'volume-2' : 'hash'} size={size} />;
}
