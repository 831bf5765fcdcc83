import { useNavigation } from '@react-navigation/native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { ApprovalContext } from '@/components/absences/ApprovalContext';
import { ProfileAvatar } from '@/components/absences/ProfileAvatar';
import { StatusChip } from '@/components/requests/StatusChip';
import { Text, Touchable } from '@/components/ui';
import { useDecideRequest } from '@/hooks/approvals/useDecideRequest';
import { useExitAnimation } from '@/hooks/ui/useExitAnimation';
import { useIsNarrowScreen } from '@/hooks/ui/useIsNarrowScreen';
import { describeBalancesAfter } from '@/services/balances/describeBalance';
import { formatDateRange, getDateRange } from '@/services/calendars/localDates';
import { describeDuration } from '@/services/requests/describeRequest';
import type { EmployeeRequest } from '@/services/requests/types';
import { rowPadding, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { DecisionButtons } from './DecisionButtons';

interface ApprovalRowProps {
  request: EmployeeRequest;
  /** Adds what an approver weighs before deciding, such as the balance afterwards. */
  isDetailed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Holds the state of its request's decision, so a list must key it by the request's ID. */
export function ApprovalRow({ request, isDetailed = false, style }: ApprovalRowProps) {
  const navigation = useNavigation();
  const exitAnimation = useExitAnimation();
  const decision = useDecideRequest(request, exitAnimation.startAnimation);
  const isDecidable = request.ownStep?.state === 'pending';
  const hasAvatar = !useIsNarrowScreen();

  return (
    <Animated.View onLayout={exitAnimation.onLayout} style={exitAnimation.style}>
      <View style={[rowPadding, style]}>
        <View style={styles.row}>
          <Touchable
            onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
            style={styles.summary}
          >
            {hasAvatar && <ProfileAvatar user={request.requester} isInsideButton />}
            <View style={styles.text}>
              <Text variant="headline" numberOfLines={2}>
                {request.requester.displayName}
              </Text>
              <Text variant="footnote" color="secondary">
                {joinDetails(request.type.label, describeDuration(request))}
              </Text>
              <Text variant="footnote" color="secondary" numberOfLines={3}>
                {joinDetails(
                  formatDateRange(getDateRange(request)),
                  request.destination,
                  isDetailed && describeBalancesAfter(request.balancesAfter),
                )}
              </Text>
            </View>
          </Touchable>
          {isDecidable ? (
            <DecisionButtons request={request} decision={decision} />
          ) : (
            <StatusChip status={request.status} />
          )}
        </View>
        {isDecidable && (
          <ApprovalContext request={request} isDetailed={isDetailed} isIndented={hasAvatar} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
