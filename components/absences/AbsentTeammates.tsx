import { StyleSheet, View } from 'react-native';

import { SectionFallback, Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useTeamAbsences } from '@/hooks/absences/useTeamAbsences';
import { listAbsentUsers } from '@/services/absences/describeAbsences';
import { hasOverlap } from '@/services/calendars/dayCounting';
import type { RequestDraft } from '@/services/requests/requestDraft';
import type { RequestFormContext } from '@/services/requests/types';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { AbsenceList } from './AbsenceList';

const MAX_ROW_COUNT = 5;

interface AbsentTeammatesProps {
  draft: RequestDraft;
  context: RequestFormContext;
}

/** Loads every date that the form accepts at once, so that a change of dates makes no call. */
export function AbsentTeammates({ draft, context }: AbsentTeammatesProps) {
  const { userId } = useSession();
  const query = useTeamAbsences({ startDate: context.earliestDate, endDate: context.latestDate });

  if (!draft.range) return null;
  if (!query.data) return <SectionFallback query={query} />;

  const period = { ...draft.range, halfDayPart: draft.halfDayPart };
  const absences = query.data.filter((item) => item.user.id !== userId && hasOverlap(item, period));
  const absentCount = listAbsentUsers(absences).length;
  const subject =
    absentCount === 0
      ? 'No one in your team is'
      : formatCount(absentCount, 'teammate is', 'teammates are');

  return (
    <View style={styles.container}>
      <Text aria-live="polite" variant="footnote" color="secondary">
        {subject} away on these dates
      </Text>
      <AbsenceList absences={absences.slice(0, MAX_ROW_COUNT)} absentCount={absentCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs, gap: spacing.sm },
});
