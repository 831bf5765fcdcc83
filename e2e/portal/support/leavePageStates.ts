import type { Page } from '@playwright/test';

import { submitForm, clickLink, selectUser } from './actions';

/** A page as the demo company's HR user, reached from `path` through the links in `linkNames`. */
function buildHrPageState(
  path: string,
  linkNames: string[] = [],
  finalAction?: (page: Page) => Promise<unknown>,
) {
  const prepare = async (page: Page) => {
    for (const linkName of linkNames) await clickLink(page, linkName);
    await finalAction?.(page);
  };
  return { path, username: 'aylin', prepare };
}

export const LEAVE_PAGE_STATES = {
  requests: buildHrPageState('requests'),
  'requests-empty': buildHrPageState('requests?end_date=2001-01-01'),
  'request-pending': buildHrPageState('requests?status=pending', ['Annual leave']),
  'request-approved': buildHrPageState('requests?status=approved', ['Out-of-town duty']),
  'request-redacted': {
    ...buildHrPageState('requests?status=cancelled', ['Leave']),
    username: 'noah',
  },
  'request-new-refused': buildHrPageState('requests/new', [], (page) =>
    submitForm(page, 'Record request'),
  ),
  'request-reassign': buildHrPageState('requests?status=pending', ['Annual leave', 'Reassign']),
  'request-cancel-refused': buildHrPageState(
    'requests?status=approved',
    ['Out-of-town duty', 'Cancel request'],
    (page) => submitForm(page, 'Cancel request'),
  ),
  balances: buildHrPageState('balances'),
  balance: buildHrPageState('balances', ['Omar Haddad']),
  'balance-own': buildHrPageState('balances', ['Aylin Demir']),
  'balance-refused': buildHrPageState('balances', ['Maya Chen'], (page) =>
    submitForm(page, 'Add adjustment'),
  ),
  'balance-allowance': buildHrPageState('balances', ['Omar Haddad', 'Change']),
  payroll: buildHrPageState('payroll'),
  'payroll-empty': buildHrPageState('payroll?year=2001'),
  'payroll-redacted': { path: 'payroll' },
  'request-types': buildHrPageState('request-types'),
  'request-types-empty': buildHrPageState('request-types?is_archived=true'),
  'request-type': buildHrPageState('request-types', ['Annual leave'], async (page) => {
    await page.getByLabel('Approver of step 3').selectOption('Named approver');
    await selectUser(page, 'Person for step 3', 'Claire Dubois');
  }),
  'request-type-new-refused': buildHrPageState('request-types/new', [], async (page) => {
    await page.getByLabel('Approver of step 2').selectOption('Named approver');
    await submitForm(page, 'Add type');
  }),
};
