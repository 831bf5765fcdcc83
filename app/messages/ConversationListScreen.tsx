import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConversationList } from '@/components/conversations/ConversationList';
import { ShortcutRow } from '@/components/conversations/ShortcutRow';
import { FilterPills, IconButton, Screen, SearchField, TabHeader } from '@/components/ui';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import { queryKeys } from '@/services/cache/queryKeys';
import type { ConversationFilter } from '@/services/conversations/types';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'channels', label: 'Channels' },
  { value: 'direct', label: 'Direct' },
] as const;

export function ConversationListScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const [searchText, setSearchText] = useState('');
  useScreenRefresh(queryKeys.conversationLists, queryKeys.absenceStatuses);

  return (
    <Screen>
      <TabHeader title="Messages">
        <IconButton
          icon="compass"
          label="Browse channels"
          onPress={() => navigation.navigate('BrowseChannels')}
        />
        <IconButton
          icon="edit"
          label="New message"
          onPress={() => navigation.navigate('NewDirectMessage')}
        />
      </TabHeader>
      <SearchField value={searchText} onChangeText={setSearchText} />
      <FilterPills options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />
      {searchText.trim() !== '' && (
        <ShortcutRow
          icon="search"
          title={`Search messages for “${searchText.trim()}”`}
          onPress={() => navigation.navigate('MessageSearch', { searchText })}
        />
      )}
      <ConversationList filter={filter} searchText={searchText} />
    </Screen>
  );
}
