import { EmptyState } from '@/components/ui';
import type { Conversation } from '@/services/conversations/types';
import { formatConversationName } from '@/services/messages/messageTexts';

export function TimelineEmptyState({ conversation }: { conversation: Conversation }) {
  const message = conversation.canPost
    ? `Send the first message to ${formatConversationName(conversation)}.`
    : 'Nothing has been posted here.';
  return <EmptyState icon="message-circle" title="No messages yet" message={message} />;
}
