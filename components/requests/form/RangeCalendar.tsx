import { selectionAsync } from 'expo-haptics';
import { memo, type PropsWithChildren, useState } from 'react';

import { DayCell } from '@/components/calendars/DayCell';
import { addMarkColor } from '@/components/calendars/markColors';
import { MarkLegend } from '@/components/calendars/MarkLegend';
import { MonthGrid } from '@/components/calendars/MonthGrid';
import { getWorkingParts } from '@/services/calendars/dayCounting';
import { type DateRange, getMonth } from '@/services/calendars/localDates';
import { listDateMarks, listMonthMarks } from '@/services/requests/calendarMarks';
import { selectDate } from '@/services/requests/requestDraft';
import { logError } from '@/utils/logError';

import type { FormPartProps } from './formProps';

/** `children` are shown between the dates and the legend. */
export function RangeCalendar({
  draft: { range },
  type,
  context,
  onChange,
  children,
}: PropsWithChildren<FormPartProps>) {
  const [month, setMonth] = useState(getMonth(range?.startDate ?? context.calendar.today));

  return (
    <>
      <RangeGrid
        month={month}
        range={range}
        context={context}
        onMonthChange={setMonth}
        onChange={onChange}
      />
      {children}
      <MarkLegend marks={listMonthMarks(month, type, context).map(addMarkColor)} />
    </>
  );
}

interface RangeGridProps extends Pick<FormPartProps, 'context' | 'onChange'> {
  month: string;
  range: DateRange | null;
  onMonthChange: (month: string) => void;
}

/** Takes only `range` of the draft, so that a keystroke in the form re-renders no date. */
const RangeGrid = memo(function RangeGrid({
  month,
  range,
  context,
  onMonthChange,
  onChange,
}: RangeGridProps) {
  const { calendar, earliestDate, latestDate } = context;

  function handleDatePress(date: string) {
    selectionAsync().catch(logError);
    onChange({ range: selectDate(range, date) });
  }

  return (
    <MonthGrid
      month={month}
      minMonth={getMonth(earliestDate)}
      maxMonth={getMonth(latestDate)}
      onMonthChange={onMonthChange}
      renderDay={(date) => (
        <DayCell
          date={date}
          selectedRange={range}
          marks={listDateMarks(date, context).map(addMarkColor)}
          isToday={date === calendar.today}
          isWorkingDay={getWorkingParts(calendar, date).length > 0}
          disabled={date < earliestDate || date > latestDate}
          onPress={() => handleDatePress(date)}
        />
      )}
    />
  );
});
