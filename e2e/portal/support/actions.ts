import type { Cookie, Page } from '@playwright/test';

const DEMO_PASSWORD = 'harbor-demo-password';

// Saves an Argon2 verification and two page loads in each test.
const cookiesByUsername = new Map<string, Cookie[]>();

export async function submitSignIn(page: Page, username: string) {
  await page.getByLabel('Work email').fill(`${username}@harbor.example`);
  await page.getByLabel('Password').fill(DEMO_PASSWORD);
  await submitForm(page, 'Sign in');
}

/** Starts a session for a user of the demo company, by default its administrator. */
export async function signIn(page: Page, username = 'noah') {
  const cookies = cookiesByUsername.get(username);
  if (cookies) return page.context().addCookies(cookies);

  await page.goto('/portal/sign-in');
  await submitSignIn(page, username);
  cookiesByUsername.set(username, await page.context().cookies());
}

/** Waits for the next page and its scripts, which a click alone does not. */
export async function waitForPageLoad(page: Page, triggerNavigation: () => Promise<void>) {
  await Promise.all([page.waitForEvent('load'), triggerNavigation()]);
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('main').getByRole('button', { name, exact: true }).first().click();
}

export async function submitForm(page: Page, buttonName: string) {
  await waitForPageLoad(page, () => clickButton(page, buttonName));
}

export async function clickLink(page: Page, name: string) {
  const link = page.getByRole('main').getByRole('link', { name, exact: true }).first();
  await waitForPageLoad(page, () => link.click());
}

export async function confirmDialog(page: Page, buttonName: string) {
  const button = page.getByRole('dialog').getByRole('button', { name: buttonName });
  await waitForPageLoad(page, () => button.click());
}

export async function selectUser(page: Page, label: string, displayName: string) {
  await page.getByRole('combobox', { name: label }).pressSequentially(displayName.slice(0, 4));
  await page.getByRole('option', { name: displayName }).click();
}

export async function openMailedLink(page: Page, email: string) {
  const { body } = await (await page.request.get(`/dev/mail/${email}`)).json();
  await page.goto(body.match(/http\S+/)[0]);
}
