import { screen } from '@testing-library/react-native';

import { readData } from '@/services/api/readData';
import { addDays } from '@/services/calendars/localDates';
import { previewDraft } from '@/services/requests/draftPreview';

import { buildDocumentAsset } from '../support/fixtures/attachments';
import {
  changeCalendarMonth,
  buildDraft,
  findWorkWeek,
  launchAppAs,
  loadFormType,
  submitRequest,
} from '../support/realRequests';
import { createUser, enrollUser, TEST_HOST, type TestUser } from '../support/realServer';
import { openRequestForm, pressDates } from '../support/requestScreens';
import { OFFLINE_MESSAGE } from '../support/requestStubs';
import { pressButton } from '../support/TestPhone';

async function enterFourDaysOfAnnualLeave(user: TestUser) {
  const { api, phone } = await launchAppAs(user);
  const { monday, monthOffset } = await findWorkWeek(api);
  await openRequestForm('Leave', 'Annual leave');
  await changeCalendarMonth(monthOffset);
  await pressDates(monday, addDays(monday, 3));
  return { api, phone };
}

async function approveFromHome(approver: TestUser, requesterName: string) {
  screen.unmount();
  await launchAppAs(approver);
  await pressButton(`Approve ${requesterName}'s annual leave`);
  await screen.findByText("Approved Grace's annual leave");
}

test('check 7: choosing Duty lists only duty types', async () => {
  await launchAppAs(await createUser());
  await pressButton('New request');

  await pressButton('Duty');

  for (const label of ['Out-of-town duty', 'In-town duty', 'Remote work', 'Field work']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/leave/i)).toBeNull();
});

test('check 8: four days against a balance of three show a warning before the submit', async () => {
  await enterFourDaysOfAnnualLeave(await createUser({ annualDays: 3 }));

  expect(screen.getByText(/^This exceeds your \d{4} balance by 1 day\.$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Submit request')).toBeEnabled();
});

test('the server refuses a request above the balance and stores nothing', async () => {
  const { api } = await enterFourDaysOfAnnualLeave(await createUser({ annualDays: 3 }));

  await pressButton('Submit request');

  await screen.findByText("You don't have enough days left for these dates.");
  expect((await readData(api.GET('/requests'))).items).toEqual([]);
});

test('annual leave that the manager and HR approve from Home is taken from the balance', async () => {
  // All HR users share one queue, which other tests fill beyond Home's five rows on the live server.
  const host = TEST_HOST;
  const displayName = `Grace ${crypto.randomUUID()}`;
  const manager = await createUser({ host });
  const hrUser = await createUser({ host, role: 'hr' });
  const employee = await createUser({ host, displayName, managerId: manager.id });
  const { phone } = await enterFourDaysOfAnnualLeave(employee);
  await pressButton('Submit request');
  await screen.findByText('Waiting for Ada Lovelace');

  await approveFromHome(manager, displayName);
  await approveFromHome(hrUser, displayName);
  await phone.restartApp();

  expect(await screen.findByText('0 pending · 4 used')).toBeOnTheScreen();
  expect(screen.getByText('16 of 20 days left')).toBeOnTheScreen();
  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('a retry after a lost response stores one request, with its attachment', async () => {
  const { api, phone } = await enterFourDaysOfAnnualLeave(await createUser());
  phone.mediaPicker.assets = [buildDocumentAsset('Booking.pdf')];
  await pressButton('Add attachment');
  await pressButton('Choose a file');
  await screen.findByText('Booking.pdf');
  const fetchSpy = jest.spyOn(phone.network, 'fetch').mockImplementation(async (url, init) => {
    const response = await fetch(url, init);
    if (init.method === 'POST' && url.endsWith('/requests')) throw new TypeError('Response lost');
    return response;
  });
  await pressButton('Submit request');
  await screen.findByText(OFFLINE_MESSAGE);
  fetchSpy.mockRestore();

  await pressButton('Submit request');

  await screen.findByText('You sent the request');
  expect(screen.getByText('Request sent')).toBeOnTheScreen();
  expect(screen.getByText('Booking.pdf')).toBeOnTheScreen();
  expect((await readData(api.GET('/requests'))).items).toHaveLength(1);
});

test.each([
  ['spring holidays and a daylight-saving change', '03-15', '05-31', null],
  ['a last morning', '06-07', '06-16', 'morning'],
  ['a first afternoon', '10-20', '11-03', 'afternoon'],
  ['the half days of December', '12-24', '12-31', 'afternoon'],
  ['a whole year', '01-01', '12-31', null],
] as const)('the app and the server count %s alike', async (_name, start, end, halfDayPart) => {
  const api = await enrollUser(await createUser());
  const { context, type } = await loadFormType(api, 'sick');
  const nextYear = context.latestDate.slice(0, 4);
  const draft = { ...buildDraft(`${nextYear}-${start}`, `${nextYear}-${end}`), halfDayPart };

  const request = await submitRequest(api, 'sick', draft);

  expect(previewDraft(draft, type, context)?.days).toBe(request.days);
});

test('the app and the server agree on both balances of a request across New Year', async () => {
  const api = await enrollUser(await createUser());
  const { context, type } = await loadFormType(api, 'annual');
  const newYear = `${context.latestDate.slice(0, 4)}-01-01`;
  const draft = buildDraft(addDays(newYear, -10), addDays(newYear, 10));

  const request = await submitRequest(api, 'annual', draft);

  expect(request.balancesAfter).toHaveLength(2);
  expect(previewDraft(draft, type, context)).toMatchObject({ balances: request.balancesAfter });
});
