import { expect, it } from 'vitest';

import { getDayRange, getLocalDate, getWeekStart } from './localDate';

it('assigns an instant to the day of the given zone', () => {
  expect(getLocalDate(Date.parse('2027-01-10T21:00:00Z'), 'Pacific/Noumea')).toBe('2027-01-11');
});

it('gives a 23-hour range for the day that daylight saving starts', () => {
  expect(getDayRange('2027-03-28', 'Europe/Vienna')).toEqual({
    startsAt: Date.parse('2027-03-27T23:00:00Z'),
    endsAt: Date.parse('2027-03-28T22:00:00Z'),
  });
});

it.each([
  [1, '2027-01-04'],
  [0, '2027-01-10'],
])('starts the week of a Sunday with firstWeekday %i on %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
});
