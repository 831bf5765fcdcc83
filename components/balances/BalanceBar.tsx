import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { listBalanceSegments } from '@/services/balances/balanceSegments';
import type { Balance } from '@/services/balances/types';
import { radii, useTheme } from '@/theme';
import { joinDetails } from '@/utils/text';

export function BalanceBar({ balance }: { balance: Balance }) {
  const { colors } = useTheme();
  const segments = listBalanceSegments(balance).filter(({ fraction }) => fraction > 0);

  return (
    <View style={styles.container}>
      <View style={[styles.bar, segments.length === 0 && { backgroundColor: colors.border }]}>
        {segments.map(({ label, color, fraction }) => (
          <View key={label} style={{ flex: fraction, backgroundColor: colors[color] }} />
        ))}
      </View>
      <Text variant="footnote" color="secondary">
        {joinDetails(`${balance.pending} pending`, `${balance.used} used`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radii.round, overflow: 'hidden' },
});
