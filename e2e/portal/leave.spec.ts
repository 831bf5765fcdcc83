import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { clickButton, clickLink, confirmDialog, selectPerson, signIn } from './support/actions';

test.beforeEach(({ page }) => signIn(page, 'aylin'));

async function downloadLink(page: Page, linkName: RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  return downloadEvent;
}

test('HR downloads the payroll export of a year', async ({ page }) => {
  await page.getByRole('link', { name: 'Payroll' }).click();

  const download = await downloadLink(page, /^Export \d{4}$/);

  expect(download.suggestedFilename()).toMatch(/^payroll-\d{4}\.xlsx$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/worksheets/sheet2.xml');
});

test('HR records a request and cancels it with a reason', async ({ page }) => {
  const year = new Date().getFullYear();
  await page.goto('/portal/requests/new');
  await selectPerson(page, 'Person', 'Daniel Mensah');
  await page.getByLabel('Type').selectOption('Remote work');
  await page.getByLabel('First day').fill(`${year}-12-15`);
  await clickButton(page, 'Record request');
  await expect(page.getByText('Aylin Demir recorded and approved it')).toBeVisible();

  await clickLink(page, 'Cancel request');
  await page.getByLabel('Reason').fill('Entered for the wrong week');
  await clickButton(page, 'Cancel request');

  await expect(page.getByText('Aylin Demir cancelled it')).toBeVisible();
  await expect(page.getByText('Entered for the wrong week')).toBeVisible();
});

test('HR gives a waiting step to someone else', async ({ page }) => {
  await page.goto('/portal/requests?status=pending');
  await clickLink(page, 'Annual leave');
  await clickLink(page, 'Reassign');

  await selectPerson(page, 'New approver', 'Ingrid Solberg');
  await clickButton(page, 'Reassign');

  await expect(page.getByText('Waiting for Ingrid Solberg')).toBeVisible();
});

test('HR adjusts a balance from a person’s page', async ({ page }) => {
  await page.goto('/portal/people?query=priya');
  await clickLink(page, 'Priya Nair');
  await clickLink(page, 'Annual leave');

  await page.getByLabel('Days').fill('1.5');
  await page.getByLabel('Reason').fill('Worked at the stocktaking');
  await clickButton(page, 'Add adjustment');

  await expect(page.locator('.card-row', { hasText: 'stocktaking' })).toContainText('+1.5');
});

test('HR adds a type with a route and a balance', async ({ page }) => {
  await page.goto('/portal/request-types/new');
  await page.getByLabel('Name', { exact: true }).fill('Study leave');
  await page.getByLabel('Code').fill('study');
  await page.getByLabel('Approver of step 2').selectOption('Named approver');
  await selectPerson(page, 'Person for step 2', 'Claire Dubois');
  await clickButton(page, 'Remove step 1');
  await page.getByLabel('Limit the days with a balance').check();
  await page.getByLabel('Days a year').fill('3');

  await clickButton(page, 'Add type');

  const cells = page.getByRole('row', { name: 'Study leave' }).getByRole('cell');
  await expect(cells).toHaveText([/Study leave/, 'Claire Dubois', /3 days a year/]);
});

test('HR archives a type and restores it', async ({ page }) => {
  await page.goto('/portal/request-types');
  await clickLink(page, 'Field work');
  await clickButton(page, 'Archive');
  await confirmDialog(page, 'Archive');
  await expect(page.getByText('Archived: nobody can request it.')).toBeVisible();

  await clickButton(page, 'Restore');

  await expect(page.getByText('Restored Field work.')).toBeVisible();
});
