import type { ImportedCourse, ImportedEvent, PortalSnapshot } from '../../import/snapshot';
import type { CalendarFeed, FeedEvent } from '../icalendar/parseCalendarFeed';
import { getSemester } from './dates';
import { createIdDisambiguator } from './externalIds';
import { parseSummary } from './parseSummary';

/** A `UID` starts with the time of the download. */
const UID_TIMESTAMP_PATTERN = /^\d{8}T\d{6}Z-/;

function collectCourseTitles(feedEvents: FeedEvent[]): Map<string, string> {
  const titlesByCode = new Map<string, string>();
  for (const feedEvent of feedEvents) {
    if (feedEvent.categories.includes('GROUP')) continue;
    const { code, title } = parseSummary(feedEvent);
    if (code !== null) titlesByCode.set(code, title);
  }
  return titlesByCode;
}

function toEvents(feedEvents: FeedEvent[]): ImportedEvent[] {
  const titlesByCode = collectCourseTitles(feedEvents);
  const disambiguateId = createIdDisambiguator();
  return feedEvents.map((feedEvent) => {
    const { code, ...fields } = parseSummary(feedEvent, titlesByCode);
    return {
      ...fields,
      externalId: disambiguateId(feedEvent.externalId.replace(UID_TIMESTAMP_PATTERN, '')),
      courseExternalId: code,
      // Some courses list the dates of all their groups, so each group can be hidden separately.
      seriesKey: fields.kind === 'class' ? `${code}/${fields.subtitle ?? ''}` : null,
      room: feedEvent.room,
      startsAt: Date.parse(feedEvent.startsAt),
      endsAt: Date.parse(feedEvent.endsAt),
      allDay: feedEvent.allDay,
      cancelled: feedEvent.cancelled,
    };
  });
}

/** The median event gives the semester, because a kick-off or an exam can lie outside it. */
function toCourses(events: ImportedEvent[], timeZone: string): ImportedCourse[] {
  const codes = new Set(events.flatMap((event) => event.courseExternalId ?? []));
  return [...codes].flatMap((code) => {
    const courseEvents = events.filter((event) => event.courseExternalId === code);
    const medianEvent = courseEvents[Math.floor((courseEvents.length - 1) / 2)];
    if (!medianEvent) return [];
    const termId = getSemester(medianEvent.startsAt, timeZone);
    return { externalId: code, code, title: medianEvent.title, termId };
  });
}

export function toSnapshot(feed: CalendarFeed, timeZone: string): PortalSnapshot {
  const events = toEvents(feed.events);
  return {
    courses: toCourses(events, timeZone),
    events,
    coursework: [],
    isComplete: feed.isComplete,
  };
}
