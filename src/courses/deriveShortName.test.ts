import { expect, it } from 'vitest';

import { deriveShortName } from './deriveShortName';

it.each([
  ['Algorithms', 'ALG'],
  ['Databases', 'DB'],
  ['Operating Systems', 'OS'],
  ['Statistics', 'STAT'],
  ['Ethics', 'Ethics'],
  ['Analysis 2', 'ANA 2'],
  ['Linear Algebra II', 'LA II'],
  ['Spanish B1', 'SPAN B1'],
  ['Algorithms and Data Structures', 'ADS'],
  ['Human-Computer Interaction', 'HCI'],
  ['Einführung in die Programmierung 1', 'EP 1'],
  ['Ökonometrie', 'ÖKO'],
  ['104.218 Linear Algebra (VO 3.0) 2026W', 'LA'],
  ['Advanced Topics in Distributed Real Time Systems', 'ATDR'],
  ['線形代数学入門', '線形代'],
  ['CS50200', 'CS50200'],
])('abbreviates %s as %s', (title, expectedShortName) => {
  expect(deriveShortName(title)).toBe(expectedShortName);
});
