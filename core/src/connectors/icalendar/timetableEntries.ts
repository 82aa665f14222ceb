import { groupBy } from '../../import/groupBy';
import type { ImportedCourse } from '../../import/snapshot';
import type { EventFields } from '../../model/event';
import { findFormat, isExamText } from './activityWords';
import { createFeedCourse, toPlainEvent, type FeedEntry } from './feedEntry';
import type { CalendarFeed, FeedEvent } from './parseCalendarFeed';
import { parseSummary } from './summaryConventions';

/** A title without a course code or teaching format is a course when it occurs this often. */
const MIN_CLASS_COUNT = 3;

interface Classification extends Pick<EventFields, 'format' | 'subtitle'> {
  course: ImportedCourse | null;
  isExam: boolean;
}

function classifyEvent(event: FeedEvent, productId: string | null): Classification {
  const { code, name, activity = '', group } = parseSummary(event, productId);
  const activityText = [activity, ...event.categories].join(' ');
  const isExam = isExamText(activityText);
  return {
    course: event.allDay && !isExam && code === undefined ? null : createFeedCourse(code, name),
    isExam,
    format: isExam ? null : findFormat(activityText),
    subtitle: group ?? null,
  };
}

/** USOS puts the street address in LOCATION, and the room in DESCRIPTION. */
function applyDescriptionRoom(event: FeedEvent): FeedEvent {
  const room = /^(?:Sala|Room): *(\S.*)/.exec(event.description ?? '')?.[1];
  return room === undefined ? event : { ...event, room };
}

/** CAMPUSonline lists a lecture once for each of its rooms. */
function joinParallelEvents(events: FeedEvent[]): FeedEvent[] {
  const groups = groupBy(events, ({ title, startsAt, endsAt, cancelled }) =>
    [title, startsAt, endsAt, cancelled].join('\n'),
  );
  return [...groups.values()].map((group) => {
    if (group.length === 1) return group[0];
    const rooms = new Set(group.flatMap((event) => event.room ?? []));
    const event = group.reduce((first, second) =>
      second.externalId < first.externalId ? second : first,
    );
    return { ...event, room: [...rooms].join(' / ') || null };
  });
}

function toEntry(
  event: FeedEvent,
  { course, isExam, format, subtitle }: Classification,
): FeedEntry {
  const plainEvent = toPlainEvent(event, course);
  if (course === null) return { course, event: { ...plainEvent, kind: isExam ? 'exam' : 'other' } };
  const { title } = course;
  if (isExam) {
    // Without an exam name, only the feed's title tells a midterm from a final.
    return { course, event: { ...plainEvent, kind: 'exam', ...(subtitle && { title, subtitle }) } };
  }
  const seriesKey = event.seriesKey ?? event.title;
  return { course, event: { ...plainEvent, kind: 'class', format, title, subtitle, seriesKey } };
}

export function toTimetableEntries({ events, productId }: CalendarFeed): FeedEntry[] {
  const eventsByTitle = groupBy(joinParallelEvents(events.map(applyDescriptionRoom)), (event) =>
    [event.title, event.allDay, ...event.categories].join('\n'),
  );
  const groups = [...eventsByTitle.values()].map((groupEvents) => ({
    events: groupEvents,
    ...classifyEvent(groupEvents[0], productId),
  }));
  const courseGroups = groups.filter(
    ({ course, format, isExam, events: { length } }) =>
      Boolean(course?.code ?? format) || (!isExam && length >= MIN_CLASS_COUNT),
  );
  const courseIds = new Set(courseGroups.map((group) => group.course?.externalId));

  return groups.flatMap((group) => {
    const classification = courseIds.has(group.course?.externalId)
      ? group
      : { ...group, course: null };
    return group.events.map((event) => toEntry(event, classification));
  });
}
