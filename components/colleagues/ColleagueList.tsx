import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, PagedList, RowsSkeleton } from '@/components/ui';
import type { Colleague } from '@/services/api/types';
import type { PagedQuery } from '@/services/cache/pagination';
import { rowPadding, spacing } from '@/theme';

import { ColleagueRow } from './ColleagueRow';

export interface ColleagueSelectionProps {
  /** Makes the list a multiple choice. */
  selectedUserIds?: string[];
  /** The colleague whose row shows a spinner. */
  pendingUserId?: string;
  onSelect: (colleague: Colleague) => void;
}

interface ColleagueListProps extends ColleagueSelectionProps {
  query: PagedQuery<Colleague>;
  searchText: string;
  emptyMessage: string;
}

export function ColleagueList({
  query,
  searchText,
  emptyMessage,
  selectedUserIds,
  pendingUserId,
  onSelect,
}: ColleagueListProps) {
  // FlashList re-renders every row when `renderItem` changes.
  const renderColleague = useCallback(
    ({ item }: { item: Colleague }) => (
      <View style={styles.row}>
        <ColleagueRow
          colleague={item}
          isChecked={selectedUserIds?.includes(item.id)}
          isLoading={item.id === pendingUserId}
          onPress={() => onSelect(item)}
        />
      </View>
    ),
    [selectedUserIds, pendingUserId, onSelect],
  );

  return (
    <PagedList
      query={query}
      scrollResetKey={searchText}
      skeleton={<RowsSkeleton rowCount={6} />}
      emptyState={<EmptyState icon="users" title="No one found" message={emptyMessage} />}
      renderItem={renderColleague}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg - rowPadding.paddingHorizontal },
});
