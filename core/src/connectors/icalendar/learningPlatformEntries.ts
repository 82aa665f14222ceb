/** The calendar exports of Moodle and Canvas, which list deadlines as events. */
import type { ImportedCourse } from '../../import/snapshot';
import type { CourseworkFields } from '../../model/coursework';
import { MINUTE_MS } from '../../time/durations';
import { findFormat, isExamText } from './activityWords';
import { createFeedCourse, toPlainEvent, type FeedEntry } from './feedEntry';
import type { FeedEvent } from './parseCalendarFeed';
import { extractCode } from './summaryConventions';

const MOODLE_DEADLINE_SUFFIXES: [CourseworkFields['kind'], RegExp][] = [
  ['assignment', / (?:is due|ist fällig|doit être rendu|\(Due date\))\.?$/],
  ['quiz', / (?:closes|endet|schließt|se termine|\(Quiz closes\))\.?$/],
];
const MOODLE_NON_COURSE_CATEGORY = /^(?:Site events|User events|Website-Termine|Nutzertermine)$/;
const CANVAS_UID = /^event-(?:assignment|sub-assignment|calendar-event)-/;

function createCourse(label: string | undefined): ImportedCourse | null {
  return label ? createFeedCourse(extractCode(label).code, label) : null;
}

function createDeadlineEntry(
  event: FeedEvent,
  course: ImportedCourse | null,
  kind: CourseworkFields['kind'],
): FeedEntry {
  const coursework = {
    externalId: event.externalId,
    courseExternalId: course?.externalId ?? null,
    kind,
    title: event.title,
    // Canvas writes a deadline at 23:59 as an all-day event.
    dueAt: event.allDay ? Date.parse(event.endsAt) - MINUTE_MS : Date.parse(event.endsAt),
    sourceUrl: event.url !== null && /^https?:\/\//i.test(event.url) ? event.url : null,
    done: null,
  };
  return event.cancelled ? { course } : { course, coursework };
}

function createEventEntry(event: FeedEvent, course: ImportedCourse | null): FeedEntry {
  const plainEvent = toPlainEvent(event, course);
  // An event without duration is a notice, such as "Midterm exam opens".
  if (event.startsAt === event.endsAt) return { course, event: plainEvent };
  if (isExamText(event.title)) return { course, event: { ...plainEvent, kind: 'exam' } };
  const isClass = course !== null && !event.allDay;
  const format = findFormat(event.title);
  return {
    course,
    event: isClass && format ? { ...plainEvent, kind: 'class', format } : plainEvent,
  };
}

export function toMoodleEntry(event: FeedEvent): FeedEntry {
  const course = createCourse(
    event.categories.find((name) => !MOODLE_NON_COURSE_CATEGORY.test(name)),
  );
  for (const [kind, suffix] of MOODLE_DEADLINE_SUFFIXES) {
    const title = event.title.replace(suffix, '');
    if (title !== event.title) return createDeadlineEntry({ ...event, title }, course, kind);
  }
  return createEventEntry(event, course);
}

export function isCanvasEvent(event: FeedEvent): boolean {
  return CANVAS_UID.test(event.externalId);
}

/** SUMMARY is "Essay 1 [HIS 210]". */
export function toCanvasEntry(event: FeedEvent): FeedEntry {
  const labelIndex = event.title.endsWith(']') ? event.title.lastIndexOf(' [') : -1;
  const course = labelIndex === -1 ? null : createCourse(event.title.slice(labelIndex + 2, -1));
  const title = labelIndex === -1 ? event.title : event.title.slice(0, labelIndex);
  if (!event.externalId.includes('assignment'))
    return createEventEntry({ ...event, title }, course);
  return createDeadlineEntry(
    { ...event, title },
    course,
    /\bquiz/i.test(title) ? 'quiz' : 'assignment',
  );
}
