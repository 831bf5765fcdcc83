import type { ScreenProps } from '@/app/navigation/types';
import { TimelinePlaceholder } from '@/components/messages/timeline/TimelinePlaceholder';
import { TimelineView } from '@/components/messages/timeline/TimelineView';
import { Screen, StackHeader } from '@/components/ui';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useThreadRoot } from '@/hooks/messages/useThreadRoot';
import { hasErrorCode } from '@/services/api/errors';
import { formatConversationName } from '@/services/messages/messageTexts';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { conversationId, threadRootId, sequenceNumber } = route.params;
  const conversationQuery = useConversation(conversationId);
  const rootQuery = useThreadRoot(conversationId, threadRootId);
  const conversation = conversationQuery.data;
  const error = conversationQuery.error ?? rootQuery.error;

  return (
    <Screen avoidsKeyboard>
      <StackHeader
        title="Thread"
        subtitle={conversation && formatConversationName(conversation)}
        hasDivider
      />
      {conversation && rootQuery.data && !hasErrorCode(error, 'not_found') ? (
        <TimelineView
          key={`${threadRootId}:${sequenceNumber}`}
          conversation={conversation}
          threadRoot={rootQuery.data}
          sequenceNumber={sequenceNumber}
        />
      ) : (
        <TimelinePlaceholder
          error={error}
          onRetry={() => Promise.all([conversationQuery.refetch(), rootQuery.refetch()])}
        />
      )}
    </Screen>
  );
}
