import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDays } from '@/services/balances/describeBalance';
import type { Balance } from '@/services/balances/types';
import { spacing } from '@/theme';

import { BalanceBar } from './BalanceBar';
import { ExpiryNotice } from './ExpiryNotice';

export function BalanceRow({ balance }: { balance: Balance }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="headline" style={styles.label}>
          {balance.type.label}
        </Text>
        <Text variant="preview" color="secondary">
          <Text variant="preview" weight="bold" color="heading">
            {formatDays(balance.remaining)}
          </Text>{' '}
          of {formatDays(balance.entitlement)} left
        </Text>
      </View>
      <BalanceBar balance={balance} />
      <ExpiryNotice balance={balance} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
});
