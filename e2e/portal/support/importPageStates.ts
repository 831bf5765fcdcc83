import type { Page } from '@playwright/test';

import { submitForm, clickLink } from './actions';
import { createCalendar, previewUsers, previewYearlyEvents, searchRegion } from './importFiles';

function buildUserImportState(rows: string[]) {
  return { path: 'people/import', prepare: (page: Page) => previewUsers(page, rows) };
}

function buildCalendarState(prepare?: (page: Page) => Promise<void>) {
  return {
    path: 'calendars',
    prepare: async (page: Page) => {
      await clickLink(page, 'Default');
      await prepare?.(page);
    },
  };
}

export const IMPORT_PAGE_STATES = {
  'people-import': { path: 'people/import' },
  'people-import-refused': buildUserImportState([]),
  'people-import-errors': buildUserImportState([
    'nadia.harbor.example;Nadia Petrova;Fleet;;03/04/2024',
    'ravi@harbor.example;;#N/A;mareck@harbor.example;;thirty',
    'maya@harbor.example;Maya Chen;;omar@harbor.example',
  ]),
  'people-import-preview': buildUserImportState([
    'nadia@harbor.example;Nadia Petrova;Fleet;ravi@harbor.example;03.04.2024;27,5;2',
    'ravi@harbor.example;Ravi Subramaniam-Castellanos;Fleet;marek@harbor.example;15.09.2019;30;0',
    'wei@harbor.example;张伟',
    'khalid@harbor.example;عبد الرحمن بن محمد',
    'maximiliane.wolfeschlegelsteinhausenbergerdorff@harbor.example;Maximiliane Wolfeschlegelsteinhausenbergerdorff',
    'lena@harbor.example;Lena Fischer;Fleet;marek@harbor.example;;28',
    'omar@harbor.example;Omar Haddad',
  ]),
  'people-import-unchanged': buildUserImportState(['omar@harbor.example;Omar Haddad']),
  'people-import-complete': { path: 'people/import/next-steps' },
  calendar: buildCalendarState(),
  'calendar-empty': {
    path: 'calendars',
    prepare: (page: Page) => createCalendar(page, 'Rotterdam'),
  },
  calendars: { path: 'calendars' },
  'calendar-new-refused': {
    path: 'calendars/new',
    prepare: (page: Page) => submitForm(page, 'Create calendar'),
  },
  'calendar-date': buildCalendarState((page) => clickLink(page, 'Add date')),
  'calendar-region': buildCalendarState((page) => searchRegion(page, 'United Kingdom')),
  'calendar-file-refused': buildCalendarState((page) => previewYearlyEvents(page, {})),
  'calendar-preview': buildCalendarState((page) =>
    previewYearlyEvents(page, {
      '0101': 'New Year’s Day',
      '0814': 'Anniversary of the harbor’s opening',
      '1224': 'Christmas Eve',
    }),
  ),
};
