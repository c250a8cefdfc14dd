import { getMonthEnd, getMonthWeeks, getWeekStart, shiftMonth, shiftTime } from '@/utils/calendar';
import {
  formatDate,
  formatDateRange,
  formatMonthList,
  formatRelativeDate,
  formatWeekday,
} from '@/utils/dates';

const today = '2027-01-12';

test('a date has a year only outside the current one', () => {
  expect(formatDate('2027-01-08', today)).toBe('8 January');
  expect(formatDate('2026-12-04', today)).toBe('4 December 2026');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Thu, 14 Jan'],
])('%s is %p', (date, expected) => {
  expect(formatRelativeDate(date, today)).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-17', '11 to 17 Jan 2027'],
  ['2027-01-25', '2027-02-07', '25 Jan to 7 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 to 3 Jan 2027'],
])('the range from %s to %s is %p', (fromDate, toDate, expected) => {
  expect(formatDateRange(fromDate, toDate)).toBe(expected);
});

test.each([
  [['2026-12', '2027-01'], 'December and January'],
  [['2026-11', '2026-12', '2027-01'], 'Nov, Dec and Jan'],
  [['2026-10', '2026-11', '2026-12', '2027-01'], '4 months since October 2026'],
])('the months %j are %p', (months, expected) => {
  expect(formatMonthList(months, today)).toBe(expected);
});

test('weekdays run from Monday to Sunday', () => {
  expect([1, 7].map(formatWeekday)).toEqual(['Monday', 'Sunday']);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('months shift across a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('February ends on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test('times wrap at midnight in both directions', () => {
  expect([shiftTime('23:30', 90), shiftTime('00:10', -30)]).toEqual(['01:00', '23:40']);
});

test.each([
  ['2027-02', 4],
  ['2027-05', 6],
])('%s overlaps %p weeks', (month, expected) => {
  expect(getMonthWeeks(month)).toHaveLength(expected);
});
