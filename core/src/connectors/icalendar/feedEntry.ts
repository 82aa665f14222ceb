import type { ImportedCourse, ImportedCoursework, ImportedEvent } from '../../import/snapshot';
import type { FeedEvent } from './parseCalendarFeed';

/** What one feed event means: an event or a deadline, and the course that it belongs to. */
export interface FeedEntry {
  course: ImportedCourse | null;
  event?: ImportedEvent;
  coursework?: ImportedCoursework;
}

export function createFeedCourse(
  code: string | undefined,
  name: string | undefined,
): ImportedCourse | null {
  const title = name || code;
  if (!title) return null;
  return { externalId: (code ?? title).toLowerCase(), code: code ?? null, title, termId: null };
}

/** `event` as the feed states it, without an interpretation of its title. */
export function toPlainEvent(event: FeedEvent, course: ImportedCourse | null): ImportedEvent {
  return {
    externalId: event.externalId,
    courseExternalId: course?.externalId ?? null,
    seriesKey: event.seriesKey,
    kind: 'other',
    format: null,
    title: event.title,
    subtitle: null,
    room:
      event.room
        ?.split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .join(', ') ?? null,
    startsAt: Date.parse(event.startsAt),
    endsAt: Date.parse(event.endsAt),
    allDay: event.allDay,
    cancelled: event.cancelled,
  };
}
