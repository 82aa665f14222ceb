import { expect, it } from 'vitest';

import { getSemester } from './dates';

it.each([
  ['2027-02-28T22:59Z', '2026W'],
  ['2027-02-28T23:00Z', '2027S'],
  ['2027-09-30T21:59Z', '2027S'],
  ['2027-09-30T22:00Z', '2027W'],
])('puts %s in semester %s', (instant, expected) => {
  expect(getSemester(Date.parse(instant), 'Europe/Vienna')).toBe(expected);
});
