import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, Keyboard, RefreshControl, StyleSheet, View } from 'react-native';

import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { PagedQuery } from '@/services/cache/pagination';
import { spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';

// A row that moves to the top must come into view, not stay above the scroll position.
const UNANCHORED_POSITION = { disabled: true };

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** A change scrolls the list to its top, as a new filter or search should. */
  scrollResetKey?: string;
}

/** A list with its loading, error and empty states, pull to refresh, and paging on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  scrollResetKey,
  ...listProps
}: PagedListProps<Item>) {
  const paddingBottom = useContentBottomPadding();
  const contentContainerStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);
  const refreshControlProps = usePullToRefresh(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (query.isPending) return <View style={styles.skeleton}>{skeleton}</View>;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return <ScrollContent onRefresh={query.refetch}>{emptyState}</ScrollContent>;
  }
  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={getItemId}
      onEndReached={fetchNextPage}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.secondary} style={styles.spinner} />;
  }
  if (query.isFetchNextPageError) {
    return <Button label="Load more" variant="ghost" onPress={query.fetchNextPage} />;
  }
  return null;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  spinner: { padding: spacing.lg },
});
