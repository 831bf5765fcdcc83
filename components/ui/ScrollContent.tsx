import type { ComponentPropsWithRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { spacing } from '@/theme';

interface ScrollContentProps extends ComponentPropsWithRef<typeof ScrollView> {
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen, with its gutters. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...props }: ScrollContentProps) {
  const paddingBottom = useContentBottomPadding();
  const refreshControlProps = usePullToRefresh(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.lg, gap: spacing.md },
});
