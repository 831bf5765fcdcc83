import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { listBalanceSegments } from '@/services/balances/balanceSegments';
import { formatDays } from '@/services/balances/describeBalance';
import type { Balance } from '@/services/balances/types';
import { type ColorName, spacing, useTheme } from '@/theme';

import { BalanceRing } from './BalanceRing';

export function BalanceChartCard({ balance }: { balance: Balance }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {balance.type.label}
      </Text>
      <View style={styles.chart}>
        <BalanceRing balance={balance} />
        <View style={styles.legend}>
          {listBalanceSegments(balance).map(({ label, days, color }) => (
            <LegendRow key={label} label={label} days={days} color={color} />
          ))}
          <Divider />
          <LegendRow label="Entitlement" days={balance.entitlement} />
        </View>
      </View>
    </Card>
  );
}

function LegendRow({ label, days, color }: { label: string; days: number; color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${formatDays(days)}`} style={styles.legendRow}>
      {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      <Text variant="preview" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="headline" weight="bold">
        {formatDays(days)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.md,
    columnGap: spacing.xl,
  },
  legend: { flexGrow: 1, gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexGrow: 1 },
});
