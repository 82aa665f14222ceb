import { describe, expect, it } from 'vitest';

import { getVisibleSpan, shiftDate } from './periods';

describe('getVisibleSpan', () => {
  it.each([
    [1, '2027-01-11'],
    [0, '2027-01-10'],
    [6, '2027-01-09'],
  ])('with first weekday %i starts the week on %s', (firstWeekday, firstDate) => {
    expect(getVisibleSpan('week', '2027-01-12', firstWeekday)).toEqual({ firstDate, dayCount: 7 });
  });

  it.each([
    ['2027-02-10', '2027-02-01', 28],
    ['2027-05-31', '2027-04-26', 42],
  ])('fills the month of %s with whole weeks', (date, firstDate, dayCount) => {
    expect(getVisibleSpan('month', date, 1)).toEqual({ firstDate, dayCount });
  });
});

describe('shiftDate', () => {
  it('does not skip February from 31 January', () => {
    expect(shiftDate('2027-01-31', 'month', 1)).toBe('2027-02-28');
  });
});
