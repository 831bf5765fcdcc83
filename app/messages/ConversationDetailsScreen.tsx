import type { ScreenProps } from '@/app/navigation/types';
import { ConversationDetails } from '@/components/conversations/ConversationDetails';
import { ConversationError } from '@/components/conversations/ConversationError';
import { ConversationProfileSkeleton } from '@/components/conversations/ConversationProfile';
import { Screen, ScrollContent, StackHeader } from '@/components/ui';
import { useConversation } from '@/hooks/conversations/useConversation';

export function ConversationDetailsScreen({ route }: ScreenProps<'ConversationDetails'>) {
  const {
    data: conversation,
    error,
    isLoadingError,
    isPending,
    refetch,
  } = useConversation(route.params.conversationId);

  return (
    <Screen>
      <StackHeader title="Details" />
      <ScrollContent onRefresh={refetch}>
        {isPending && <ConversationProfileSkeleton />}
        {isLoadingError && <ConversationError error={error} onRetry={refetch} />}
        {conversation && <ConversationDetails conversation={conversation} />}
      </ScrollContent>
    </Screen>
  );
}
