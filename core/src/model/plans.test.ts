import { expect, it } from 'vitest';

import { improvesPlan } from './plans';

const NOW_MS = 100;

it.each([
  ['a first plan', ['free', null], ['lite', 200], true],
  ['a higher plan that ends sooner', ['lite', 900], ['pro', 200], true],
  ['a later period of the same plan', ['pro', 200], ['pro', 300], true],
  ['a lower plan after the higher one expired', ['pro', 100], ['lite', 200], true],
  ['an earlier period of the same plan', ['pro', 300], ['pro', 200], false],
  ['a lower plan that ends later', ['pro', 200], ['lite', 900], false],
  ['a higher plan that has expired', ['lite', 200], ['pro', 100], false],
  ['a period of a plan that never expires', ['pro', null], ['pro', 200], false],
])('improvesPlan judges %s', (_title, current, granted, expected) => {
  const toPeriod = ([plan, planExpiresAt]) => ({ plan, planExpiresAt });

  expect(improvesPlan(toPeriod(current), toPeriod(granted), NOW_MS)).toBe(expected);
});
