import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** Returns the props of a `RefreshControl` that spins only for the user's own pull. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.secondary,
    colors: [colors.accent],
    progressBackgroundColor: colors.card,
  };
}
