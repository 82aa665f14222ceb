import { expect, it } from 'vitest';

import { matchesSearch } from './matchesSearch';

it.each([
  ['Université de Lille', 'UNIVERSITE'],
  ['University of São Paulo', ' paulo  sao '],
  ['Foothill–De Anza', 'foothill-de'],
  ['TU Wien', ''],
])('matches "%s" with the query "%s"', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('TU Wien', 'tu berlin')).toBe(false);
});
