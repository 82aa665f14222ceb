import { addLocalDays, getLocalDate } from '@belfry/core/time/localDate';
import { toEpochMs } from '@belfry/core/time/wallTime';

export interface PlatformCourse {
  id: string;
  /** The catalogue code, by which activities, events and tests refer to the course. */
  code: string;
  /** As the site displays it. */
  name: string;
}

export interface ActivityInput {
  courseCode: string;
  kind: 'quiz' | 'assignment';
  title: string;
  dueAt: number | null;
  /** True when every student has submitted it. */
  isSubmitted?: boolean;
}

export interface PlatformEvent {
  /** Null for an event in the personal calendar. */
  courseCode: string | null;
  title: string;
  room: string;
  startsAt: number;
  endsAt: number;
}

export interface PlatformContent {
  timeZone: string;
  courses: PlatformCourse[];
  activities: ActivityInput[];
  events: PlatformEvent[];
}

/** A count of days from today, and a local time as `HH:mm`. */
type RelativeTime = [dayOffset: number, time: string];

/** An activity without a due time is undated. */
type ActivityRow = [
  courseCode: string,
  kind: ActivityInput['kind'],
  title: string,
  due?: RelativeTime,
];

export interface DemoSchedule extends Pick<PlatformContent, 'timeZone' | 'courses'> {
  openActivities: ActivityRow[];
  submittedActivities: ActivityRow[];
  events: (Omit<PlatformEvent, 'startsAt' | 'endsAt'> & {
    start: RelativeTime;
    end: RelativeTime;
  })[];
}

/** Numbers `count` weekly activities from 1; the last one is due at the row's time. */
export function repeatWeekly(
  count: number,
  [courseCode, kind, title, [dayOffset, time]]: Required<ActivityRow>,
): ActivityRow[] {
  return Array.from({ length: count }, (_, index) => {
    const remainingWeekCount = count - 1 - index;
    return [courseCode, kind, `${title} ${index + 1}`, [dayOffset - 7 * remainingWeekCount, time]];
  });
}

export function resolveSchedule(schedule: DemoSchedule, nowMs: number): PlatformContent {
  const { timeZone, courses } = schedule;
  const today = getLocalDate(nowMs, timeZone);

  function resolveTime([dayOffset, time]: RelativeTime): number {
    return toEpochMs(Date.parse(`${addLocalDays(today, dayOffset)}T${time}Z`), timeZone);
  }

  function resolveActivities(rows: ActivityRow[], isSubmitted: boolean): ActivityInput[] {
    return rows.map(([courseCode, kind, title, due]) => {
      return { courseCode, kind, title, dueAt: due ? resolveTime(due) : null, isSubmitted };
    });
  }

  return {
    timeZone,
    courses,
    activities: [
      ...resolveActivities(schedule.submittedActivities, true),
      ...resolveActivities(schedule.openActivities, false),
    ],
    events: schedule.events.map(({ start, end, ...event }) => ({
      ...event,
      startsAt: resolveTime(start),
      endsAt: resolveTime(end),
    })),
  };
}
