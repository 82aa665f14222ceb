import { expect, it } from 'vitest';

import { getWidgetLayout } from './getWidgetLayout';

it('follows the system’s font scale where the text fits', () => {
  expect(getWidgetLayout({ width: 340, height: 220 }, 1.3).fontScale).toBe(1.3);
});

it.each([
  ['height', { width: 340, height: 110 }],
  ['width', { width: 150, height: 220 }],
])('limits the font scale to what fits the %s', (_dimension, size) => {
  expect(getWidgetLayout(size, 2).fontScale).toBe(1);
});
