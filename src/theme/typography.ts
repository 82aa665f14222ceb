export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
  mono: 'IBMPlexMono_600SemiBold',
};

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Each family holds one weight. With another value Android falls back to the system font. */
  fontWeight: 'normal';
  letterSpacing: number;
}

function createTypeStyle(
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  const fontFamily = FONT_FAMILIES[family];
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

export const TYPOGRAPHY = {
  display: createTypeStyle('bold', 34, 42),
  screenTitle: createTypeStyle('bold', 26, 32),
  cardTitle: createTypeStyle('bold', 22, 28),
  section: createTypeStyle('semibold', 17, 22),
  button: createTypeStyle('semibold', 16, 22),
  body: createTypeStyle('regular', 16, 24),
  row: createTypeStyle('semibold', 15, 20),
  rowRegular: createTypeStyle('regular', 15, 20),
  label: createTypeStyle('semibold', 13, 18),
  secondary: createTypeStyle('regular', 13, 18),
  pill: createTypeStyle('semibold', 12, 16),
  caption: createTypeStyle('regular', 12, 16),
  tab: createTypeStyle('semibold', 11, 14),
  countdown: createTypeStyle('mono', 36, 44),
  code: createTypeStyle('mono', 28, 36),
  mono: createTypeStyle('mono', 19, 24),
  monoSmall: createTypeStyle('mono', 12, 16),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
