import type { Page } from '@playwright/test';

import { submitForm, clickLink } from './actions';

const USER_FILE_HEADER =
  'Email;Name;Department;Manager email;Hire date;Annual days;Carried-over days';

async function previewFile(page: Page, name: string, lines: string[]) {
  const buffer = Buffer.from(lines.join('\r\n'));
  await page.locator('[type="file"]').setInputFiles({ name, mimeType: 'text/plain', buffer });
  await submitForm(page, 'Preview');
}

export async function previewUsers(page: Page, rows: string[]) {
  await previewFile(page, 'people.csv', [USER_FILE_HEADER, ...rows]);
}

/** Starts on a calendar's page. The keys of `namesByDate` are MMDD, and repeat every year. */
export async function previewYearlyEvents(page: Page, namesByDate: Record<string, string>) {
  const events = Object.entries(namesByDate).flatMap(([date, name]) => [
    'BEGIN:VEVENT',
    `UID:${date}`,
    `SUMMARY:${name}`,
    `DTSTART;VALUE=DATE:2020${date}`,
    'RRULE:FREQ=YEARLY',
    'END:VEVENT',
  ]);
  await clickLink(page, 'Import');
  await previewFile(page, 'holidays.ics', ['BEGIN:VCALENDAR', ...events, 'END:VCALENDAR']);
}

export async function createCalendar(page: Page, name: string) {
  await page.goto('/portal/calendars/new');
  await page.getByLabel('Name').fill(name);
  await submitForm(page, 'Create calendar');
}

export async function searchRegion(page: Page, text: string) {
  await clickLink(page, 'Add public holidays');
  await page.getByRole('combobox', { name: 'Country or region' }).pressSequentially(text);
}
