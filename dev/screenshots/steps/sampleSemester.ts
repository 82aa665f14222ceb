import type { CourseRecord } from '@belfry/core/model/course';
import type { CourseworkRecord } from '@belfry/core/model/coursework';
import type { EventChange, EventRecord } from '@belfry/core/model/event';
import type { TimeRange } from '@belfry/core/model/primitives';
import { DAY_MS, HOUR_MS, WEEK_MS } from '@belfry/core/time/durations';
import { toEpochMs } from '@belfry/core/time/wallTime';

import type { SampleRecords } from '../../seed/sampleRecords';

const SAMPLE_MONDAY_MS = Date.parse('2027-01-11');
const SAMPLE_WEEK_OFFSETS = [-7, -6, -5, -4, 0, 1, 2];

/** `dayIndex` 0 is the Monday of the week, and `hour` 10.25 is 10:15 in Vienna. */
function getSampleTime(dayIndex: number, hour: number, weekOffset = 0): number {
  const wallTimeMs = SAMPLE_MONDAY_MS + weekOffset * WEEK_MS + dayIndex * DAY_MS + hour * HOUR_MS;
  return toEpochMs(Math.round(wallTimeMs), 'Europe/Vienna');
}

/** Tuesday, 10:42. */
export const SAMPLE_NOW_MS = getSampleTime(1, 10.7);

const COURSES = {
  algebra: { title: 'Linear Algebra', code: '104.218', color: 'blue' },
  algorithms: { title: 'Algorithms', code: '186.866', color: 'violet' },
  databases: { title: 'Database Systems', code: '184.686', color: 'orange' },
  statistics: { title: 'Statistics', code: '107.254', color: 'green' },
  ethics: { title: 'Ethics', code: '187.250', color: 'pink' },
  systems: { title: 'Operating Systems', code: '182.711', color: 'cyan' },
} as const;

const WEEKLY_CLASSES = [
  ['statistics', 0, 9, 11, 'HS 3', 'lecture'],
  ['algorithms', 0, 12, 13.5, 'Audimax', 'lecture'],
  ['ethics', 0, 14, 16, 'SR 12', 'seminar'],
  ['statistics', 1, 8.25, 9.75, 'SR 4', 'tutorial'],
  ['algebra', 1, 10.25, 11.75, 'HS 8', 'lecture'],
  ['algorithms', 1, 13, 14.5, 'Audimax', 'lecture'],
  ['databases', 1, 15, 17, 'Lab 2', 'lab'],
  ['databases', 2, 9, 10.5, 'HS 1', 'lecture'],
  ['systems', 2, 11, 13, 'HS 17', 'lecture'],
  ['algebra', 3, 10.25, 11.75, 'HS 8', 'lecture'],
  ['systems', 4, 13, 15, 'Lab 5', 'lab'],
] as const;

const CHANGES_BY_KEY: Record<string, EventChange['kind']> = {
  'statistics-1_0': 'cancelled',
  'algorithms-1_0': 'room',
};

const DEADLINES = [
  ['algebra', 'Problem set 9', 1, 24 - 1 / 60],
  ['algorithms', 'Quiz: graph search', 2, 20],
  ['databases', 'ER diagram', 4, 18],
  ['systems', 'Scheduler lab report', 7, 9],
] as const;

export function listSampleCourses(records: SampleRecords): CourseRecord[] {
  return Object.entries(COURSES).map(([key, { title, code, color }]) =>
    records.createCourse(key, { title, code }, { color, absenceAllowance: 3 }),
  );
}

export function listSampleCoursework(records: SampleRecords): CourseworkRecord[] {
  return DEADLINES.map(([course, title, dayIndex, hour]) =>
    records.createCoursework(course, {
      title,
      courseId: records.getId(course),
      dueAt: getSampleTime(dayIndex, hour),
    }),
  );
}

/** The key of a class is `${course}-${dayIndex}_${weekOffset}`. */
function listClasses(records: SampleRecords, weekOffset: number): EventRecord[] {
  return WEEKLY_CLASSES.map(([course, dayIndex, startHour, endHour, room, format]) => {
    const key = `${course}-${dayIndex}_${weekOffset}`;
    const kind = CHANGES_BY_KEY[key];
    const startsAt = getSampleTime(dayIndex, startHour, weekOffset);
    const record = records.createEvent(key, {
      courseId: records.getId(course),
      title: COURSES[course].title,
      room,
      format,
      startsAt,
      endsAt: getSampleTime(dayIndex, endHour, weekOffset),
      cancelled: kind === 'cancelled',
    });
    const detectedAt = SAMPLE_NOW_MS - 3 * HOUR_MS;
    const change = kind
      ? { kind, detectedAt, previousRoom: 'HS 2', previousStartsAt: startsAt }
      : null;
    return { ...record, seriesId: records.getId(`${course}-${dayIndex}`), change };
  });
}

/** The following week has the hard cases: overlaps, a weekend, and overnight and all-day events. */
export function listSampleEvents(records: SampleRecords): EventRecord[] {
  const getTimes = (dayIndex: number, startHour: number, endHour: number): TimeRange => ({
    startsAt: getSampleTime(dayIndex, startHour),
    endsAt: getSampleTime(dayIndex, endHour),
  });
  const exam = { kind: 'exam', courseId: records.getId('statistics'), room: 'Audimax' } as const;
  const manualEvents = [
    { title: 'Study group', room: 'Library', ...getTimes(3, 14, 15.5) },
    { title: 'Dentist', ...getTimes(9, 12, 13.5) },
    { title: 'Hackathon', room: 'Foyer', ...getTimes(11, 19, 26) },
    { title: 'Long run', ...getTimes(13, 9, 10.5) },
    { title: 'Career fair', allDay: true, ...getTimes(9, 0, 48) },
    { title: 'Exam registration period', allDay: true, ...getTimes(7, 0, 60 * 24) },
  ].map((fields, index): EventRecord => ({
    ...records.createEvent(`manual-${index}`, { kind: 'other', ...fields }),
    source: 'manual',
    sourceId: null,
    externalId: null,
  }));
  return [
    ...SAMPLE_WEEK_OFFSETS.flatMap((weekOffset) => listClasses(records, weekOffset)),
    records.createEvent('exam', { ...exam, title: 'Statistics', ...getTimes(4, 9, 11) }),
    ...manualEvents,
  ];
}
