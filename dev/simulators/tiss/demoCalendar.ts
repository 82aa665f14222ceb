/** The demo semester is centred on the current week, whatever the date. */
import type { TimeRange } from '@belfry/core/model/primitives';
import {
  addLocalDays,
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '@belfry/core/time/localDate';
import { toEpochMs } from '@belfry/core/time/wallTime';

import { formatPortalTime, TISS_TIME_ZONE } from './portalTime';
import type { Holiday, Meeting } from './tissState';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
const FIRST_WEEK_OFFSET = -7;
const WEEK_COUNT = 15;
const BREAK_WEEK_OFFSET = 3;

type Weekday = (typeof WEEKDAYS)[number];

/** `times` is `HH:mm-HH:mm`. */
export type WeeklyTime = [weekday: Weekday, times: string, room: string];

const TODAY = getLocalDate(Date.now(), TISS_TIME_ZONE);

function getCurrentSemester(): string {
  const year = Number(TODAY.slice(0, 4));
  if (TODAY >= `${year}-10-01`) return `${year}W`;
  return TODAY >= `${year}-03-01` ? `${year}S` : `${year - 1}W`;
}

export const DEMO_SEMESTER = getCurrentSemester();

/** `weekOffset` 0 is the current week. */
export function getWeekDate(weekOffset: number, weekday: Weekday): LocalDate {
  return addLocalDays(getWeekStart(TODAY, 1), weekOffset * 7 + WEEKDAYS.indexOf(weekday));
}

export function getNextDate(weekday: Weekday): LocalDate {
  return getWeekDate(getWeekDate(0, weekday) > TODAY ? 0 : 1, weekday);
}

function toInstant(date: LocalDate, time: string): number {
  return toEpochMs(Date.parse(`${date}T${time}Z`), TISS_TIME_ZONE);
}

/** `dayOffset` 0 is today. */
export function getInstantFromToday(dayOffset: number, time: string): number {
  return toInstant(addLocalDays(TODAY, dayOffset), time);
}

export function createTimeRange(date: LocalDate, times: string): TimeRange {
  return { startsAt: toInstant(date, times.slice(0, 5)), endsAt: toInstant(date, times.slice(6)) };
}

/** The id depends on the course and the planned start, so it is the same after a restart. */
export function createMeeting(code: string, date: LocalDate, times: string, room: string): Meeting {
  const range = createTimeRange(date, times);
  const digits = `${code}${formatPortalTime(range.startsAt, 'yyyyMMddTHHmm')}`.replace(/\D/g, '');
  return { ...range, room, externalId: `${digits}@tiss.tuwien.ac.at` };
}

export function createWeeklyMeetings(code: string, [weekday, times, room]: WeeklyTime): Meeting[] {
  return Array.from({ length: WEEK_COUNT }, (_, index) => FIRST_WEEK_OFFSET + index)
    .filter((weekOffset) => weekOffset !== BREAK_WEEK_OFFSET)
    .map((weekOffset) => createMeeting(code, getWeekDate(weekOffset, weekday), times, room));
}

export function createBreak(): Holiday {
  return {
    externalId: '10544@tiss.tuwien.ac.at',
    names: { en: 'Reading week, no lectures', de: 'Lernwoche, vorlesungsfrei' },
    startsAt: toInstant(getWeekDate(BREAK_WEEK_OFFSET, 'Mon'), '00:00'),
    endsAt: toInstant(getWeekDate(BREAK_WEEK_OFFSET, 'Sat'), '00:00'),
  };
}
