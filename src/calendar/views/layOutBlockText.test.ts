import { describe, expect, it } from 'vitest';

import { layOutBlockText } from './layOutBlockText';

const WIDE_BLOCK = { widthEm: 5, heightEm: 2.5, lineHeightEm: 1.25 };
const NARROW_BLOCK = { widthEm: 3.3, heightEm: 8, lineHeightEm: 1.25 };

function layOutTitle(title, size, content = {}) {
  return layOutBlockText(
    { title, shortName: undefined, room: null, reservedLineCount: 0, ...content },
    size,
  );
}

describe('layOutBlockText', () => {
  it('wraps a title between words', () => {
    const { titleLines } = layOutTitle('Linear Algebra 1', WIDE_BLOCK, { shortName: 'LA' });

    expect(titleLines).toEqual(['Linear', 'Algebra 1']);
  });

  it('uses the short name when a word is too wide', () => {
    const { titleLines } = layOutTitle('Betriebssysteme', WIDE_BLOCK, { shortName: 'BS' });

    expect(titleLines).toEqual(['BS']);
  });

  it('uses the short name when the title needs too many lines', () => {
    const { titleLines } = layOutTitle('Logic Theory Proofs', WIDE_BLOCK, { shortName: 'LTP' });

    expect(titleLines).toEqual(['LTP']);
  });

  it('keeps a wide word on one line when there is no short name', () => {
    const { titleLines } = layOutTitle('Dentist appointment', WIDE_BLOCK);

    expect(titleLines).toEqual(['Dentist', 'appointment']);
  });

  it('rotates a title that a narrow block would truncate', () => {
    expect(layOutTitle('Hackathon', NARROW_BLOCK)).toMatchObject({
      isRotated: true,
      titleLines: ['Hackathon'],
    });
  });

  it('prefers the short name to a rotated title', () => {
    expect(layOutTitle('Statistics', NARROW_BLOCK, { shortName: 'STAT' })).toMatchObject({
      isRotated: false,
      titleLines: ['STAT'],
    });
  });

  it('wraps the room into the lines below the title', () => {
    const { roomLines } = layOutTitle('OS', NARROW_BLOCK, { room: 'FAV HS 17' });

    expect(roomLines).toEqual(['FAV', 'HS 17']);
  });

  it('omits a room of which only one letter would fit', () => {
    const halfBlock = { ...NARROW_BLOCK, widthEm: 1.4 };

    expect(layOutTitle('OS', halfBlock, { room: 'Audimax' }).roomLines).toEqual([]);
  });
});
