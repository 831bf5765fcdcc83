import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { AwayTodaySection } from '@/components/absences/AwayTodaySection';
import { BalanceSummary } from '@/components/balances/BalanceSummary';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PendingApprovalsSection } from '@/components/home/PendingApprovalsSection';
import { RecentRequestsSection } from '@/components/home/RecentRequestsSection';
import { Screen, ScrollContent } from '@/components/ui';
import { useIsApprover } from '@/hooks/approvals/useIsApprover';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import { queryKeys } from '@/services/cache/queryKeys';

export function HomeScreen() {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const isApprover = useIsApprover();
  const refreshScreen = useScreenRefresh(
    queryKeys.currentUser,
    queryKeys.balances,
    queryKeys.approvals,
    queryKeys.myRequests,
    queryKeys.upcomingTeamAbsences,
  );

  return (
    <Screen>
      <HomeHeader />
      <ScrollContent ref={scrollViewRef} onRefresh={refreshScreen}>
        <BalanceSummary />
        {isApprover && <PendingApprovalsSection />}
        <RecentRequestsSection />
        <AwayTodaySection />
      </ScrollContent>
    </Screen>
  );
}
