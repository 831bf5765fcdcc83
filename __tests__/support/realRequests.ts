import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { addDays, includesDate } from '@/services/calendars/localDates';
import {
  buildRequestFields,
  EMPTY_DRAFT,
  type RequestDraft,
} from '@/services/requests/requestDraft';

import { enrollUser, type TestUser } from './realServer';
import { pressButton, TestPhone } from './TestPhone';

/** Enrolls `user` on a new phone and opens Home. */
export async function launchAppAs(user: TestUser) {
  const phone = new TestPhone();
  const api = await enrollUser(user, phone);
  await phone.launchApp();
  await screen.findByText(/^Good \w+, /);
  return { api, phone };
}

/** Finds a week of the company's current year that has no holiday and lies within one month. */
export async function findWorkWeek(api: ApiClient) {
  const { today, exceptions } = await readData(api.GET('/calendar'));
  const weekStep = dayjs(today).month() < 6 ? 7 : -7;
  for (let monday = dayjs(today).day(1); ; monday = monday.add(weekStep, 'day')) {
    const startDate = monday.format('YYYY-MM-DD');
    const range = { startDate, endDate: addDays(startDate, 4) };
    const hasException = exceptions.some(({ date }) => includesDate(range, date));
    if (!hasException && monday.isSame(range.endDate, 'month') && monday.isSame(today, 'year')) {
      return { monday: startDate, monthOffset: monday.month() - dayjs(today).month() };
    }
  }
}

export async function changeCalendarMonth(monthOffset: number) {
  for (let count = 0; count < Math.abs(monthOffset); count++) {
    await pressButton(monthOffset > 0 ? 'Next month' : 'Previous month');
  }
}

export async function loadFormType(api: ApiClient, typeCode: string) {
  const context = await readData(api.GET('/request-form'));
  const type = context.types.find(({ code }) => code === typeCode);
  if (!type) throw new Error(`No request type has code=${typeCode}`);
  return { context, type };
}

export async function submitRequest(api: ApiClient, typeCode: string, draft: RequestDraft) {
  const { type } = await loadFormType(api, typeCode);
  const body = { ...buildRequestFields(draft, type), idempotencyKey: crypto.randomUUID() };
  return readData(api.POST('/requests', { body }));
}

export function buildDraft(startDate: string, endDate = startDate): RequestDraft {
  return { ...EMPTY_DRAFT, range: { startDate, endDate } };
}
