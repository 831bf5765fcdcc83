import type { Page } from '@playwright/test';

import { clickButton, clickLink } from './actions';
import { createCalendar, previewPeople, previewYearlyEvents, searchRegion } from './importFiles';

function buildPeopleImportState(rows: string[]) {
  return { path: 'people/import', prepare: (page: Page) => previewPeople(page, rows) };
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
  'people-import-refused': buildPeopleImportState([]),
  'people-import-errors': buildPeopleImportState([
    'nadia.harbor.example;Nadia Petrova;Fleet;;03/04/2024',
    'ravi@harbor.example;;#N/A;mareck@harbor.example;;thirty',
    'maya@harbor.example;Maya Chen;;omar@harbor.example',
  ]),
  'people-import-preview': buildPeopleImportState([
    'nadia@harbor.example;Nadia Petrova;Fleet;ravi@harbor.example;03.04.2024;27,5;2',
    'ravi@harbor.example;Ravi Subramaniam-Castellanos;Fleet;marek@harbor.example;15.09.2019;30;0',
    'wei@harbor.example;Wei Zhang',
    'lena@harbor.example;Lena Fischer;Fleet;marek@harbor.example;;28',
    'omar@harbor.example;Omar Haddad',
  ]),
  'people-import-unchanged': buildPeopleImportState(['omar@harbor.example;Omar Haddad']),
  'people-import-complete': { path: 'people/import/next-steps' },
  calendar: buildCalendarState(),
  'calendar-empty': {
    path: 'calendars',
    prepare: (page: Page) => createCalendar(page, 'Rotterdam'),
  },
  calendars: { path: 'calendars' },
  'calendar-new-refused': {
    path: 'calendars/new',
    prepare: (page: Page) => clickButton(page, 'Create calendar'),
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
