import { test } from '@playwright/test';

import {
  clickButton,
  submitForm,
  clickLink,
  confirmDialog,
  openMailedLink,
  selectUser,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect } from './support/expect';

test('sign-in returns to the requested page', async ({ page }) => {
  await page.goto('/portal/audit-log');

  await submitSignIn(page, 'noah');

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});

test('a user signs out from the menu on a phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await signIn(page, 'omar');
  await page.goto('/portal/');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('You are signed out.')).toBeVisible();
});

test('an invited person sets a password and reaches their devices', async ({ page }) => {
  await signIn(page, 'aylin');
  await page.goto('/portal/people/new');
  await page.getByLabel('Full name').fill('Ada Lovelace');
  await page.getByLabel('Work email').fill('ada@harbor.example');
  await submitForm(page, 'Add person');
  await submitForm(page, 'Email invitation');
  await expect(page.getByText('Emailing a link to ada@harbor.example.')).toBeVisible();
  await page.context().clearCookies();

  await openMailedLink(page, 'ada@harbor.example');
  await page.getByLabel('New password').fill('analytical engine');
  await submitForm(page, 'Set password');

  await expect(page.getByRole('heading', { name: 'Your devices' })).toBeVisible();
});

test('the user picker sets a manager', async ({ page }) => {
  await signIn(page, 'aylin');
  await page.goto('/portal/people');
  await clickLink(page, 'Tom Okafor');

  await selectUser(page, 'Manager', 'José Álvarez');
  await submitForm(page, 'Save changes');
  await expect(page.getByText('Changes saved.')).toBeVisible();

  await clickLink(page, 'People');
  await expect(page.getByRole('row', { name: 'tom@harbor.example' })).toContainText('José Álvarez');
});

test('a deactivated person cannot sign in', async ({ page }) => {
  await signIn(page, 'aylin');
  await page.goto('/portal/people');
  await clickLink(page, 'Kenji Watanabe');
  await clickButton(page, 'Deactivate');
  await confirmDialog(page, 'Deactivate');
  await expect(page.getByText('Deactivated Kenji Watanabe.')).toBeVisible();

  await page.goto('/portal/sign-in');
  await submitSignIn(page, 'kenji');

  await expect(page.getByText('The email or password is incorrect.')).toBeVisible();
});

test('a page with every script loads without a console error', async ({ page }) => {
  await signIn(page);

  await page.goto('/portal/people/new');
  await selectUser(page, 'Manager', 'Maya Chen');

  const errors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
  expect(errors.map((message) => message.text())).toEqual([]);
});

test('clearing the user picker removes the manager', async ({ page }) => {
  await signIn(page, 'aylin');
  await page.goto('/portal/people');
  await clickLink(page, 'Claire Dubois');

  await page.getByRole('button', { name: 'Clear' }).click();
  await submitForm(page, 'Save changes');
  await expect(page.getByText('Changes saved.')).toBeVisible();

  await expect(page.getByText('Ingrid Solberg')).toHaveCount(0);
});
