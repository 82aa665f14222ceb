import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_THEME, LIGHT_THEME, useTheme, type Theme } from './theme';

/** Returns a hook that gives the styles for the current theme. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(getStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = getStyles(LIGHT_THEME);
  const darkStyles = getStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
