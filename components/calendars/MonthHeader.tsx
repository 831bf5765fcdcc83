import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/theme';

/** Months are `YYYY-MM` strings. */
export interface MonthNavigationProps {
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onMonthChange: (month: string) => void;
}

export function MonthHeader({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
  firstWeekday,
}: MonthNavigationProps & { firstWeekday: number }) {
  const firstDate = dayjs(`${month}-01`);

  function addMonths(monthCount: number) {
    onMonthChange(firstDate.add(monthCount, 'month').format('YYYY-MM'));
  }

  return (
    <>
      <View style={styles.navigation}>
        <Text role="heading" aria-live="polite" variant="headline" style={styles.fill}>
          {firstDate.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          iconSize={20}
          disabled={minMonth !== undefined && month <= minMonth}
          onPress={() => addMonths(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          iconSize={20}
          disabled={maxMonth !== undefined && month >= maxMonth}
          onPress={() => addMonths(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text key={index} variant="footnote" color="secondary" align="center" style={styles.fill}>
            {formatWeekdayInitial(firstWeekday + index)}
          </Text>
        ))}
      </View>
    </>
  );
}

function formatWeekdayInitial(weekday: number): string {
  return dayjs().day(weekday).format('dd').charAt(0);
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.sm },
  weekdays: { flexDirection: 'row' },
  fill: { flex: 1 },
});
