import { getCalendars } from 'expo-localization';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useRequiredContext } from '@/context/useRequiredContext';
import { spacing } from '@/theme';

import { MonthHeader, type MonthNavigationProps } from './MonthHeader';

type RenderDay = (date: string) => ReactNode;

// `Calendar` reads its theme once, so it holds no color that depends on the color scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// A new `dayComponent` would remount every cell, so the cells read `renderDay` from a context.
const RenderDayContext = createContext<RenderDay | null>(null);

interface MonthGridProps extends MonthNavigationProps {
  /** Renders the cell of a `YYYY-MM-DD` date, usually as a `DayCell`. */
  renderDay: RenderDay;
}

/** One month, whose weeks start on the weekday that the phone is set to. */
export function MonthGrid({ renderDay, ...navigationProps }: MonthGridProps) {
  // expo-localization numbers Sunday as 1; react-native-calendars and dayjs number it as 0.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;

  return (
    <View style={styles.grid}>
      <MonthHeader {...navigationProps} firstWeekday={firstWeekday} />
      <RenderDayContext value={renderDay}>
        <Calendar
          key={navigationProps.month}
          current={`${navigationProps.month}-01`}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={DaySlot}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </RenderDayContext>
    </View>
  );
}

function DaySlot({ date }: { date?: DateData }) {
  const renderDay = useRequiredContext(RenderDayContext, 'RenderDayContext');
  return date ? renderDay(date.dateString) : null;
}

function EmptyHeader() {
  return null;
}

const styles = StyleSheet.create({
  // Takes part of the card's padding, so that a day is 44 dp wide on a screen of 360 dp.
  grid: { marginHorizontal: -spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
