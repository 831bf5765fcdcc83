import { useNavigation } from '@react-navigation/native';

import { AbsenceBadge } from '@/components/absences/AbsenceBadge';
import { ProfileAvatar } from '@/components/absences/ProfileAvatar';
import { ConversationAvatar } from '@/components/conversations/ConversationAvatar';
import { IconButton, StackHeader } from '@/components/ui';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import type { Conversation } from '@/services/conversations/types';
import { formatCount, joinDetails } from '@/utils/text';

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const { id: conversationId, otherUser } = conversation;
  const status = useAbsenceStatus(otherUser?.id);
  const subtitle = otherUser
    ? joinDetails(!status && otherUser.jobTitle, otherUser.department)
    : formatCount(conversation.memberCount, 'member');

  return (
    <StackHeader
      title={conversation.title}
      subtitle={subtitle}
      badge={<AbsenceBadge status={status} />}
      leading={
        otherUser ? (
          <ProfileAvatar user={otherUser} size={32} />
        ) : (
          <ConversationAvatar conversation={conversation} size={32} />
        )
      }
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
