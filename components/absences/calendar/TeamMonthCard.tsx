import { StyleSheet } from 'react-native';

import { DayCell } from '@/components/calendars/DayCell';
import { addMarkColor } from '@/components/calendars/markColors';
import { MarkLegend } from '@/components/calendars/MarkLegend';
import { MonthGrid } from '@/components/calendars/MonthGrid';
import { Card } from '@/components/ui';
import { useCompanyClock } from '@/hooks/calendars/useCompanyClock';
import { useMonthCardStyle } from '@/hooks/calendars/useMonthCardStyle';
import { listTeamDateMarks, listTeamMonthMarks } from '@/services/absences/teamMarks';
import type { Absence } from '@/services/absences/types';
import { getWorkingParts, type WorkSchedule } from '@/services/calendars/dayCounting';
import { rowPadding, spacing } from '@/theme';

interface TeamMonthCardProps {
  month: string;
  absences: Absence[];
  schedule: WorkSchedule;
  selectedDate: string | null;
  onMonthChange: (month: string) => void;
  onDatePress: (date: string) => void;
}

export function TeamMonthCard({
  month,
  absences,
  schedule,
  selectedDate,
  onMonthChange,
  onDatePress,
}: TeamMonthCardProps) {
  const { today } = useCompanyClock();
  const selectedRange = selectedDate ? { startDate: selectedDate, endDate: selectedDate } : null;

  return (
    <Card style={[styles.card, useMonthCardStyle()]}>
      <MonthGrid
        month={month}
        onMonthChange={onMonthChange}
        renderDay={(date) => (
          <DayCell
            date={date}
            selectedRange={selectedRange}
            marks={listTeamDateMarks(date, absences, schedule).map(addMarkColor)}
            isToday={date === today}
            isWorkingDay={getWorkingParts(schedule, date).length > 0}
            onPress={() => onDatePress(date)}
          />
        )}
      />
      <MarkLegend marks={listTeamMonthMarks(month, schedule).map(addMarkColor)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...rowPadding, paddingTop: spacing.xs, gap: 6 },
});
