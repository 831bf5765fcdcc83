import { useNavigation } from '@react-navigation/native';

import { ColleagueRow } from '@/components/colleagues/ColleagueRow';
import { IconTile, ListRow, RowGroup, Section, SectionFallback } from '@/components/ui';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { useOpenDirectMessage } from '@/hooks/conversations/useOpenDirectMessage';
import type { Conversation } from '@/services/conversations/types';

const MAX_ROW_COUNT = 5;

/** The first members of a channel, with a link to the full list. */
export function MembersSection({ channel }: { channel: Conversation }) {
  const navigation = useNavigation();
  const membersQuery = useConversationMembers(channel.id);
  const { openDirectMessage, pendingUserId } = useOpenDirectMessage();
  const params = { conversationId: channel.id };
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('ChannelMembers', params),
  };

  return (
    <Section
      title="Members"
      action={channel.memberCount > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <RowGroup>
        {!channel.isArchived && (
          <ListRow
            leading={<IconTile icon="user-plus" shape="circle" />}
            color="accent"
            title="Add members"
            onPress={() => navigation.navigate('AddMembers', params)}
          />
        )}
        {!membersQuery.data && <SectionFallback query={membersQuery} />}
        {membersQuery.data?.slice(0, MAX_ROW_COUNT).map((member) => (
          <ColleagueRow
            key={member.id}
            colleague={member}
            isLoading={member.id === pendingUserId}
            onPress={() => openDirectMessage(member.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
