import type { EventFields } from '../model/event';
import { findFormat, isExamText } from './icalendar/activityWords';

/** Moodle and Canvas have no event type for a class or an exam, so only `title` can name one. */
export function classifyCourseEvent(
  title: string,
  courseExternalId: string | null,
): Pick<EventFields, 'kind' | 'format'> {
  if (courseExternalId === null) return { kind: 'other', format: null };
  if (isExamText(title)) return { kind: 'exam', format: null };
  const format = findFormat(title);
  return { kind: format === null ? 'other' : 'class', format };
}

/** A portal lists an event once for each of its days or calendars. */
export function deduplicateEvents<Event extends { id: unknown }>(events: Event[]): Event[] {
  return [...new Map(events.map((event) => [event.id, event])).values()];
}
