export const VARIANTS = {
  light: { language: 'en', locale: 'en-GB', colorScheme: 'light', width: 390, height: 844 },
  dark: { language: 'en', locale: 'en-GB', colorScheme: 'dark', width: 390, height: 844 },
  german: { language: 'de', locale: 'de-AT', colorScheme: 'light', width: 360, height: 740 },
} as const;

export type VariantName = keyof typeof VARIANTS;
