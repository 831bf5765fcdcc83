import { StyleSheet, View } from 'react-native';

import { Avatar, Button, ListRow, RowGroup, SectionFallback, Sheet, Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import { useProfile } from '@/hooks/absences/useProfile';
import { useOpenDirectMessage } from '@/hooks/conversations/useOpenDirectMessage';
import { describePeriod, getAbsenceLabel } from '@/services/absences/describeAbsences';
import { isLeave } from '@/services/absences/statuses';
import type { UserSummary } from '@/services/api/types';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { AbsenceBadge } from './AbsenceBadge';

export function ProfileSheet({ user, onClose }: { user: UserSummary; onClose: () => void }) {
  const { userId } = useSession();
  const status = useAbsenceStatus(user.id);
  const profileQuery = useProfile(user.id);
  const profile = profileQuery.data;
  const { openDirectMessage, pendingUserId } = useOpenDirectMessage({
    keepsHistory: true,
    onOpen: onClose,
  });

  return (
    <Sheet onClose={onClose}>
      <View style={styles.heading}>
        <Avatar user={user} size={72} />
        <View style={styles.text}>
          <Text role="heading" variant="title" align="center">
            {user.displayName}
          </Text>
          {profile && (
            <Text variant="preview" color="secondary" align="center">
              {joinDetails(
                profile.jobTitle,
                profile.department,
                !profile.isActive && 'Deactivated',
              )}
            </Text>
          )}
        </View>
        <AbsenceBadge status={status} />
      </View>
      {profile ? (
        <RowGroup>
          {profile.absences.map((absence) => (
            <ListRow
              key={absence.id}
              icon={absence.category === 'leave' ? 'sun' : 'briefcase'}
              title={getAbsenceLabel(absence)}
              subtitle={describePeriod(absence)}
            />
          ))}
          {profile.isActive && profile.absences.length === 0 && (
            <ListRow icon="calendar" color="secondary" title="No time away planned" />
          )}
          {isLeave(status) && profile.delegate && (
            <ListRow
              icon="user-check"
              title={profile.delegate.displayName}
              subtitle="Covering during the leave"
            />
          )}
        </RowGroup>
      ) : (
        <SectionFallback query={profileQuery} />
      )}
      {user.id !== userId && profile?.isActive !== false && (
        <Button
          label="Message"
          icon="message-circle"
          isLoading={pendingUserId !== undefined}
          onPress={() => openDirectMessage(user.id)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
