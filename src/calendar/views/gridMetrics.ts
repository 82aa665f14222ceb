import { useWindowDimensions } from 'react-native';

import { TYPOGRAPHY } from '../../theme/typography';

/** Seven columns cannot hold larger text. The day view has the same content without this limit. */
export const MAX_GRID_FONT_SCALE = 1.3;

export function useGridFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
}

export function useGridFontSize(): number {
  return TYPOGRAPHY.tab.fontSize * useGridFontScale();
}
