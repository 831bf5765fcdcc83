import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ColleagueList } from '@/components/colleagues/ColleagueList';
import { Screen, SearchField, StackHeader } from '@/components/ui';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { useOpenDirectMessage } from '@/hooks/conversations/useOpenDirectMessage';

export function ChannelMembersScreen({ route }: ScreenProps<'ChannelMembers'>) {
  const { conversationId } = route.params;
  const [searchText, setSearchText] = useState('');
  const channel = useConversation(conversationId).data;
  const membersQuery = useConversationMembers(conversationId, searchText);
  const { openDirectMessage, pendingUserId } = useOpenDirectMessage();

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Members" subtitle={channel?.title} />
      <SearchField placeholder="Search members" value={searchText} onChangeText={setSearchText} />
      <ColleagueList
        query={membersQuery}
        searchText={searchText}
        emptyMessage="No member of this channel has that name."
        pendingUserId={pendingUserId}
        onSelect={({ id }) => openDirectMessage(id)}
      />
    </Screen>
  );
}
