import type { EventFields } from '../model/event';

type EventCategory = Pick<EventFields, 'kind' | 'format'>;

const OTHER_CATEGORY: EventCategory = { kind: 'other', format: null };

/** The first matching pattern applies. */
const CATEGORY_PATTERNS: [RegExp, EventCategory][] = [
  [/\b(review|registration)\b|einsicht|anmeldung|vorbereitung/i, OTHER_CATEGORY],
  [/\b(exam|midterm)\b|(prüfung|klausur)\b/i, { kind: 'exam', format: null }],
  [/\b(lecture|vorlesung)\b/i, { kind: 'class', format: 'lecture' }],
  [/\b(lab|praktikum)\b/i, { kind: 'class', format: 'lab' }],
  [/\bseminar\b/i, { kind: 'class', format: 'seminar' }],
  [/\b(tutorial|tutorium|recitation)\b|übung\b/i, { kind: 'class', format: 'tutorial' }],
];

/** Moodle and Canvas have no event type for a class or an exam, so only `title` can name one. */
export function classifyCourseEvent(title: string, courseExternalId: string | null): EventCategory {
  if (courseExternalId === null) return OTHER_CATEGORY;
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(title))?.[1] ?? OTHER_CATEGORY;
}

/** A portal lists an event once for each of its days or calendars. */
export function deduplicateEvents<Event extends { id: unknown }>(events: Event[]): Event[] {
  return [...new Map(events.map((event) => [event.id, event])).values()];
}
