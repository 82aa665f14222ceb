import { describe, expect, it } from 'vitest';

import { createCalendarEvent, getJanuaryTimes, TERM_BREAK } from '../../test/support/calendarData';
import { findOverlaps } from './findOverlaps';

const exam = createCalendarEvent({ kind: 'exam', ...getJanuaryTimes(12, '09:00', '11:00') });

describe('findOverlaps', () => {
  it('finds an exam that starts during another', () => {
    const laterExam = { ...exam, ...getJanuaryTimes(12, '10:30', '12:00') };

    expect(findOverlaps([laterExam], [exam])).toEqual([laterExam]);
  });

  it.each([
    ['an adjacent event', { ...exam, ...getJanuaryTimes(12, '11:00', '12:00') }],
    ['a cancelled event', { ...exam, cancelled: true }],
    ['a term break', TERM_BREAK],
  ])('ignores %s', (_description, event) => {
    expect(findOverlaps([event], [exam])).toEqual([]);
  });
});
