import type { TFunction } from 'i18next';

import { getEventTitle, joinDetails } from '../calendar/eventText';
import { findCourse, type CoursesById } from '../courses/courses';
import type { Formatter } from '../i18n/createFormatter';
import type { LocalNotification } from '../services/localNotifications';
import { createAppLink } from './appLinks';
import type { ReminderCause } from './reminderCauses';

const MAX_MERGED_LINE_COUNT = 4;

export interface ReminderTextContext {
  t: TFunction;
  formatter: Formatter;
  courses: CoursesById;
}

type ReminderContent = Pick<LocalNotification, 'title' | 'body' | 'link'>;

/** "Tomorrow, 09:00", as read at `firesAt`, with the zone if the phone's clock differs. */
function formatOccurrence(cause: ReminderCause, firesAt: number, formatter: Formatter): string {
  const { occursAt } = cause;
  const day = formatter.formatRelativeDay(occursAt, firesAt);
  if (cause.source !== 'deadlines' && cause.record.allDay) return day;
  const text = `${day}, ${formatter.formatTime(occursAt)}`;
  return formatter.differsFromPhoneZone(occursAt)
    ? `${text} (${formatter.formatZoneName()})`
    : text;
}

function getCauseTitle({ source, record }: ReminderCause, t: TFunction): string {
  if (source === 'deadlines') return t('reminders.deadline', { title: record.title });
  const title = getEventTitle(record, t);
  return source === 'exams' ? t('reminders.exam', { title }) : title;
}

function describeCause(
  cause: ReminderCause,
  firesAt: number,
  { t, formatter, courses }: ReminderTextContext,
): ReminderContent {
  const { source, record } = cause;
  const detail = source === 'deadlines' ? findCourse(courses, record.courseId)?.title : record.room;
  return {
    title: getCauseTitle(cause, t),
    body: joinDetails([formatOccurrence(cause, firesAt, formatter), detail]),
    link: createAppLink(source === 'deadlines' ? `coursework/${record.id}` : `events/${record.id}`),
  };
}

/** One notification for all the `causes` that have a reminder at `firesAt`. */
export function describeReminder(
  causes: [ReminderCause, ...ReminderCause[]],
  firesAt: number,
  context: ReminderTextContext,
): ReminderContent {
  if (causes.length === 1) return describeCause(causes[0], firesAt, context);
  const { t, formatter } = context;
  const lines = causes
    .slice(0, MAX_MERGED_LINE_COUNT)
    .map((cause) =>
      joinDetails([getCauseTitle(cause, t), formatOccurrence(cause, firesAt, formatter)]),
    );
  const hasOnlyDeadlines = causes.every(({ source }) => source === 'deadlines');
  return {
    title: t(hasOnlyDeadlines ? 'reminders.mergedDeadlines' : 'reminders.merged', {
      causeCount: causes.length,
    }),
    body: lines.join('\n'),
    link: createAppLink('home'),
  };
}
