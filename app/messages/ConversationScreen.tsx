import type { ScreenProps } from '@/app/navigation/types';
import { ConversationHeader } from '@/components/messages/ConversationHeader';
import { TimelinePlaceholder } from '@/components/messages/timeline/TimelinePlaceholder';
import { TimelineView } from '@/components/messages/timeline/TimelineView';
import { UnreadRepliesBanner } from '@/components/messages/UnreadRepliesBanner';
import { Screen, StackHeader } from '@/components/ui';
import { useConversation } from '@/hooks/conversations/useConversation';
import { hasErrorCode } from '@/services/api/errors';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId, sequenceNumber } = route.params;
  const { data: conversation, error, refetch } = useConversation(conversationId);

  if (!conversation || hasErrorCode(error, 'not_found')) {
    return (
      <Screen>
        <StackHeader title="Conversation" hasDivider />
        <TimelinePlaceholder error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen avoidsKeyboard>
      <ConversationHeader conversation={conversation} />
      <UnreadRepliesBanner conversation={conversation} />
      <TimelineView
        key={`${conversationId}:${sequenceNumber}`}
        conversation={conversation}
        sequenceNumber={sequenceNumber}
      />
    </Screen>
  );
}
