import { groupBy } from '../../import/groupBy';
import type { ImportedCourse, PortalSnapshot } from '../../import/snapshot';
import { toSnapshot as toTissSnapshot } from '../tiss/toSnapshot';
import { isTissProduct } from './eventDefinition';
import type { FeedEntry } from './feedEntry';
import { isCanvasEvent, toCanvasEntry, toMoodleEntry } from './learningPlatformEntries';
import type { CalendarFeed, FeedEvent } from './parseCalendarFeed';
import { toTimetableEntries } from './timetableEntries';

function normalizeTitle(event: FeedEvent): FeedEvent {
  return { ...event, title: event.title.replace(/[\s\0]+/g, ' ').trim() };
}

function listEntries(feed: CalendarFeed): FeedEntry[] {
  if (/moodle/i.test(feed.productId ?? '')) return feed.events.map(toMoodleEntry);
  if (feed.events.some(isCanvasEvent)) return feed.events.map(toCanvasEntry);
  return toTimetableEntries(feed);
}

/** Events with one course code can have different titles; the most frequent one names the course. */
function selectMostFrequent(courses: ImportedCourse[]): ImportedCourse {
  const groups = [...groupBy(courses, (course) => course.title).values()];
  return groups.reduce((first, second) => (second.length > first.length ? second : first))[0];
}

export function createFeedSnapshot(feed: CalendarFeed, timeZone: string): PortalSnapshot {
  if (isTissProduct(feed.productId)) return toTissSnapshot(feed, timeZone);
  const entries = listEntries({ ...feed, events: feed.events.map(normalizeTitle) });
  const courses = entries.flatMap((entry) => entry.course ?? []);
  return {
    courses: [...groupBy(courses, (course) => course.externalId).values()].map(selectMostFrequent),
    events: entries.flatMap((entry) => entry.event ?? []),
    coursework: entries.flatMap((entry) => entry.coursework ?? []),
    isComplete: feed.isComplete,
  };
}
