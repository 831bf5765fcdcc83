import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card, ListRow, Section } from '@/components/ui';
import type { Conversation } from '@/services/conversations/types';

import { ConversationProfile } from './ConversationProfile';
import { LeaveChannelDialog } from './LeaveChannelDialog';
import { MembersSection } from './MembersSection';
import { NotificationLevelRows } from './NotificationLevelRows';

export function ConversationDetails({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  return (
    <>
      <ConversationProfile conversation={conversation} />
      <Card>
        <ListRow
          icon="search"
          title="Search this conversation"
          onPress={() => navigation.navigate('MessageSearch', { conversationId: conversation.id })}
        />
      </Card>
      <Section title="Notify me about">
        <NotificationLevelRows conversation={conversation} />
      </Section>
      {conversation.kind === 'channel' && <MembersSection channel={conversation} />}
      {conversation.canLeave && (
        <Card>
          <ListRow
            icon="log-out"
            color="danger"
            title="Leave channel"
            onPress={() => setIsConfirmingLeave(true)}
          />
        </Card>
      )}
      {isConfirmingLeave && (
        <LeaveChannelDialog
          channel={conversation}
          onLeft={() => navigation.dispatch(StackActions.popToTop())}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </>
  );
}
