import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui';
import type { ConversationFilter } from '@/services/conversations/types';

interface ConversationListEmptyStateProps {
  filter: ConversationFilter;
  isSearching: boolean;
}

export function ConversationListEmptyState({
  filter,
  isSearching,
}: ConversationListEmptyStateProps) {
  const navigation = useNavigation();

  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title="No conversations found"
        message="Try another name, or search the messages instead."
      />
    );
  }
  if (filter === 'unread') {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title="You're all caught up"
        message="Conversations with new messages will appear here."
      />
    );
  }
  if (filter === 'channels') {
    return (
      <EmptyState
        icon="hash"
        title="No channels yet"
        message="Join the channels of your teams and projects."
        action={{ label: 'Find channels', onPress: () => navigation.navigate('BrowseChannels') }}
      />
    );
  }
  return (
    <EmptyState
      icon="message-circle"
      title={filter === 'direct' ? 'No direct messages yet' : 'No conversations yet'}
      message="Pick a colleague and say hello."
      action={{
        label: 'Message a colleague',
        onPress: () => navigation.navigate('NewDirectMessage'),
      }}
    />
  );
}
