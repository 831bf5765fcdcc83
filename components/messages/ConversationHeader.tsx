import { useNavigation } from '@react-navigation/native';

import { ConversationAvatar } from '@/components/conversations/ConversationAvatar';
import { IconButton, StackHeader } from '@/components/ui';
import type { Conversation } from '@/services/conversations/types';
import { formatCount, joinDetails } from '@/utils/text';

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const { id: conversationId, otherUser } = conversation;
  const subtitle = otherUser
    ? joinDetails(otherUser.jobTitle, otherUser.department)
    : formatCount(conversation.memberCount, 'member');

  return (
    <StackHeader
      title={conversation.title}
      subtitle={subtitle}
      leading={<ConversationAvatar conversation={conversation} size={32} />}
      trailing={
        <>
          <IconButton
            icon="search"
            label="Search in conversation"
            iconSize={20}
            onPress={() => navigation.navigate('MessageSearch', { conversationId })}
          />
          <IconButton
            icon="info"
            label="Conversation details"
            iconSize={20}
            onPress={() => navigation.navigate('ConversationDetails', { conversationId })}
          />
        </>
      }
      hasDivider
    />
  );
}
