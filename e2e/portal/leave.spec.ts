import { readFile } from 'node:fs/promises';

import { type Page, test } from '@playwright/test';

import {
  clickButton,
  submitForm,
  clickLink,
  confirmDialog,
  selectUser,
  signIn,
} from './support/actions';
import { expect } from './support/expect';

test.beforeEach(({ page }) => signIn(page, 'aylin'));

async function downloadLink(page: Page, linkName: RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  return downloadEvent;
}

test('HR downloads the payroll export of a year', async ({ page }) => {
  await page.goto('/portal/payroll');

  const download = await downloadLink(page, /^Export \d{4}$/);

  expect(download.suggestedFilename()).toMatch(/^payroll-\d{4}\.xlsx$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/worksheets/sheet2.xml');
});

async function recordRemoteWork(page: Page, displayName: string) {
  await page.goto('/portal/requests/new');
  await selectUser(page, 'Person', displayName);
  await page.getByLabel('Type').selectOption('Remote work');
  await page.getByLabel('First day').fill(`${new Date().getFullYear()}-12-15`);
  await submitForm(page, 'Record request');
}

test('HR records a request for an employee', async ({ page }) => {
  await recordRemoteWork(page, 'Priya Nair');

  await expect(page.getByText('Aylin Demir recorded and approved it')).toBeVisible();
});

test('HR cancels an approved request with a reason', async ({ page }) => {
  await recordRemoteWork(page, 'Daniel Mensah');

  await clickLink(page, 'Cancel request');
  await page.getByLabel('Reason').fill('Entered for the wrong week');
  await submitForm(page, 'Cancel request');

  await expect(page.getByText('Aylin Demir cancelled it')).toBeVisible();
  await expect(page.getByText('Entered for the wrong week')).toBeVisible();
});

test('HR reassigns a pending step', async ({ page }) => {
  await page.goto('/portal/requests?status=pending');
  await clickLink(page, 'Annual leave');
  await clickLink(page, 'Reassign');

  await selectUser(page, 'New approver', 'Claire Dubois');
  await submitForm(page, 'Reassign');

  await expect(page.getByText('Waiting for Claire Dubois')).toBeVisible();
});

test('HR adjusts a balance from a person’s page', async ({ page }) => {
  await page.goto('/portal/people?query=priya');
  await clickLink(page, 'Priya Nair');
  await clickLink(page, 'Annual leave');

  await page.getByLabel('Days').fill('1.5');
  await page.getByLabel('Reason').fill('Worked at the stocktaking');
  await submitForm(page, 'Add adjustment');

  await expect(page.locator('.card-row', { hasText: 'stocktaking' })).toContainText('+1.5');
});

test('HR adds a type with a route and a balance', async ({ page }) => {
  await page.goto('/portal/request-types/new');
  await page.getByLabel('Name', { exact: true }).fill('Study leave');
  await page.getByLabel('Code').fill('study');
  await page.getByLabel('Approver of step 2').selectOption('Named approver');
  await selectUser(page, 'Person for step 2', 'Claire Dubois');
  await clickButton(page, 'Remove step 1');
  await page.getByLabel('Limit the days with a balance').check();
  await page.getByLabel('Days a year').fill('3');

  await submitForm(page, 'Add type');

  const cells = page.getByRole('row', { name: 'Study leave' }).getByRole('cell');
  await expect(cells).toHaveText([/Study leave/, 'Claire Dubois', /3 days a year/]);
});

test('HR archives a type and restores it', async ({ page }) => {
  await page.goto('/portal/request-types');
  await clickLink(page, 'Field work');
  await clickButton(page, 'Archive');
  await confirmDialog(page, 'Archive');
  await expect(page.getByText('Archived: nobody can request it.')).toBeVisible();

  await submitForm(page, 'Restore');

  await expect(page.getByText('Restored Field work.')).toBeVisible();
});
