import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import { PagedList, RowsSkeleton } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useConversationList } from '@/hooks/conversations/useConversationList';
import { dropLaterPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import type { Conversation, ConversationFilter } from '@/services/conversations/types';
import { spacing } from '@/theme';
import { formatRecentTime } from '@/utils/dates';

import { ConversationListEmptyState } from './ConversationListEmptyState';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  filter: ConversationFilter;
  searchText: string;
}

export function ConversationList({ filter, searchText }: ConversationListProps) {
  const { queryClient } = useSession();
  const conversationsQuery = useConversationList(filter, searchText);
  const isSearching = searchText.trim() !== '';

  return (
    <PagedList
      query={conversationsQuery}
      scrollResetKey={`${filter}.${searchText}`}
      // This tab is never unmounted, so its pages are dropped when the user returns to the top.
      onStartReached={() => dropLaterPages(queryClient, queryKeys.conversationList('all', ''))}
      style={styles.list}
      renderItem={renderConversation}
      // The time labels depend on the current day.
      extraData={dayjs().date()}
      skeleton={<RowsSkeleton rowCount={7} leadingSize={48} />}
      emptyState={<ConversationListEmptyState filter={filter} isSearching={isSearching} />}
    />
  );
}

function renderConversation({ item }: { item: Conversation }) {
  return <ConversationRow conversation={item} timeLabel={formatRecentTime(item.lastActivityAt)} />;
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs },
});
