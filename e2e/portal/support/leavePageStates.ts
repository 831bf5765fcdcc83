import type { Page } from '@playwright/test';

import { clickButton, clickLink, selectPerson } from './actions';

/** A page as the demo company's HR user, reached from `path` through the links in `linkNames`. */
function buildState(
  path: string,
  linkNames: string[] = [],
  finish?: (page: Page) => Promise<unknown>,
) {
  const prepare = async (page: Page) => {
    for (const linkName of linkNames) await clickLink(page, linkName);
    await finish?.(page);
  };
  return { path, username: 'aylin', prepare };
}

export const LEAVE_PAGE_STATES = {
  requests: buildState('requests'),
  'requests-empty': buildState('requests?end_date=2001-01-01'),
  'request-pending': buildState('requests?status=pending', ['Annual leave']),
  'request-approved': buildState('requests?status=approved', ['Out-of-town duty']),
  'request-redacted': { ...buildState('requests?status=cancelled', ['Leave']), username: 'noah' },
  'request-new-refused': buildState('requests/new', [], (page) =>
    clickButton(page, 'Record request'),
  ),
  'request-reassign': buildState('requests?status=pending', ['Annual leave', 'Reassign']),
  'request-cancel-refused': buildState(
    'requests?status=approved',
    ['Out-of-town duty', 'Cancel request'],
    (page) => clickButton(page, 'Cancel request'),
  ),
  balances: buildState('balances'),
  balance: buildState('balances', ['Omar Haddad']),
  'balance-own': buildState('balances', ['Aylin Demir']),
  'balance-refused': buildState('balances', ['Maya Chen'], (page) =>
    clickButton(page, 'Add adjustment'),
  ),
  'balance-allowance': buildState('balances', ['Omar Haddad', 'Change']),
  payroll: buildState('payroll'),
  'payroll-empty': buildState('payroll?year=2001'),
  'payroll-redacted': { path: 'payroll' },
  'request-types': buildState('request-types'),
  'request-types-empty': buildState('request-types?is_archived=true'),
  'request-type': buildState('request-types', ['Annual leave'], async (page) => {
    await page.getByLabel('Approver of step 3').selectOption('Named approver');
    await selectPerson(page, 'Person for step 3', 'Claire Dubois');
  }),
  'request-type-new-refused': buildState('request-types/new', [], async (page) => {
    await page.getByLabel('Approver of step 2').selectOption('Named approver');
    await clickButton(page, 'Add type');
  }),
};
