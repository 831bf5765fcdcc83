import dayjs from 'dayjs';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { describeAbsence } from '@/services/absences/describeAbsences';
import type { Absence } from '@/services/absences/types';
import { type DateRange, intersectRanges } from '@/services/calendars/localDates';
import { createStylesHook, radii } from '@/theme';

import { ProfileAvatar } from '../ProfileAvatar';

const TRACK_HEIGHT = 6;

interface CalendarAbsenceRowProps {
  absence: Absence;
  monthRange: DateRange;
  /** The rows of a list together form one card. */
  isFirst: boolean;
  isLast: boolean;
}

/** An absence, with a bar that shows which part of the month it covers. */
export function CalendarAbsenceRow({
  absence,
  monthRange,
  isFirst,
  isLast,
}: CalendarAbsenceRowProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const { user, category } = absence;
  const { startDate, endDate } = intersectRanges(absence, monthRange);
  const dateCount = dayjs(endDate).diff(startDate, 'day') + 1;

  return (
    <View
      style={[styles.row, isFirst ? styles.firstRow : styles.divider, isLast && styles.lastRow]}
    >
      <ListRow
        leading={<ProfileAvatar user={user} />}
        title={user.id === userId ? `${user.displayName} (you)` : user.displayName}
        subtitle={describeAbsence(absence)}
        trailing={
          <View style={styles.track}>
            <View style={{ flex: dayjs(startDate).diff(monthRange.startDate, 'day') }} />
            <View style={[styles.bar, styles[category], { flex: dateCount }]} />
            <View style={{ flex: dayjs(monthRange.endDate).diff(endDate, 'day') }} />
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  track: {
    width: '24%',
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  bar: { minWidth: TRACK_HEIGHT, borderRadius: radii.round },
  leave: { backgroundColor: colors.accent },
  duty: { backgroundColor: colors.duty },
}));
