import { selectDate } from '@/services/requests/requestDraft';

const SINGLE_DATE = { startDate: '2027-03-10', endDate: '2027-03-10' };

test('the first date is a range of one date', () => {
  expect(selectDate(null, '2027-03-10')).toEqual(SINGLE_DATE);
});

test('a later date ends the range', () => {
  const range = selectDate(SINGLE_DATE, '2027-03-12');

  expect(range).toEqual({ startDate: '2027-03-10', endDate: '2027-03-12' });
});

test('an earlier date starts a new range', () => {
  const range = selectDate(SINGLE_DATE, '2027-03-08');

  expect(range).toEqual({ startDate: '2027-03-08', endDate: '2027-03-08' });
});

test('a third date starts a new range', () => {
  const range = selectDate({ startDate: '2027-03-01', endDate: '2027-03-05' }, '2027-03-10');

  expect(range).toEqual(SINGLE_DATE);
});
