import { DAY_MS, HOUR_MS, WEEK_MS } from '@belfry/core/time/durations';
import { getLocalDate, getWeekStart } from '@belfry/core/time/localDate';

import {
  formatDateTime,
  renderCalendar,
  renderComponent,
  VIENNA_OBSERVANCES,
} from './calendarText';

const TIME_ZONE = 'Europe/Vienna';
const MONDAY = 1;
const PAST_WEEK_COUNT = 5;
const TEACHING_WEEK_COUNT = 14;
const SESSION_MS = 1.5 * HOUR_MS;

interface Session {
  uid: string;
  summary: string;
  room: string;
  /** 0 is Monday. */
  dayIndex: number;
  hour: number;
}

const GENETICS = {
  uid: 'bio210-l',
  summary: 'BIO 210 Genetics Lecture',
  room: 'Hall A',
  dayIndex: 0,
  hour: 10,
};
const CHEMISTRY = {
  uid: 'chm220-l',
  summary: 'CHM 220 Organic Chemistry Lecture',
  room: 'Hall C',
  dayIndex: 1,
  hour: 8.5,
};
const WEEKLY_SESSIONS: Session[] = [
  GENETICS,
  CHEMISTRY,
  {
    uid: 'bio210-p',
    summary: 'BIO 210 Genetics Lab Group 2',
    room: 'Lab 1.14',
    dayIndex: 2,
    hour: 13,
  },
  {
    uid: 'sta201-l',
    summary: 'STA 201 Biostatistics Lecture',
    room: 'Hall B',
    dayIndex: 3,
    hour: 9,
  },
  {
    uid: 'sta201-t',
    summary: 'STA 201 Biostatistics Tutorial',
    room: 'PC 3',
    dayIndex: 3,
    hour: 14,
  },
  {
    uid: 'phi150-s',
    summary: 'PHI 150 Bioethics Seminar',
    room: 'Room 2.05',
    dayIndex: 4,
    hour: 11,
  },
];
const EXAMS: Session[] = [
  {
    uid: 'bio210-e',
    summary: 'BIO 210 Genetics Midterm',
    room: 'Main Hall',
    dayIndex: 1,
    hour: 16,
  },
  {
    uid: 'sta201-e',
    summary: 'STA 201 Biostatistics Midterm',
    room: 'Hall B',
    dayIndex: 4,
    hour: 9,
  },
];

function renderTime(propertyName: string, wallTimeMs: number): string {
  return `${propertyName};TZID=${TIME_ZONE}:${formatDateTime(wallTimeMs)}`;
}

function getStartMs(session: Session, weekStartMs: number): number {
  return weekStartMs + session.dayIndex * DAY_MS + session.hour * HOUR_MS;
}

function renderSession(session: Session, weekStartMs: number, extraLines: string[] = []): string {
  const startMs = getStartMs(session, weekStartMs);
  return renderComponent('VEVENT', [
    `UID:${session.uid}@timetable.example`,
    renderTime('DTSTART', startMs),
    renderTime('DTEND', startMs + SESSION_MS),
    `SUMMARY:${session.summary}`,
    `LOCATION:${session.room}`,
    ...extraLines,
  ]);
}

function renderOverride(session: Session, weekStartMs: number, status: string): string {
  const recurrenceId = renderTime('RECURRENCE-ID', getStartMs(session, weekStartMs));
  return renderSession(session, weekStartMs, [recurrenceId, `STATUS:${status}`]);
}

/** Four courses in their sixth week. Next week has a changed room and a cancelled lecture. */
export function renderSemesterFeed(nowMs: number): string {
  const weekStartMs = Date.parse(getWeekStart(getLocalDate(nowMs, TIME_ZONE), MONDAY));
  const semesterStartMs = weekStartMs - PAST_WEEK_COUNT * WEEK_MS;
  const weeklyRule = `RRULE:FREQ=WEEKLY;COUNT=${TEACHING_WEEK_COUNT}`;
  return renderCalendar([
    renderComponent('VTIMEZONE', [`TZID:${TIME_ZONE}`, ...VIENNA_OBSERVANCES]),
    ...WEEKLY_SESSIONS.map((session) => renderSession(session, semesterStartMs, [weeklyRule])),
    renderOverride({ ...GENETICS, room: 'Hall D' }, weekStartMs + WEEK_MS, 'CONFIRMED'),
    renderOverride(CHEMISTRY, weekStartMs + WEEK_MS, 'CANCELLED'),
    ...EXAMS.map((exam) => renderSession(exam, weekStartMs + 2 * WEEK_MS)),
    renderComponent('VEVENT', [
      'UID:open-day@timetable.example',
      `DTSTART;VALUE=DATE:${formatDateTime(weekStartMs + 12 * DAY_MS).slice(0, 8)}`,
      'SUMMARY:Open Day',
    ]),
  ]);
}
