import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import { useProfile } from '@/hooks/absences/useProfile';
import { useCompanyClock } from '@/hooks/calendars/useCompanyClock';
import { useOpenDirectMessage } from '@/hooks/conversations/useOpenDirectMessage';
import { describeReturn, isLeave } from '@/services/absences/statuses';
import type { AbsenceStatus } from '@/services/absences/types';
import type { UserSummary } from '@/services/api/types';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { getFirstName } from '@/utils/text';

/** Tells the writer of a DM that `recipient` is on leave, and whom to ask instead. */
export function LeaveNotice({ recipient }: { recipient: UserSummary }) {
  const status = useAbsenceStatus(recipient.id);
  return status && isLeave(status) ? <NoticeCard recipient={recipient} status={status} /> : null;
}

function NoticeCard({ recipient, status }: { recipient: UserSummary; status: AbsenceStatus }) {
  const styles = useStyles();
  const { userId } = useSession();
  const { today } = useCompanyClock();
  const delegate = useProfile(recipient.id).data?.delegate;
  const { openDirectMessage, pendingUserId } = useOpenDirectMessage();

  return (
    <View style={styles.notice}>
      <Icon name="sun" size={18} color="warning" />
      <View accessible style={styles.text}>
        <Text variant="footnote" weight="medium">
          {getFirstName(recipient.displayName)} is on leave, {describeReturn(status, today)}
        </Text>
        {delegate && (
          <Text variant="footnote" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {delegate.id === userId ? "You're covering" : `${delegate.displayName} is covering`}
          </Text>
        )}
      </View>
      {delegate && delegate.id !== userId && (
        <Touchable
          aria-label={`Message ${delegate.displayName}`}
          disabled={pendingUserId !== undefined}
          onPress={() => openDirectMessage(delegate.id)}
          style={styles.action}
        >
          <Text variant="footnote" weight="semibold" color="accent" numberOfLines={1}>
            Ask {getFirstName(delegate.displayName)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '35%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
