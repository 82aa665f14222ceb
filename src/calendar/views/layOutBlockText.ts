import { estimateWidthEm } from './estimateWidthEm';

/** Below these widths, a text that ends in an ellipsis cannot be recognized. */
const MIN_TRUNCATED_WIDTHS_EM = { title: 4.5, room: 3 };

interface BlockContent {
  title: string;
  shortName: string | undefined;
  room: string | null;
  /** Lines that the block uses for something else, such as "Exam". */
  reservedLineCount: number;
}

interface BlockSize {
  widthEm: number;
  heightEm: number;
  lineHeightEm: number;
}

interface BlockLines {
  titleLines: string[];
  roomLines: string[];
  freeLineCount: number;
  lineWidthEm: number;
}

/** The last line takes all remaining words. */
function wrapWords(text: string, widthEm: number, maxLineCount: number): string[] {
  const [firstWord = '', ...words] = text.trim().split(/\s+/);
  const lines: string[] = [];
  let line = firstWord;
  for (const word of words) {
    const extendedLine = `${line} ${word}`;
    if (lines.length + 1 >= maxLineCount || estimateWidthEm(extendedLine) <= widthEm) {
      line = extendedLine;
    } else {
      lines.push(line);
      line = word;
    }
  }
  return [...lines, line];
}

function fitsWidth(lines: string[], widthEm: number): boolean {
  return lines.every((line) => estimateWidthEm(line) <= widthEm);
}

function isLegible(part: 'title' | 'room', lines: string[], widthEm: number): boolean {
  return widthEm >= MIN_TRUNCATED_WIDTHS_EM[part] || fitsWidth(lines, widthEm);
}

function layOutLines(content: BlockContent, size: BlockSize): BlockLines {
  const { title, shortName = title, room, reservedLineCount } = content;
  const { widthEm, heightEm, lineHeightEm } = size;
  const lineCount = Math.floor(heightEm / lineHeightEm) - reservedLineCount;
  const maxTitleLineCount = room === null ? lineCount : lineCount - 1;
  const fullLines = wrapWords(title, widthEm, maxTitleLineCount);
  const titleLines = fitsWidth(fullLines, widthEm)
    ? fullLines
    : wrapWords(shortName, widthEm, maxTitleLineCount);

  const maxRoomLineCount = lineCount - titleLines.length;
  const wrappedRoom =
    room !== null && maxRoomLineCount > 0 ? wrapWords(room, widthEm, maxRoomLineCount) : [];
  const roomLines = isLegible('room', wrappedRoom, widthEm) ? wrappedRoom : [];
  return {
    titleLines,
    roomLines,
    freeLineCount: maxRoomLineCount - roomLines.length,
    lineWidthEm: widthEm,
  };
}

/**
 * Splits no word. A title that overflows gives way to the short name, and where that is illegible
 * too, the text runs down the block. A negative `freeLineCount` means that the reserved lines do not fit.
 */
export function layOutBlockText(
  content: BlockContent,
  size: BlockSize,
): BlockLines & { isRotated: boolean } {
  const { widthEm, heightEm } = size;
  const upright = layOutLines(content, size);
  if (isLegible('title', upright.titleLines, widthEm) || heightEm <= widthEm)
    return { ...upright, isRotated: false };
  return {
    ...layOutLines(content, { ...size, widthEm: heightEm, heightEm: widthEm }),
    isRotated: true,
  };
}
