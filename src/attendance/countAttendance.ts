import type { AttendanceRecord, AttendanceState } from '@belfry/core/model/attendance';

import type { CalendarEvent } from '../calendar/events';

interface AttendanceTotals {
  /** One entry for each class, in order; null for an unmarked one. */
  states: (AttendanceState | null)[];
  markedCount: number;
  presentCount: number;
  absentCount: number;
  excusedCount: number;
}

/** Counts the classes of `courseId` that take place. Exams and cancelled classes do not count. */
export function countAttendance(
  courseId: string,
  events: CalendarEvent[],
  attendanceByEventId: ReadonlyMap<string, AttendanceRecord>,
): AttendanceTotals {
  const states = events
    .filter((event) => event.courseId === courseId && event.kind !== 'exam' && !event.cancelled)
    .map((event) => attendanceByEventId.get(event.id)?.state ?? null);
  const countState = (counted: AttendanceState | null): number =>
    states.filter((state) => state === counted).length;
  return {
    states,
    markedCount: states.length - countState(null),
    presentCount: countState('present'),
    absentCount: countState('absent'),
    excusedCount: countState('excused'),
  };
}
