import type { Page } from '@playwright/test';

import {
  clickButton,
  submitForm,
  clickLink,
  openMailedLink,
  selectUser,
  signIn,
  submitSignIn,
} from './actions';
import { IMPORT_PAGE_STATES } from './importPageStates';
import { LEAVE_PAGE_STATES } from './leavePageStates';

interface PageState {
  path: string;
  /** The default is the administrator; null stays signed out. */
  username?: string | null;
  prepare?: (page: Page) => Promise<unknown>;
}

/** The pages that the accessibility test checks and the screenshots show. */
export const PAGE_STATES: Record<string, PageState> = {
  'sign-in': { path: 'sign-in', username: null },
  'sign-in-refused': {
    path: 'sign-in',
    username: null,
    prepare: (page) => submitSignIn(page, 'nobody'),
  },
  'reset-password': { path: 'reset-password', username: null },
  'set-password': {
    path: 'reset-password',
    username: null,
    prepare: async (page) => {
      const email = `new.colleague.${Date.now()}@harbor.example`;
      await page.request.post('/dev/users', { data: { email, displayName: 'Vera Lindqvist' } });
      await page.getByLabel('Work email').fill(email);
      await submitForm(page, 'Email me a link');
      await openMailedLink(page, email);
    },
  },
  'link-expired': { path: 'set-password/expired', username: null },
  'not-found': { path: 'missing', username: null },
  forbidden: { path: 'people', username: 'omar' },
  overview: { path: 'overview' },
  'overview-hr': { path: 'overview', username: 'aylin' },
  people: { path: 'people' },
  'people-empty': { path: 'people?query=nobody' },
  person: { path: 'people', prepare: (page) => clickLink(page, 'Lars Møller') },
  'person-restricted': {
    path: 'people',
    username: 'aylin',
    prepare: (page) => clickLink(page, 'Aylin Demir'),
  },
  'person-new-refused': { path: 'people/new', prepare: (page) => submitForm(page, 'Add person') },
  ...IMPORT_PAGE_STATES,
  ...LEAVE_PAGE_STATES,
  devices: { path: 'devices' },
  'devices-waiting': { path: 'devices?status=pending' },
  'devices-empty': { path: 'devices?query=nobody' },
  'devices-confirmation': { path: 'devices', prepare: (page) => clickButton(page, 'Revoke') },
  codes: {
    path: 'devices/codes',
    prepare: async (page) => {
      await page.getByLabel('People I choose').check();
      await selectUser(page, 'People', 'Maya Chen');
    },
  },
  'code-sheet': {
    path: 'devices/codes',
    prepare: async (page) => {
      await page.getByLabel('Show the codes here').check();
      await submitForm(page, 'Issue codes');
    },
  },
  channels: { path: 'channels' },
  channel: { path: 'channels', prepare: (page) => clickLink(page, 'general') },
  'channel-new': { path: 'channels/new' },
  'channel-members': {
    path: 'channels',
    prepare: async (page) => {
      await clickLink(page, 'general');
      await clickLink(page, 'Add members');
      await page.getByRole('combobox', { name: 'People' }).pressSequentially('ma');
      await page.getByRole('option', { name: 'Maya Chen' }).waitFor();
    },
  },
  'audit-log': { path: 'audit-log' },
  settings: { path: 'settings' },
  'own-devices': { path: 'security/devices', username: 'lars' },
  'own-devices-empty': { path: 'security/devices', username: 'daniel' },
  'own-code': {
    path: 'security/devices',
    username: 'daniel',
    prepare: (page) => submitForm(page, 'Generate code'),
  },
  password: { path: 'security/password', username: 'daniel' },
};

export async function openPageState(page: Page, { path, username, prepare }: PageState) {
  if (username !== null) await signIn(page, username);
  await page.goto(`/portal/${path}`);
  await prepare?.(page);
}
