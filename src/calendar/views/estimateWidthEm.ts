function estimateCharacterWidthEm(character: string): number {
  if (" ijlI.,:'".includes(character)) return 0.3;
  if ('frt-()'.includes(character)) return 0.39;
  if ('mwMW'.includes(character)) return 0.88;
  return character === character.toLowerCase() ? 0.57 : 0.66;
}

/** Approximates IBM Plex Sans SemiBold. Measuring would take a layout pass for each candidate. */
export function estimateWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}
