import { selectionAsync } from 'expo-haptics';
import { type PropsWithChildren, useState } from 'react';

import { DayCell } from '@/components/calendars/DayCell';
import { addMarkColor } from '@/components/calendars/markColors';
import { MarkLegend } from '@/components/calendars/MarkLegend';
import { MonthGrid } from '@/components/calendars/MonthGrid';
import { getWorkingParts } from '@/services/calendars/dayCounting';
import { getMonth } from '@/services/calendars/localDates';
import { listDateMarks, listMonthMarks } from '@/services/requests/calendarMarks';
import { selectDate } from '@/services/requests/requestDraft';
import { logError } from '@/utils/logError';

import type { FormPartProps } from './formProps';

/** `children` are shown between the dates and the legend. */
export function RangeCalendar({
  draft,
  type,
  context,
  onChange,
  children,
}: PropsWithChildren<FormPartProps>) {
  const { calendar, earliestDate, latestDate } = context;
  const [month, setMonth] = useState(getMonth(draft.range?.startDate ?? calendar.today));

  function handleDatePress(date: string) {
    selectionAsync().catch(logError);
    onChange({ ...draft, range: selectDate(draft.range, date) });
  }

  return (
    <>
      <MonthGrid
        month={month}
        minMonth={getMonth(earliestDate)}
        maxMonth={getMonth(latestDate)}
        onMonthChange={setMonth}
        renderDay={(date) => (
          <DayCell
            date={date}
            selectedRange={draft.range}
            marks={listDateMarks(date, context).map(addMarkColor)}
            isToday={date === calendar.today}
            isWorkingDay={getWorkingParts(calendar, date).length > 0}
            disabled={date < earliestDate || date > latestDate}
            onPress={() => handleDatePress(date)}
          />
        )}
      />
      {children}
      <MarkLegend marks={listMonthMarks(month, type, context).map(addMarkColor)} />
    </>
  );
}
