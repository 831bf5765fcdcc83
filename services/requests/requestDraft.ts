import type { DayPart } from '@/services/calendars/dayCounting';
import type { DateRange } from '@/services/calendars/localDates';

import type { EmployeeRequest, RequestType } from './types';

/** What the user has entered in the request form. It outlives a change of the type. */
export interface RequestDraft {
  range: DateRange | null;
  startTime: string;
  endTime: string;
  halfDayPart: DayPart | null;
  reason: string;
  destination: string;
}

export type RequestFields = Pick<
  EmployeeRequest,
  'typeId' | 'start' | 'end' | 'halfDay' | 'halfDayPart' | 'reason' | 'destination'
>;

const DEFAULT_TIMES = {
  fullDay: { startTime: '09:00', endTime: '17:00' },
  morning: { startTime: '09:00', endTime: '13:00' },
  afternoon: { startTime: '13:00', endTime: '17:00' },
};

export const EMPTY_DRAFT: RequestDraft = {
  range: null,
  ...DEFAULT_TIMES.fullDay,
  halfDayPart: null,
  reason: '',
  destination: '',
};

/** A later `date` extends a one-date range. Any other `date` starts a new range. */
export function selectDate(range: DateRange | null, date: string): DateRange {
  const isExtension = range && range.startDate === range.endDate && date > range.startDate;
  return { startDate: isExtension ? range.startDate : date, endDate: date };
}

export function selectHalfDayPart(draft: RequestDraft, halfDayPart: DayPart | null): RequestDraft {
  return { ...draft, halfDayPart, ...DEFAULT_TIMES[halfDayPart ?? 'fullDay'] };
}

export function adaptDraftToType(draft: RequestDraft, type: RequestType): RequestDraft {
  return draft.halfDayPart && !type.allowsHalfDay ? selectHalfDayPart(draft, null) : draft;
}

export function matchesRequestFields(request: EmployeeRequest, fields: RequestFields): boolean {
  const names = Object.keys(fields) as (keyof RequestFields)[];
  return names.every((name) => request[name] === fields[name]);
}

export function hasTypedText(draft: RequestDraft): boolean {
  return draft.reason.trim() !== '' || draft.destination.trim() !== '';
}

export function buildRequestFields(draft: RequestDraft, type: RequestType): RequestFields {
  if (!draft.range) throw new Error('draft.range is null; validate the draft before submitting it');
  return {
    typeId: type.id,
    start: `${draft.range.startDate}T${draft.startTime}:00`,
    end: `${draft.range.endDate}T${draft.endTime}:00`,
    halfDay: draft.halfDayPart !== null,
    halfDayPart: draft.halfDayPart,
    reason: draft.reason.trim(),
    destination: type.needsDestination ? draft.destination.trim() : null,
  };
}
