import { formatCount, formatList, getInitials, matchesSearch } from '@/utils/text';

test.each([
  ['Adam Novak', 'AN'],
  ['  maria del  carmen ', 'MC'],
  ['Çağla', 'Ç'],
  ['𠮷田 Kim', '𠮷K'],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});

test('a list joins its last item with "and"', () => {
  expect(formatList(['Adam', 'Mia', 'Ivan'])).toBe('Adam, Mia and Ivan');
});

test('search ignores case, accents and word order', () => {
  expect(matchesSearch('Çağla Əliyeva', 'eliyeva CAGLA')).toBe(true);
});

test('search needs every word', () => {
  expect(matchesSearch('Çağla Əliyeva', 'cagla novak')).toBe(false);
});
