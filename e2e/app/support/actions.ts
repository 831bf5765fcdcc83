import type { Locator, Page } from '@playwright/test';

import { getOrigin, PORTS } from '../../servers';

const CONTROL_ROLES = ['button', 'tab', 'switch', 'radio', 'checkbox'] as const;
const LONG_PRESS_DURATION_MS = 800;

/** The accessible name of a control to press, or any other action. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export function findControl(page: Page, name: string | RegExp): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function runSteps(page: Page, ...steps: Step[]): Promise<void> {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : findControl(page, step).click());
  }
}

export async function enrollAs(page: Page, displayName: string): Promise<void> {
  await runSteps(page, 'Add server', new RegExp(`^${displayName}`));
  await findControl(page, 'Home').waitFor();
}

export function fillField(label: string | RegExp, text: string): Step {
  return (page) =>
    page.getByLabel(label, { exact: true }).and(page.locator(':read-write:visible')).fill(text);
}

/** Unlike `fillField`, moves the cursor as a user's typing does. */
export function typeMessage(text: string): Step {
  return (page) => page.locator('textarea:visible').pressSequentially(text);
}

export function longPressText(text: string): Step {
  return (page) => findText(page, text).click({ delay: LONG_PRESS_DURATION_MS });
}

export function waitForText(text: string | RegExp): Step {
  return (page) => findText(page, text).waitFor();
}

export function scrollToText(text: string): Step {
  return (page) => findText(page, text).evaluate((element) => element.scrollIntoView());
}

export async function pickPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await runSteps(page, 'Photo library');
  await (await fileChooser).setFiles('assets/icon.png');
  await findControl(page, /^Remove icon/).waitFor();
}

export async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.getByText('Offline', { exact: true }).first().waitFor({ state: 'attached' });
}

export async function denyNotificationPermission(page: Page): Promise<void> {
  // The handle is invisible in an automated browser.
  await findControl(page, 'Open the simulated system').dispatchEvent('click');
  await runSteps(page, 'Notification permission', 'Back to the app');
}

export async function makeStorageUnreadable(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is locked');
    };
  });
}

/** Acts as the administrator on the newest phone of the demo user with `username`. */
export function decideDevice(username: string, action: 'approve' | 'reject' | 'revoke'): Step {
  const data = { email: `${username}@harbor.example`, action };
  const url = `${getOrigin(PORTS.live)}/dev/device-actions`;
  return (page) => page.request.post(url, { data, failOnStatusCode: true });
}
