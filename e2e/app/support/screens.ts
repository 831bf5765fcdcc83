import {
  decideDevice,
  denyNotificationPermission,
  disconnectNetwork,
  fillField,
  longPressText,
  makeStorageUnreadable,
  pickPhoto,
  scrollToText,
  type Step,
  typeMessage,
  waitForText,
} from './actions';
import { waitUntilLoaded } from './capture';
import { interceptCalls, respondWithEmptyList, respondWithError } from './responses';

export interface Screen {
  /** The default is Maya Chen, a manager; null is a fresh install. */
  user?: string | null;
  /** Runs before the app starts. */
  setup?: Step[];
  steps: Step[];
  /** The paths that the screen loads. Adds its loading, error, offline and stress states. */
  paths?: RegExp;
  /** Adds the state in which `paths` return no items. */
  hasEmptyState?: boolean;
  /** Adds the stress state to a screen with no `paths`. */
  hasStressState?: boolean;
}

const CHANNEL = [/^Messages/, /^operations/];
const DETAILS = [...CHANNEL, 'Conversation details'];
const MESSAGE_MENU = [/^Messages/, /^team-leads/, longPressText('Will do')];
const ANNUAL_LEAVE = ['New request', /^Leave/, /^Annual leave/];
const DATES = ['Next month', /day 9 /, /day 12 /];
const OWN_REQUEST = ['Requests', /Pending/];
const LEDGER_REQUEST = ['Requests', 'Balance', /^Taken/];
// A request that is in a loaded list opens with no loading or error state.
const EMPTY_REQUEST_LIST = [interceptCalls(/^\/requests$/, respondWithEmptyList)];
const UNAPPROVED_PHONE = ['Add server', 'Approve automatically'];
const WAIT_FOR_APPROVAL = waitForText('Waiting for company approval');

/** Every screen, sheet and dialog, with the steps that lead to it from Home. */
// prettier-ignore
export const SCREENS: Record<string, Screen> = {
  'welcome': { user: null, steps: [waitForText('No servers yet')], hasStressState: true },
  'enroll-scanner': { user: null, steps: ['Add server', 'Show the camera frame'], hasStressState: true },
  'enroll-form': { user: null, steps: ['Add server', 'Type code', 'Submit'], hasStressState: true },
  'enroll-waiting': { user: null, steps: [...UNAPPROVED_PHONE, /^Omar/, WAIT_FOR_APPROVAL], hasStressState: true },
  'enroll-rejected': { user: null, steps: [...UNAPPROVED_PHONE, /^Priya/, WAIT_FOR_APPROVAL, decideDevice('priya', 'reject'), waitForText('not approved')] },

  'home': { steps: [], paths: /^\/(balance|approvals|requests|absences)$/, hasEmptyState: true },
  'home-employee': { user: 'Omar Haddad', steps: [] },
  'unknown-device': { steps: [waitUntilLoaded, interceptCalls(/./, respondWithError(401, 'device_unknown')), 'New request', waitForText('Tap to enroll again')] },
  'team-calendar': { steps: ['Requests', 'Team calendar'], paths: /^\/(calendar|absences)$/, hasEmptyState: true },
  'profile-sheet': { steps: [/^Profile of/], paths: /^\/users\// },

  'conversations': { steps: [/^Messages/], paths: /^\/conversations$/, hasEmptyState: true },
  'conversations-search': { steps: [/^Messages/, fillField('Search', 'le')] },
  'new-message': { steps: [/^Messages/, 'New message'], paths: /^\/users$/, hasEmptyState: true },
  'channels': { steps: [/^Messages/, 'Browse channels'], paths: /^\/channels$/, hasEmptyState: true },
  'new-channel': { steps: [/^Messages/, 'Browse channels', 'New channel', 'Create channel'], hasStressState: true },
  'search-start': { steps: [...CHANNEL, 'Search in conversation'] },
  'search': { steps: [/^Messages/, fillField('Search', 'dock'), /^Search messages/], paths: /search$/, hasEmptyState: true },
  'details': { steps: DETAILS, paths: /\/members$/ },
  'members': { steps: [...DETAILS, 'See all: Members'], paths: /\/members$/ },
  'add-members': { steps: [...DETAILS, 'Add members'], paths: /non-members$/, hasEmptyState: true },
  'leave-dialog': { steps: [...DETAILS, 'Leave channel'], hasStressState: true },

  'channel': { steps: CHANNEL, paths: /\/messages$/, hasEmptyState: true },
  'channel-read-only': { steps: [/^Messages/, /^announcements/] },
  'channel-unavailable': { steps: [waitUntilLoaded, interceptCalls(/^\/conversations\//, respondWithError(404, 'not_found')), ...CHANNEL, waitForText('Not available')] },
  'direct-message': { steps: [/^Messages/, /^Priya/], hasStressState: true },
  'thread': { steps: [...CHANNEL, /replies.*Last/], paths: /\/replies$/ },
  'photo': { steps: [...CHANNEL, /^Photo Dock/], paths: /^\/attachments\/[^/]+$/ },
  'mentions': { steps: [...CHANNEL, typeMessage('Thanks @'), waitForText('Mechanic')] },
  'attach-sheet': { steps: [...CHANNEL, 'Attach'] },
  'message-sending': { steps: [...CHANNEL, 'Attach', pickPhoto, disconnectNetwork, 'Send'] },
  'message-failed': { steps: [...CHANNEL, waitForText('Dock 4 is open'), waitUntilLoaded, interceptCalls(/\/messages$/, respondWithError(403, 'forbidden')), typeMessage('On my way'), 'Send', waitForText('Not sent')] },
  'unsent-sheet': { steps: [...CHANNEL, typeMessage('On my way'), disconnectNetwork, 'Send', longPressText('On my way')] },
  'message-menu': { steps: MESSAGE_MENU },
  'message-editor': { steps: [...MESSAGE_MENU, 'Edit'] },
  'delete-dialog': { steps: [...MESSAGE_MENU, 'Delete'] },
  'emoji-sheet': { steps: [...CHANNEL, 'Add reaction'], hasStressState: true },
  'emoji-sheet-empty': { steps: [...CHANNEL, 'Add reaction', fillField('Search emoji', 'forklift')] },
  'reactions-sheet': { steps: [...CHANNEL, longPressText('👍')], hasStressState: true },

  'requests': { steps: ['Requests'], paths: /^\/requests$/, hasEmptyState: true },
  'request': { steps: OWN_REQUEST, hasStressState: true },
  'request-unlisted': { setup: EMPTY_REQUEST_LIST, steps: LEDGER_REQUEST, paths: /^\/requests\/[^/]+$/ },
  'request-unavailable': { steps: [interceptCalls(/^\/requests\//, respondWithError(404, 'not_found')), ...OWN_REQUEST, waitForText(/available/)] },
  'cancel-dialog': { steps: [...OWN_REQUEST, 'Cancel request'] },
  'balance': { steps: ['Requests', 'Balance'], paths: /^\/(balance|annual-ledger)$/, hasEmptyState: true },
  'request-category': { steps: ['New request'], paths: /^\/request-form$/ },
  'request-type': { steps: ['New request', /^Leave/], hasStressState: true },
  'request-form': { steps: [...ANNUAL_LEAVE, ...DATES], hasStressState: true },
  'request-form-details': { steps: [...ANNUAL_LEAVE, ...DATES, 'Half day', 'Add attachment', pickPhoto, scrollToText('Who approves')], hasStressState: true },
  'request-form-warning': { steps: [...ANNUAL_LEAVE, 'Next month', /day 1 /, 'Next month', /day 28 /], hasStressState: true },
  'request-form-invalid': { steps: ['New request', /^Duty/, /^Out-of-town/, 'Submit request'] },
  'discard-dialog': { steps: [...ANNUAL_LEAVE, fillField('Reason', 'Easter'), 'Back', 'Back', 'Close'], hasStressState: true },
  'approvals': { steps: ['See all: Waiting for you'], paths: /^\/approvals$/, hasEmptyState: true },
  'approvals-decided': { steps: ['See all: Waiting for you', 'Approved'], hasStressState: true },
  'approvals-delegated': { user: 'Jonas Berg', steps: ['See all: Waiting for you'] },
  'approval': { steps: [/^Omar/], hasStressState: true },
  'approval-toast': { steps: [waitUntilLoaded, disconnectNetwork, /^Approve /, waitForText("Can't reach")] },
  'reject-dialog': { steps: [/^Reject /], hasStressState: true },

  'settings': { steps: ['Settings'], paths: /^\/me(\/leave-settings)?$/ },
  'settings-on-leave': { user: 'Priya Nair', steps: ['Settings', waitForText('Delegate'), scrollToText('Sign out')], hasStressState: true },
  'delegate': { steps: ['Settings', /^Delegate/], paths: /^\/users$/ },
  'appearance-sheet': { steps: ['Settings', /^Appearance/] },
  'device-key-sheet': { steps: ['Settings', /^Device key/], hasStressState: true },
  'notification-dialog': { steps: [denyNotificationPermission, 'Settings', /^Notifications/, waitForText('Allow notifications')], hasStressState: true },
  'sign-out-dialog': { steps: ['Settings', /^Sign out/] },
  'lock': { steps: ['Settings', 'App lock', 'Simulate a match', (page) => page.getByRole('switch', { name: 'App lock', checked: true }).waitFor(), (page) => page.reload(), 'Cancel'] },
  'revocation-dialog': { user: 'Aylin Demir', steps: [waitUntilLoaded, decideDevice('aylin', 'revoke'), waitForText('Device removed')] },
  'crash': { user: null, setup: [makeStorageUnreadable], steps: [waitForText('Something went wrong')], hasStressState: true },
};
