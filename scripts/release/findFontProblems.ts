import { FONT_FAMILIES } from '../../src/theme/typography';

const USED_FONT_NAMES = [...Object.values(FONT_FAMILIES), 'Ionicons'];

export function findFontProblems(bundledFontNames: string[]): string[] {
  const unusedNames = bundledFontNames.filter((name) => !USED_FONT_NAMES.includes(name));
  const missingNames = USED_FONT_NAMES.filter((name) => !bundledFontNames.includes(name));
  return [
    ...unusedNames.map((name) => `The bundled font ${name} is not in USED_FONT_NAMES`),
    ...missingNames.map((name) => `The font ${name} is not bundled`),
  ];
}
