import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import {
  submitForm,
  clickButton,
  clickLink,
  confirmDialog,
  openMailedLink,
  signIn,
} from './support/actions';
import { expect } from './support/expect';
import {
  createCalendar,
  previewUsers,
  previewYearlyEvents,
  searchRegion,
} from './support/importFiles';

test.beforeEach(({ page }) => signIn(page, 'aylin'));

test('HR imports a file after correcting its error', async ({ page }) => {
  const employeeRow = 'grace@harbor.example;Grace Hopper;IT;alan@harbor.example;01.03.2024;27,5';
  await page.goto('/portal/people');
  await clickLink(page, 'Import');
  await previewUsers(page, [employeeRow]);
  await expect(page.getByRole('row', { name: 'Row 2' })).toContainText('Nobody has the email');

  await previewUsers(page, [employeeRow, 'alan@harbor.example;Alan Turing']);
  await submitForm(page, 'Import 2 people');

  await expect(page.getByText('Added 2 people.')).toBeVisible();
});

test('HR invites the imported users', async ({ page }) => {
  await page.goto('/portal/people/import');
  await previewUsers(page, ['barbara@harbor.example;Barbara Liskov']);
  await submitForm(page, 'Import 1 person');

  await clickButton(page, /^Invite/);
  await confirmDialog(page, 'Invite');

  await openMailedLink(page, 'barbara@harbor.example');
  await expect(page.getByLabel('New password')).toBeVisible();
});

test('a file far over the limit is refused with the limit', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('people.csv');
  await writeFile(filePath, Buffer.alloc(20 * 1024 ** 2));
  await page.goto('/portal/people/import');

  await page.getByLabel('Spreadsheet').setInputFiles(filePath);
  await submitForm(page, 'Preview');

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
  await submitForm(page, 'Save dates');

  await expect(page.getByText('Saved 5 dates.')).toBeVisible();
  await expect(page.locator('.card-row')).toHaveText([/National Day.*Holiday/s, /Eve.*Half day/s]);
});

test('HR adds the public holidays of a region', async ({ page }) => {
  await createCalendar(page, 'Munich');

  await searchRegion(page, 'Bayern');
  await page.getByRole('listbox').getByRole('option', { name: 'Germany – Bayern' }).click();
  await submitForm(page, 'Preview');
  await submitForm(page, 'Save dates');

  await expect(page.getByRole('status')).toContainText('Saved');
  await expect(page.getByText('Epiphany')).toBeVisible();
});
