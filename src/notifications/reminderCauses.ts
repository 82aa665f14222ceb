import type { NotificationPreferences } from '@belfry/core/model/user';

import { isTimedEvent, type CalendarEvent } from '../calendar/events';
import { findCourse, type CoursesById } from '../courses/courses';
import type { CourseworkItem } from '../coursework/coursework';

const ID_PREFIX = 'reminder';
const ID_SEPARATOR = ':';

/** What a reminder is about. `occursAt` is the deadline or the event's start. */
export type ReminderCause =
  | { source: 'exams' | 'classes'; occursAt: number; record: CalendarEvent }
  | { source: 'deadlines'; occursAt: number; record: CourseworkItem };

interface ReminderData {
  /** Without hidden ones, in chronological order. */
  events: readonly CalendarEvent[];
  coursework: readonly CourseworkItem[];
  courses: CoursesById;
  preferences: NotificationPreferences;
}

function isReminderEnabled(event: CalendarEvent, { courses, preferences }: ReminderData): boolean {
  if (event.kind === 'exam') return preferences.exams;
  if (event.kind !== 'class' || !isTimedEvent(event)) return false;
  return findCourse(courses, event.courseId)?.classReminders ?? preferences.classes;
}

/** Includes running events and overdue coursework, whose delivered reminders still apply. */
export function listReminderCauses(data: ReminderData, nowMs: number): ReminderCause[] {
  const causes: ReminderCause[] = [];
  for (const record of data.events) {
    if (record.endsAt <= nowMs || record.cancelled || !isReminderEnabled(record, data)) continue;
    const source = record.kind === 'exam' ? 'exams' : 'classes';
    causes.push({ source, occursAt: record.startsAt, record });
  }
  for (const record of data.preferences.deadlines ? data.coursework : []) {
    if (record.done || record.dueAt === null) continue;
    causes.push({ source: 'deadlines', occursAt: record.dueAt, record });
  }
  return causes;
}

/** It includes the time, so a reminder for the old date of a moved item has no cause. */
function getCauseKey({ record, occursAt }: ReminderCause): string {
  return `${record.id}@${occursAt}`;
}

/** The id names the causes, so that a delivered reminder can be checked after a restart. */
export function createReminderId(causes: ReminderCause[], firesAt: number): string {
  return [ID_PREFIX, firesAt, ...causes.map(getCauseKey)].join(ID_SEPARATOR);
}

/** True for a result of `createReminderId` that names none of `causes`. */
export function isObsoleteReminder(notificationId: string, causes: ReminderCause[]): boolean {
  const [prefix, , ...causeKeys] = notificationId.split(ID_SEPARATOR);
  return prefix === ID_PREFIX && !causes.some((cause) => causeKeys.includes(getCauseKey(cause)));
}
