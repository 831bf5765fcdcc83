import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import { DayCell } from '@/components/calendars/DayCell';
import { type DayMark, MarkLegend } from '@/components/calendars/MarkLegend';
import { MonthGrid } from '@/components/calendars/MonthGrid';
import { getWorkingParts } from '@/services/calendars/dayCounting';
import { getMonth } from '@/services/calendars/localDates';
import {
  type CalendarMark,
  listDateMarks,
  listMonthMarks,
} from '@/services/requests/calendarMarks';
import { selectDate } from '@/services/requests/requestDraft';
import type { ColorName } from '@/theme';
import { logError } from '@/utils/logError';

import { CATEGORY_TONES } from '../RequestTypeTile';
import type { FormPartProps } from './formProps';

const MARK_COLORS: Record<CalendarMark['kind'], ColorName> = {
  holiday: 'danger',
  half_day: 'warningChart',
  working_day: 'success',
  ...CATEGORY_TONES,
};

export function RangeCalendar({ draft, type, context, onChange }: FormPartProps) {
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
      <MarkLegend marks={listMonthMarks(month, type, context).map(addMarkColor)} />
    </>
  );
}

function addMarkColor({ kind, label }: CalendarMark): DayMark {
  return { label, color: MARK_COLORS[kind] };
}
