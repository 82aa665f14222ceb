import { describe, expect, it } from 'vitest';

import { createCalendarEvent } from '../../test/support/calendarData';
import { countAttendance } from './countAttendance';

function countMarks(marks) {
  const events = marks.map(({ fields }) => createCalendarEvent({ courseId: 'algebra', ...fields }));
  const attendance = new Map(events.map(({ id }, index) => [id, { state: marks[index].state }]));
  return countAttendance('algebra', events, attendance);
}

describe('countAttendance', () => {
  it('counts each state, and leaves unmarked classes out of the total', () => {
    const marks = ['present', 'present', 'absent', 'excused', null].map((state) => ({ state }));

    expect(countMarks(marks)).toMatchObject({
      markedCount: 4,
      presentCount: 2,
      absentCount: 1,
      excusedCount: 1,
    });
  });

  it.each([
    ['a cancelled class', { cancelled: true }],
    ['an exam', { kind: 'exam' }],
    ['another course', { courseId: 'ethics' }],
  ])('does not count an absence from %s', (_description, fields) => {
    expect(countMarks([{ state: 'absent', fields }]).absentCount).toBe(0);
  });
});
