import { CATEGORY_TONES } from '@/components/requests/RequestTypeTile';
import type { CalendarMark } from '@/services/requests/calendarMarks';
import type { ColorName } from '@/theme';

import type { DayMark } from './MarkLegend';

const MARK_COLORS: Record<CalendarMark['kind'], ColorName> = {
  holiday: 'danger',
  half_day: 'warningChart',
  working_day: 'success',
  ...CATEGORY_TONES,
};

export function addMarkColor({ kind, label }: CalendarMark): DayMark {
  return { label, color: MARK_COLORS[kind] };
}
