import { previewDraft } from '@/services/requests/draftPreview';
import { listInputViolations, listPredictedViolations } from '@/services/requests/draftValidation';
import { EMPTY_DRAFT, type RequestDraft } from '@/services/requests/requestDraft';
import type { RequestFormType } from '@/services/requests/types';

import {
  ANNUAL_TYPE,
  buildFormContext,
  STUDY_TYPE,
  TRIP_TYPE,
} from '../../support/fixtures/requests';

type DraftCase = [name: string, type: RequestFormType, fields: Partial<RequestDraft>];

const WEEKEND = { startDate: '2021-03-06', endDate: '2021-03-07' };
const BOOKED_WEEK = { startDate: '2021-03-22', endDate: '2021-03-26' };

function listViolations(type: RequestFormType, fields: Partial<RequestDraft>) {
  const context = buildFormContext();
  const range = { startDate: '2021-03-02', endDate: '2021-03-02' };
  const draft = { ...EMPTY_DRAFT, range, destination: 'Hamburg', ...fields };
  return [
    ...listInputViolations(draft, type, context),
    ...listPredictedViolations(previewDraft(draft, type, context), type, context),
  ];
}

test.each<DraftCase>([
  ['dates_required', ANNUAL_TYPE, { range: null }],
  ['end_before_start', ANNUAL_TYPE, { endTime: '08:59' }],
  ['span_too_long', TRIP_TYPE, { range: { startDate: '2021-04-01', endDate: '2022-04-02' } }],
  ['half_day_not_allowed', STUDY_TYPE, { halfDayPart: 'morning' }],
  ['destination_required', TRIP_TYPE, { destination: '  ' }],
  ['destination_too_long', TRIP_TYPE, { destination: 'a'.repeat(201) }],
  ['reason_too_long', ANNUAL_TYPE, { reason: 'a'.repeat(501) }],
  ['no_working_days', ANNUAL_TYPE, { range: WEEKEND }],
  ['request_overlap', ANNUAL_TYPE, { range: BOOKED_WEEK }],
  ['type_archived', { ...ANNUAL_TYPE, id: 'type-archived' }, {}],
  ['no_approver', { ...ANNUAL_TYPE, route: [{ order: 1, role: 'hr', candidates: [] }] }, {}],
])('detects %s', (expectedViolation, type, fields) => {
  expect(listViolations(type, fields)).toEqual([expectedViolation]);
});

test.each<DraftCase>([
  ['a reason of 500 emoji', ANNUAL_TYPE, { reason: '🌴'.repeat(500) }],
  ['a span of 366 dates', TRIP_TYPE, { range: { startDate: '2021-04-01', endDate: '2022-04-01' } }],
  ['an earlier end time on a later date', TRIP_TYPE, { range: WEEKEND, endTime: '08:00' }],
  ['duty on a weekend', TRIP_TYPE, { range: WEEKEND }],
  ['duty that overlaps leave', TRIP_TYPE, { range: BOOKED_WEEK }],
])('accepts %s', (_name, type, fields) => {
  expect(listViolations(type, fields)).toEqual([]);
});
