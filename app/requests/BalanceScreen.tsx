import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { YearBalances } from '@/components/balances/YearBalances';
import { Screen, ScrollContent, SelectPill, StackHeader } from '@/components/ui';
import { useBalances } from '@/hooks/balances/useBalances';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import { queryKeys } from '@/services/cache/queryKeys';
import { spacing } from '@/theme';

export function BalanceScreen() {
  const { data: currentPage } = useBalances();
  // Null selects the current year, whose balances Home has cached.
  const [year, setYear] = useState<number | null>(null);
  const refreshScreen = useScreenRefresh(queryKeys.balances);

  const yearSelect = currentPage && (
    <View style={styles.yearSelect}>
      <SelectPill
        label="Year"
        options={currentPage.years.map(String).map((value) => ({ value, label: value }))}
        selectedValue={String(year ?? currentPage.year)}
        onSelect={(value) => setYear(Number(value) === currentPage.year ? null : Number(value))}
      >
        {year ?? currentPage.year}
      </SelectPill>
    </View>
  );

  return (
    <Screen>
      <StackHeader title="Balance" trailing={yearSelect} />
      <ScrollContent onRefresh={refreshScreen}>
        <YearBalances year={year} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearSelect: { marginRight: spacing.md },
});
