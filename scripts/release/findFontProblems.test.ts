import { expect, it } from 'vitest';

import { FONT_FAMILIES } from '../../src/theme/typography';
import { findFontProblems } from './findFontProblems';

const TEXT_FONT_NAMES = Object.values(FONT_FAMILIES);

it('reports a bundled font that the app does not use', () => {
  expect(findFontProblems([...TEXT_FONT_NAMES, 'Ionicons', 'MaterialCommunityIcons'])).toEqual([
    'The bundled font MaterialCommunityIcons is not in USED_FONT_NAMES',
  ]);
});

it('reports a used font that is not bundled', () => {
  expect(findFontProblems(TEXT_FONT_NAMES)).toEqual(['The font Ionicons is not bundled']);
});
