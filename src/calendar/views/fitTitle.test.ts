import { describe, expect, it } from 'vitest';

import { fitTitle } from './fitTitle';

const BOX = { widthEm: 5, lineCount: 2 };

describe('fitTitle', () => {
  it('wraps a title between words', () => {
    expect(fitTitle('Linear Algebra 1', 'LA', BOX)).toEqual(['Linear', 'Algebra 1']);
  });

  it('uses the short name when a word is too wide', () => {
    expect(fitTitle('Betriebssysteme', 'BS', BOX)).toEqual(['BS']);
  });

  it('uses the short name when the title needs too many lines', () => {
    expect(fitTitle('Logic Theory Proofs', 'LTP', BOX)).toEqual(['LTP']);
  });

  it('keeps a wide word on one line when there is no short name', () => {
    expect(fitTitle('Dentist appointment', undefined, BOX)).toEqual(['Dentist', 'appointment']);
  });
});
