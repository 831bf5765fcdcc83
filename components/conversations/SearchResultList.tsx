import { EmptyState, PagedList, RowsSkeleton } from '@/components/ui';
import { useMessageSearchResults } from '@/hooks/conversations/useMessageSearchResults';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  query: string;
  conversationId?: string;
}

export function SearchResultList({ query, conversationId }: SearchResultListProps) {
  const resultsQuery = useMessageSearchResults(query, conversationId);
  return (
    <PagedList
      query={resultsQuery}
      scrollResetKey={`${conversationId}.${query}`}
      renderItem={({ item }) => <SearchResultRow result={item} query={query} />}
      skeleton={<RowsSkeleton rowCount={6} />}
      emptyState={
        <EmptyState
          icon="search"
          title="No messages found"
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}
