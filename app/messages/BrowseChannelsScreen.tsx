import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ChannelRow } from '@/components/conversations/ChannelRow';
import { LeaveChannelDialog } from '@/components/conversations/LeaveChannelDialog';
import {
  EmptyState,
  IconButton,
  PagedList,
  RowsSkeleton,
  Screen,
  SearchField,
  StackHeader,
} from '@/components/ui';
import { usePublicChannels } from '@/hooks/conversations/usePublicChannels';
import { MAX_CHANNEL_TITLE_LENGTH } from '@/services/conversations/channelInput';
import type { Channel } from '@/services/conversations/types';

export function BrowseChannelsScreen({ navigation }: ScreenProps<'BrowseChannels'>) {
  const [searchText, setSearchText] = useState('');
  const [channelToLeave, setChannelToLeave] = useState<Channel | null>(null);
  const channelsQuery = usePublicChannels(searchText.slice(0, MAX_CHANNEL_TITLE_LENGTH));
  const openChannelForm = () => navigation.navigate('NewChannel');
  const closeDialog = () => setChannelToLeave(null);

  return (
    <Screen avoidsKeyboard>
      <StackHeader
        title="Browse channels"
        trailing={
          <IconButton icon="plus" label="New channel" iconSize={24} onPress={openChannelForm} />
        }
      />
      <SearchField placeholder="Search channels" value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={channelsQuery}
        scrollResetKey={searchText}
        renderItem={({ item }) => <ChannelRow channel={item} onLeave={setChannelToLeave} />}
        skeleton={<RowsSkeleton rowCount={6} leadingSize={48} leadingShape="square" />}
        emptyState={
          <EmptyState
            icon="hash"
            title="No channels found"
            message="Try another name, or start the channel yourself."
            action={{ label: 'Create a channel', onPress: openChannelForm }}
          />
        }
      />
      {channelToLeave && (
        <LeaveChannelDialog channel={channelToLeave} onLeft={closeDialog} onClose={closeDialog} />
      )}
    </Screen>
  );
}
