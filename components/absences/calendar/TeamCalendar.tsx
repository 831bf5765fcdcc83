import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Card, IconTile, ListRow, Section, SectionFallback } from '@/components/ui';
import { useTeamAbsences } from '@/hooks/absences/useTeamAbsences';
import { useCompanyClock } from '@/hooks/calendars/useCompanyClock';
import { useContentBottomPadding } from '@/hooks/ui/useContentBottomPadding';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import type { Absence } from '@/services/absences/types';
import { queryKeys } from '@/services/cache/queryKeys';
import type { WorkSchedule } from '@/services/calendars/dayCounting';
import { getMonth, getMonthRange, includesDate } from '@/services/calendars/localDates';
import { spacing } from '@/theme';
import { formatWeekdayDate } from '@/utils/dates';

import { CalendarAbsenceRow } from './CalendarAbsenceRow';
import { TeamMonthCard } from './TeamMonthCard';

// Anchoring to a row would scroll the month out of view when the rows change.
const UNANCHORED_POSITION = { disabled: true };

/** A month of the team's absences. Selecting a date narrows the list to it. */
export function TeamCalendar({ schedule }: { schedule: WorkSchedule }) {
  const { today } = useCompanyClock();
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const monthRange = getMonthRange(month);
  const absencesQuery = useTeamAbsences(monthRange);
  const refreshControlProps = usePullToRefresh(
    useScreenRefresh(queryKeys.teamAbsences, queryKeys.workCalendar),
  );
  const paddingBottom = useContentBottomPadding();
  const contentContainerStyle = useMemo(
    () => ({ paddingBottom, paddingHorizontal: spacing.lg }),
    [paddingBottom],
  );

  const absences = absencesQuery.data ?? [];
  const rows = selectedDate
    ? absences.filter((absence) => includesDate(absence, selectedDate))
    : movePastToEnd(absences, today);
  const periodText = selectedDate
    ? `on ${formatWeekdayDate(selectedDate)}`
    : `in ${dayjs(monthRange.startDate).format('MMMM')}`;
  const clearAction = { label: 'Whole month', onPress: () => setSelectedDate(null) };

  function changeMonth(nextMonth: string) {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CalendarAbsenceRow
          absence={item}
          monthRange={monthRange}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <TeamMonthCard
            month={month}
            absences={absences}
            schedule={schedule}
            selectedDate={selectedDate}
            onMonthChange={changeMonth}
            onDatePress={(date) => setSelectedDate(date === selectedDate ? null : date)}
          />
          <Section title={`Away ${periodText}`} action={selectedDate ? clearAction : undefined} />
        </View>
      }
      ListEmptyComponent={
        absencesQuery.data ? <EmptyCard /> : <SectionFallback query={absencesQuery} />
      }
      refreshControl={<RefreshControl {...refreshControlProps} />}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      contentContainerStyle={contentContainerStyle}
    />
  );
}

function movePastToEnd(absences: Absence[], today: string): Absence[] {
  return [
    ...absences.filter(({ endDate }) => endDate >= today),
    ...absences.filter(({ endDate }) => endDate < today),
  ];
}

function EmptyCard() {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="users" tone="secondary" shape="circle" />}
        title="No one is away"
        subtitle="Your team's approved leave and duty appear here."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, gap: spacing.md },
});
