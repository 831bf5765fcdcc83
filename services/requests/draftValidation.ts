import { ApiError } from '@/services/api/errors';
import { listDates } from '@/services/calendars/localDates';
import { countCharacters } from '@/utils/text';

import type { DraftPreview } from './draftPreview';
import type { RequestDraft } from './requestDraft';
import type { RequestFormContext, RequestFormType } from './types';

export const MAX_REASON_LENGTH = 500;
const MAX_DESTINATION_LENGTH = 200;

type FieldName = 'times' | 'dates' | 'halfDay' | 'destination' | 'reason' | 'type' | 'approvers';

export type FieldErrors = Partial<Record<FieldName, string>>;

/** Keyed by the server's `details.reason` or error code, so both sides' checks share a message. */
const VIOLATIONS = {
  dates_required: ['dates', 'Choose your dates in the calendar.'],
  end_before_start: ['times', "The end can't be before the start."],
  start_too_early: ['dates', 'That start is too far back. Ask HR to record it for you.'],
  end_too_late: ['dates', 'A request must end by the end of next year.'],
  span_too_long: ['dates', "One request can't be longer than a year."],
  no_working_days: ['dates', 'There is no working time on these dates.'],
  request_overlap: ['dates', 'You already have leave on some of these dates.'],
  insufficient_balance: ['dates', "You don't have enough days left for these dates."],
  half_day_not_allowed: ['halfDay', "This type can't be requested for half a day."],
  destination_required: ['destination', 'Enter where you are going.'],
  destination_too_long: [
    'destination',
    `Keep the destination to ${MAX_DESTINATION_LENGTH} characters.`,
  ],
  reason_too_long: ['reason', `Keep the reason to ${MAX_REASON_LENGTH} characters.`],
  type_archived: ['type', 'This type is no longer offered. Choose another.'],
  no_approver: ['approvers', 'Nobody can approve this request yet. Ask HR to set an approver.'],
} satisfies Record<string, [FieldName, string]>;

type Violation = keyof typeof VIOLATIONS;

/** Lists the mistakes in what the user entered. They prevent a submit. */
export function listInputViolations(
  draft: RequestDraft,
  type: RequestFormType,
  { maxSpanDays }: RequestFormContext,
): Violation[] {
  const { range, startTime, endTime } = draft;
  const destinationLength = countCharacters(draft.destination);
  const violations: Violation[] = [];

  if (!range) violations.push('dates_required');
  if (range && range.startDate === range.endDate && endTime < startTime) {
    violations.push('end_before_start');
  }
  if (range && listDates(range).length > maxSpanDays) violations.push('span_too_long');
  if (draft.halfDayPart && !type.allowsHalfDay) violations.push('half_day_not_allowed');
  if (type.needsDestination && destinationLength === 0) violations.push('destination_required');
  if (type.needsDestination && destinationLength > MAX_DESTINATION_LENGTH) {
    violations.push('destination_too_long');
  }
  if (countCharacters(draft.reason) > MAX_REASON_LENGTH) violations.push('reason_too_long');
  return violations;
}

/**
 * Lists the refusals that the cached `context` predicts. They do not prevent a submit: the cache
 * may be outdated, and after a lost response the overlapping request is this draft itself.
 */
export function listPredictedViolations(
  preview: DraftPreview | null,
  type: RequestFormType,
  context: RequestFormContext,
): Violation[] {
  const isLeave = type.category === 'leave';
  const violations: Violation[] = [];

  if (isLeave && preview?.days === 0) violations.push('no_working_days');
  if (isLeave && preview?.overlappingRequests.some(({ category }) => category === 'leave')) {
    violations.push('request_overlap');
  }
  if (!context.types.some(({ id }) => id === type.id)) violations.push('type_archived');
  if (type.route.some(({ candidates }) => candidates.length === 0)) violations.push('no_approver');
  return violations;
}

/** Returns null for a failure that belongs to no field, such as a network error. */
export function findServerViolation(error: unknown): Violation | null {
  if (!(error instanceof ApiError)) return null;
  const name = String(error.details.reason ?? error.code);
  return name in VIOLATIONS ? (name as Violation) : null;
}

/** Returns whether `violation` only says that a field is still empty. */
export function isMissingValue(violation: Violation): boolean {
  return violation === 'dates_required' || violation === 'destination_required';
}

/** Returns the message of each field's first violation. */
export function getFieldErrors(violations: Violation[]): FieldErrors {
  const errors: FieldErrors = {};
  for (const violation of violations) {
    const [field, message] = VIOLATIONS[violation];
    errors[field] ??= message;
  }
  return errors;
}
