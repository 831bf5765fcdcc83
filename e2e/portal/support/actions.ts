import { expect, type Page } from '@playwright/test';

const DEMO_PASSWORD = 'harbor-demo-password';

export async function submitSignIn(page: Page, username: string, password = DEMO_PASSWORD) {
  await page.getByLabel('Work email').fill(`${username}@harbor.example`);
  await page.getByLabel('Password').fill(password);
  await clickButton(page, 'Sign in');
}

/** Signs in as a user of the demo company, by default its administrator. */
export async function signIn(page: Page, username = 'noah') {
  await page.goto('/portal/sign-in');
  await submitSignIn(page, username);
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function clickButton(page: Page, name: string) {
  await page.waitForLoadState();
  await page.getByRole('main').getByRole('button', { name, exact: true }).first().click();
}

export async function clickLink(page: Page, name: string) {
  await page.getByRole('main').getByRole('link', { name, exact: true }).first().click();
  await page.waitForLoadState();
}

export async function confirmDialog(page: Page, buttonName: string) {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
}

export async function selectPerson(page: Page, label: string, displayName: string) {
  await page.getByRole('combobox', { name: label }).pressSequentially(displayName.slice(0, 4));
  await page.getByRole('option', { name: displayName }).click();
}

export async function openMailedLink(page: Page, email: string) {
  const { body } = await (await page.request.get(`/dev/mail/${email}`)).json();
  await page.goto(body.match(/http\S+/)[0]);
}
