import type { CourseColor } from '@belfry/core/model/course';
import {
  DefaultTheme,
  useTheme as usePaperTheme,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';

import {
  DARK_COLORS,
  DARK_COURSE_COLORS,
  LIGHT_COLORS,
  LIGHT_COURSE_COLORS,
  type ColorRole,
  type CoursePalette,
} from './colors';
import { FONT_FAMILIES, TYPOGRAPHY } from './typography';

export type Theme = MD3Theme & {
  colors: Record<ColorRole, string>;
  courseColors: Record<CourseColor, CoursePalette>;
};

/** Paper's Babel plugin cannot map `MD3DarkTheme`, so importing it would bundle all of Paper. */
function createTheme(
  scheme: 'light' | 'dark',
  colors: Record<ColorRole, string>,
  courseColors: Theme['courseColors'],
): Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    courseColors,
    fonts: {
      ...configureFonts({
        config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
      }),
      headlineSmall: TYPOGRAPHY.cardTitle,
      labelLarge: TYPOGRAPHY.button,
    },
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceInset,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceInset,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme('light', LIGHT_COLORS, LIGHT_COURSE_COLORS);
export const DARK_THEME = createTheme('dark', DARK_COLORS, DARK_COURSE_COLORS);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
