import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { SearchResultList } from '@/components/conversations/SearchResultList';
import { EmptyState, FilterPills, Screen, SearchField, StackHeader } from '@/components/ui';
import { useSearchQuery } from '@/hooks/ui/useSearchQuery';

export function MessageSearchScreen({ route: { params } }: ScreenProps<'MessageSearch'>) {
  const [searchText, setSearchText] = useState(params.searchText ?? '');
  const [conversationId, setConversationId] = useState(params.conversationId);
  const query = useSearchQuery(searchText);
  const scopeOptions = [
    { value: params.conversationId, label: 'This conversation' },
    { value: undefined, label: 'Everywhere' },
  ];

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Search" />
      <SearchField
        placeholder="Search messages"
        value={searchText}
        onChangeText={setSearchText}
        autoFocus={!params.searchText}
      />
      {params.conversationId !== undefined && (
        <FilterPills
          options={scopeOptions}
          selectedValue={conversationId}
          onSelect={setConversationId}
        />
      )}
      {query === '' ? (
        <EmptyState
          icon="search"
          title="Find a message"
          message="Type a word or two that you remember from it."
        />
      ) : (
        <SearchResultList query={query} conversationId={conversationId} />
      )}
    </Screen>
  );
}
