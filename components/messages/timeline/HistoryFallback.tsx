import { StyleSheet, View } from 'react-native';

import { RowsSkeleton, SectionFallback } from '@/components/ui';
import type { TimelineState } from '@/hooks/messages/useTimeline';
import { spacing } from '@/theme';

/** Follows a thread's root or unsent messages, while the rest of their timeline has no data. */
export function HistoryFallback({ historyQuery }: Pick<TimelineState, 'historyQuery'>) {
  if (!historyQuery.error) return <RowsSkeleton rowCount={2} />;
  return (
    <View style={styles.error}>
      <SectionFallback query={historyQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
