import { expect, it } from 'vitest';

import { createI18n } from '../../i18n/createI18n';
import { formatCountdown } from './formatCountdown';

it.each([
  [-5000, '00:00'],
  [1, '00:01'],
  [252_000, '04:12'],
  [3_599_001, '1h 0m'],
  [86_399_001, '1d 0h'],
  [221_400_000, '2d 13h'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(createI18n('en').t, remainingMs)).toBe(expected);
});
