import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { type ColorName, radii, spacing, useTheme } from '@/theme';

export interface DayMark {
  label: string;
  color: ColorName;
}

/** Explains the dots of a month's `DayCell`s. */
export function MarkLegend({ marks }: { marks: DayMark[] }) {
  if (marks.length === 0) return null;
  return (
    <View style={styles.legend}>
      {marks.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <MarkDot color={color} />
          <Text variant="footnote" color="secondary" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MarkDot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: 5, height: 5, borderRadius: radii.round },
});
