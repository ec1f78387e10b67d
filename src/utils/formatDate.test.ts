import {formatRelativeDate} from './formatDate';

const now = new Date(2027, 2, 1, 0, 5);

it('formats the current calendar day as Today', () => {
  expect(formatRelativeDate(new Date(2027, 2, 1, 0, 1).toISOString(), now)).toBe('Today');
});

it('formats the previous calendar day as Yesterday across a month boundary', () => {
  expect(formatRelativeDate(new Date(2027, 1, 28, 23, 59).toISOString(), now)).toBe('Yesterday');
});

it('omits the current year', () => {
  expect(formatRelativeDate(new Date(2027, 0, 4).toISOString(), now)).not.toContain('2027');
});

it('includes an earlier year', () => {
  expect(formatRelativeDate(new Date(2026, 0, 4).toISOString(), now)).toContain('2026');
});
