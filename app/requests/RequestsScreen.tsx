import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ApprovalsLink } from '@/components/approvals/ApprovalsLink';
import { BalanceSummary } from '@/components/balances/BalanceSummary';
import { MyRequestList } from '@/components/requests/MyRequestList';
import { IconButton, Screen, Section, TabHeader } from '@/components/ui';
import { useIsApprover } from '@/hooks/approvals/useIsApprover';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import { queryKeys } from '@/services/cache/queryKeys';
import { spacing } from '@/theme';

export function RequestsScreen() {
  const navigation = useNavigation();
  const isApprover = useIsApprover();
  const refreshScreen = useScreenRefresh(
    queryKeys.balances,
    queryKeys.approvals,
    queryKeys.myRequests,
  );

  return (
    <Screen>
      <TabHeader title="Requests">
        <IconButton
          icon="users"
          label="Team calendar"
          onPress={() => navigation.navigate('TeamCalendar')}
        />
        <IconButton
          icon="pie-chart"
          label="Balance"
          onPress={() => navigation.navigate('Balance')}
        />
      </TabHeader>
      <MyRequestList
        onRefresh={refreshScreen}
        header={
          <View style={styles.header}>
            <BalanceSummary />
            {isApprover && <ApprovalsLink />}
            <Section title="My requests" />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
