interface TextBox {
  widthEm: number;
  lineCount: number;
}

/** Approximates IBM Plex Sans SemiBold. Measuring would take a layout pass for each candidate. */
function estimateCharacterWidthEm(character: string): number {
  if (" ijlI.,:'".includes(character)) return 0.3;
  if ('frt-()'.includes(character)) return 0.39;
  if ('mwMW'.includes(character)) return 0.88;
  return character === character.toLowerCase() ? 0.57 : 0.66;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

/** The last line takes all remaining words. */
function wrapWords(text: string, { widthEm, lineCount }: TextBox): string[] {
  const [firstWord = '', ...words] = text.trim().split(/\s+/);
  const lines: string[] = [];
  let line = firstWord;
  for (const word of words) {
    const extendedLine = `${line} ${word}`;
    if (lines.length + 1 >= lineCount || estimateWidthEm(extendedLine) <= widthEm) {
      line = extendedLine;
    } else {
      lines.push(line);
      line = word;
    }
  }
  return [...lines, line];
}

/** The lines of `title`, or of `shortName` when `title` overflows `box`. No word is split. */
export function fitTitle(title: string, shortName: string | undefined, box: TextBox): string[] {
  const lines = wrapWords(title, box);
  const fits = lines.every((line) => estimateWidthEm(line) <= box.widthEm);
  return fits || shortName === undefined ? lines : wrapWords(shortName, box);
}
