import { formatCount, joinWords, lowercaseInitial } from '@/utils/text';

import type { EmployeeRequest, RequestCategory, RequestType } from './types';

export const CATEGORY_LABELS: Record<RequestCategory, string> = { leave: 'Leave', duty: 'Duty' };

export function getDayUnit(days: number, type: RequestType): string {
  return `${type.countsCalendarDays ? 'calendar' : 'working'} ${days === 1 ? 'day' : 'days'}`;
}

/** Describes a request's length as "5 days", or as "Morning" when it is that half alone. */
export function describeDuration({ days, halfDayPart }: EmployeeRequest): string {
  if (days !== 0.5 || halfDayPart === null) return formatCount(days, 'day');
  return halfDayPart === 'morning' ? 'Morning' : 'Afternoon';
}

/** Lists type labels in a sentence, with a last word that all share once: "Annual or sick leave". */
export function summarizeLabels(labels: string[]): string {
  const lastWords = new Set(labels.map((label) => label.split(' ').at(-1)));
  const phrases = labels.map((label, index) => {
    const phrase = index === 0 ? label : lowercaseInitial(label);
    return lastWords.size === 1 && index < labels.length - 1 ? phrase.replace(/ \S+$/, '') : phrase;
  });
  return joinWords(phrases, 'or');
}
