import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Skeleton, SkeletonBlock, Text, Touchable } from '@/components/ui';
import { useBalances } from '@/hooks/balances/useBalances';
import { useIsNarrowScreen } from '@/hooks/ui/useIsNarrowScreen';
import { formatDays } from '@/services/balances/describeBalance';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { BalanceBar } from './BalanceBar';

/** The annual balance at a glance, with the button that starts a new request. */
export function BalanceSummary() {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const balancesQuery = useBalances();
  const balances = balancesQuery.data?.items;
  const balance = balances?.find(({ isAnnual }) => isAnnual) ?? balances?.[0];
  const linkProps = {
    accessibilityHint: 'Opens your balance',
    onPress: () => navigation.navigate('Balance'),
  };
  const newRequestButton = (
    <Button
      label="New request"
      icon="plus"
      size="compact"
      onPress={() => navigation.navigate('NewRequest')}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {balance ? (
          <Touchable {...linkProps} style={styles.figure}>
            <Text variant="footnote" color="secondary">
              {balance.type.label}
            </Text>
            <Text variant="largeTitle">
              {formatDays(balance.remaining)}
              <Text variant="preview" color="secondary" style={styles.entitlement}>
                {` of ${formatCount(balance.entitlement, 'day')} left`}
              </Text>
            </Text>
          </Touchable>
        ) : (
          <FigureFallback query={balancesQuery} />
        )}
        {!isNarrowScreen && newRequestButton}
      </View>
      {balance && (
        <Touchable {...linkProps} style={styles.bar}>
          <BalanceBar balance={balance} />
        </Touchable>
      )}
      {balancesQuery.isPending && (
        <Skeleton aria-hidden style={[styles.bar, styles.skeleton]}>
          <SkeletonBlock height={8} />
          <SkeletonBlock width="40%" height={16} />
        </Skeleton>
      )}
      {isNarrowScreen && <View style={styles.footer}>{newRequestButton}</View>}
    </Card>
  );
}

function FigureFallback({ query }: { query: ReturnType<typeof useBalances> }) {
  if (query.isPending) {
    return (
      <Skeleton style={[styles.figure, styles.skeleton]}>
        <SkeletonBlock width={76} />
        <SkeletonBlock width={104} height={26} />
      </Skeleton>
    );
  }
  if (query.data) {
    return (
      <Text variant="headline" style={styles.figure}>
        Leave and duty
      </Text>
    );
  }
  return (
    <Touchable onPress={() => query.refetch()} style={[styles.figure, styles.retry]}>
      <Text variant="footnote" color="secondary">
        Couldn&apos;t load your balance
      </Text>
      <Text variant="headline" color="accent">
        Try again
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figure: { flex: 1 },
  footer: { marginTop: spacing.md },
  entitlement: { letterSpacing: 0, lineHeight: 32 },
  bar: { paddingTop: 10 },
  skeleton: { gap: spacing.md },
  retry: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
