import { expect, test } from '@playwright/test';

import { clickButton, clickLink, confirmDialog, openMailedLink, signIn } from './support/actions';
import {
  createCalendar,
  previewPeople,
  previewYearlyEvents,
  searchRegion,
} from './support/importFiles';

test.beforeEach(({ page }) => signIn(page, 'aylin'));

test('HR corrects a file, imports it and invites the new people', async ({ page }) => {
  const reportRow = 'grace@harbor.example;Grace Hopper;IT;alan@harbor.example;01.03.2024;27,5';
  await page.goto('/portal/people');
  await clickLink(page, 'Import');
  await previewPeople(page, [reportRow]);
  await expect(page.getByRole('row', { name: 'Row 2' })).toContainText('Nobody has the email');

  await previewPeople(page, [reportRow, 'alan@harbor.example;Alan Turing']);
  await expect(page.getByRole('row', { name: 'Grace Hopper' })).toContainText('27.5 days');
  await clickButton(page, 'Import 2 people');
  await expect(page.getByText('Added 2 people and updated 0.')).toBeVisible();
  await page.waitForLoadState();
  await page.getByRole('button', { name: 'Invite' }).click();
  await confirmDialog(page, 'Invite');
  await expect(page.getByText('Everyone is invited')).toBeVisible();

  await openMailedLink(page, 'grace@harbor.example');
  await expect(page.getByLabel('New password')).toBeVisible();
});

test('a file far over the limit is refused with the limit', async ({ page }) => {
  const file = { name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.alloc(20 * 1024 ** 2) };
  await page.goto('/portal/people/import');

  await page.getByLabel('Spreadsheet').setInputFiles(file);
  await clickButton(page, 'Preview');

  await expect(page.getByRole('alert')).toContainText('This file is larger than 10 MB.');
});

test('HR chooses what each date of a calendar file becomes', async ({ page }) => {
  await createCalendar(page, 'Antwerp');
  await previewYearlyEvents(page, { '0214': 'Valentine', '0721': 'National Day', '1224': 'Eve' });

  await page.getByLabel('Set every date').first().selectOption('Ignore');
  await page
    .getByRole('radiogroup', { name: 'National Day' })
    .getByLabel('Holiday')
    .first()
    .check();
  await page.getByRole('radiogroup', { name: 'Eve' }).getByLabel('Half day').first().check();
  await clickButton(page, 'Save dates');

  await expect(page.getByText('Saved 5 dates.')).toBeVisible();
  await expect(page.locator('.card-row')).toHaveText([/National Day.*Holiday/s, /Eve.*Half day/s]);
});

test('HR adds the public holidays of a region', async ({ page }) => {
  await createCalendar(page, 'Munich');

  await searchRegion(page, 'Bayern');
  await page.getByRole('listbox').getByRole('option', { name: 'Germany – Bayern' }).click();
  await clickButton(page, 'Preview');
  await clickButton(page, 'Save dates');

  await expect(page.getByRole('status')).toContainText('Saved');
  await expect(page.getByText('Epiphany')).toBeVisible();
});
