import { describe, expect, it } from 'vitest';

import { DARK_COLORS, DARK_COURSE_COLORS, LIGHT_COLORS, LIGHT_COURSE_COLORS } from './colors';

/** WCAG 2, level AA, for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS, LIGHT_COURSE_COLORS],
  ['dark', DARK_COLORS, DARK_COURSE_COLORS],
])('the %s theme', (_name, colors, courseColors) => {
  it.each([
    ['text', 'background'],
    ['textSecondary', 'surfaceInset'],
    ['onPrimary', 'primary'],
    ['primary', 'primaryContainer'],
    ['danger', 'dangerContainer'],
    ['warning', 'warningContainer'],
    ['info', 'infoContainer'],
    ['success', 'successContainer'],
    ['onGradientSecondary', 'gradientStart'],
  ])('has enough contrast for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThan(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(Object.entries(courseColors))(
    'has enough contrast for the course colour %s',
    (_color, palette) => {
      expect(getContrastRatio(palette.text, palette.container)).toBeGreaterThan(MIN_CONTRAST_RATIO);
    },
  );
});
