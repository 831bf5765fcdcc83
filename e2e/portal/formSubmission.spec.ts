import { test } from '@playwright/test';

import { clickLink, signIn, submitForm, submitSignIn, waitForPageLoad } from './support/actions';
import { expect } from './support/expect';
import { previewUsers } from './support/importFiles';

test.beforeEach(({ page }) => signIn(page));

test('Back after an import returns to the upload page', async ({ page }) => {
  await page.goto('/portal/people/import');
  await previewUsers(page, ['edsger@harbor.example;Edsger Dijkstra']);
  await submitForm(page, 'Import 1 person');

  await page.goBack();

  await expect(page.getByLabel('Spreadsheet')).toBeVisible();
});

test('reloading an enrollment code returns to the profile', async ({ page }) => {
  await page.goto('/portal/people');
  await clickLink(page, 'Priya Nair');
  await submitForm(page, 'Issue code');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();
});

test('a second click during a submission is ignored', async ({ page }) => {
  await page.goto('/portal/settings');
  let submissionCount = 0;
  // A 204 response leaves the page as it is while a submission is in flight.
  await page.route('**/portal/settings', (route) => {
    submissionCount += 1;
    return route.fulfill({ status: 204 });
  });
  const button = page.getByRole('button', { name: 'Save changes' });
  await Promise.all([page.waitForResponse('**/portal/settings'), button.click()]);

  await button.click();
  await waitForPageLoad(page, () => page.getByRole('link', { name: 'Overview' }).click());

  expect(submissionCount).toBe(1);
});

test('a form submitted after the session ended reopens after sign-in', async ({ page }) => {
  await page.goto('/portal/settings');
  await page.context().clearCookies();
  await submitForm(page, 'Save changes');

  await submitSignIn(page, 'noah');

  await expect(page.getByLabel('Company name')).toBeVisible();
});
