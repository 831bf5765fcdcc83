import { StyleSheet, View } from 'react-native';

import { Card, RowsSkeleton, ScrollContent, Skeleton, SkeletonBlock } from '@/components/ui';
import { useMonthCardStyle } from '@/hooks/calendars/useMonthCardStyle';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const DAY_CELL_COUNT = 42;

export function TeamCalendarSkeleton() {
  return (
    <ScrollContent>
      <Card style={useMonthCardStyle()}>
        <Skeleton style={styles.month}>
          <SkeletonBlock width="40%" height={18} />
          <View style={styles.grid}>
            {Array.from({ length: DAY_CELL_COUNT }, (_, index) => (
              <View key={index} style={styles.cell}>
                <SkeletonBlock width={22} height={22} />
              </View>
            ))}
          </View>
        </Skeleton>
      </Card>
      <Card>
        <RowsSkeleton rowCount={3} />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  month: { padding: spacing.lg, gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
