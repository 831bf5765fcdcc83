import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { describeAbsence, listAbsentUsers } from '@/services/absences/describeAbsences';
import type { Absence } from '@/services/absences/types';
import { spacing } from '@/theme';

import { ProfileAvatar } from './ProfileAvatar';

interface AbsenceListProps {
  absences: Absence[];
  /** The number of absent users, including those whom `absences` leaves out. */
  absentCount: number;
}

/** A compact list of absences inside a card. */
export function AbsenceList({ absences, absentCount }: AbsenceListProps) {
  const unlistedCount = absentCount - listAbsentUsers(absences).length;
  return (
    <>
      {absences.map((absence) => (
        <View key={absence.id} style={styles.row}>
          <ProfileAvatar user={absence.user} size={32} />
          <View accessible style={styles.text}>
            <Text variant="preview" weight="semibold" color="heading" numberOfLines={1}>
              {absence.user.displayName}
            </Text>
            <Text variant="footnote" color="secondary">
              {describeAbsence(absence)}
            </Text>
          </View>
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text variant="footnote" color="secondary">
          and {unlistedCount} more
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
