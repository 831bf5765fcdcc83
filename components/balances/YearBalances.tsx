import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  ErrorState,
  RowGroup,
  RowsSkeleton,
  Section,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { useBalances } from '@/hooks/balances/useBalances';
import { radii, spacing } from '@/theme';

import { BalanceChartCard } from './BalanceChartCard';
import { BalanceRow } from './BalanceRow';
import { ExpiryNotice } from './ExpiryNotice';
import { LedgerSection } from './LedgerSection';

export function YearBalances({ year }: { year: number | null }) {
  const balancesQuery = useBalances(year);

  if (balancesQuery.isPending) {
    return (
      <>
        <ChartSkeleton />
        <Card>
          <RowsSkeleton rowCount={3} leadingSize={0} />
        </Card>
      </>
    );
  }
  if (!balancesQuery.data) {
    return <ErrorState error={balancesQuery.error} onRetry={balancesQuery.refetch} />;
  }
  const balances = balancesQuery.data.items;
  if (balances.length === 0) {
    return (
      <EmptyState
        icon="pie-chart"
        title="No balances"
        message="Your company doesn't count any leave against a balance."
      />
    );
  }

  const annualBalance = balances.find(({ isAnnual }) => isAnnual);
  const otherBalances = balances.filter(({ isAnnual }) => !isAnnual);
  return (
    <>
      {annualBalance && (
        <>
          <BalanceChartCard balance={annualBalance} />
          <ExpiryNotice balance={annualBalance} />
          <LedgerSection balance={annualBalance} />
        </>
      )}
      {otherBalances.length > 0 && (
        <Section title={annualBalance ? 'Other leave' : 'Leave'}>
          <RowGroup>
            {otherBalances.map((balance) => (
              <BalanceRow key={balance.typeId} balance={balance} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function ChartSkeleton() {
  return (
    <Card>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={124} height={124} borderRadius={radii.round} />
        <View style={styles.skeletonLegend}>
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="60%" />
          <SkeletonBlock />
        </View>
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: spacing.lg },
  skeletonLegend: { flex: 1, gap: spacing.lg },
});
