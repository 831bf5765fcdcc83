import { type Page, test } from '@playwright/test';

import { submitForm, confirmDialog, signIn, waitForPageLoad } from './support/actions';
import { expect } from './support/expect';
import { TestDevice } from './support/TestDevice';

/** Enrolls a phone with an employee's own code, then opens the administrator's device list. */
async function enrollDevice(page: Page, deviceName: string) {
  await signIn(page, 'omar');
  await page.goto('/portal/security/devices');
  await submitForm(page, 'Generate code');
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  const device = new TestDevice(page.request);
  const verificationCode = await device.enroll(code, deviceName);

  await signIn(page);
  await page.goto('/portal/devices');
  return { device, verificationCode, row: page.getByRole('row', { name: deviceName }) };
}

test('a new phone is listed with its verification code and key level', async ({ page }) => {
  const { verificationCode, row } = await enrollDevice(page, 'Fairphone 4');

  await expect(row).toContainText(`${verificationCode.slice(0, 3)} ${verificationCode.slice(3)}`);
  await expect(row).toContainText('Software only');
});

test('approval activates the phone', async ({ page }) => {
  const { device, row } = await enrollDevice(page, 'Fairphone 5');

  await row.getByRole('button', { name: 'Approve' }).click();

  await expect(row).toContainText('Active');
  expect(await device.getEnrollmentStatus()).toEqual({ status: 'active' });
});

test('dismissing the confirmation leaves the phone pending', async ({ page }) => {
  const { device, row } = await enrollDevice(page, 'Fairphone 6');

  await row.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await device.getEnrollmentStatus()).toEqual({ status: 'pending' });
});

test('a revocation is shown as delivered once the phone connects', async ({ page }) => {
  const { device, row } = await enrollDevice(page, 'Moto G85');
  await waitForPageLoad(page, () => row.getByRole('button', { name: 'Approve' }).click());

  await row.getByRole('button', { name: 'Revoke' }).click();
  await confirmDialog(page, 'Revoke');
  await expect(row).toContainText('Phone not told yet');

  expect(await device.getEnrollmentStatus()).toMatchObject({ code: 'device_revoked' });
  await page.reload();
  await expect(row).toContainText('Phone told');
});
