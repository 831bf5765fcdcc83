import { StyleSheet, View } from 'react-native';

import {
  Card,
  RowGroup,
  RowsSkeleton,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { rowPadding, spacing } from '@/theme';

export function RequestDetailSkeleton() {
  return (
    <ScrollContent>
      <RowGroup>
        <View style={styles.rows}>
          <RowsSkeleton rowCount={1} leadingSize={48} leadingShape="square" />
        </View>
        <FieldsSkeleton columnCount={3} />
        <FieldsSkeleton columnCount={1} />
      </RowGroup>
      <Section title="Approval steps">
        <Card style={styles.rows}>
          <RowsSkeleton rowCount={3} leadingSize={28} />
        </Card>
      </Section>
    </ScrollContent>
  );
}

function FieldsSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton style={styles.fields}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={48} />
          <SkeletonBlock width="80%" height={16} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.xs },
  fields: { ...rowPadding, paddingVertical: spacing.lg, flexDirection: 'row' },
  field: { flex: 1, gap: spacing.sm },
});
