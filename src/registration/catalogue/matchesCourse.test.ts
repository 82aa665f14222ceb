import { expect, it } from 'vitest';

import { matchesCourse } from './matchesCourse';

it.each([
  ['184.686', '184.686', true],
  ['184.686', '184686', true],
  ['CS 240', 'cs240 data', true],
  ['184.686', '184687', false],
])('matches the code %s against the query "%s": %s', (code, query, expected) => {
  expect(matchesCourse({ code, title: 'Databases' }, query)).toBe(expected);
});
