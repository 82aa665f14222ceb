import type { ImportedEvent } from '../../import/snapshot';
import type { TimeRange } from '../../model/primitives';
import { PortalError } from '../../portal/PortalError';
import { DAY_MS } from '../../time/durations';
import { classifyCourseEvent } from '../courseEvents';
import type { PortalContext } from '../portalContext';
import { callFunctions, parseResult, type AjaxCall } from './ajaxClient';
import { monthEventsSchema, type MoodleCourse, type MoodleEvent } from './schemas';

/** The site's own course selects all of the user's courses. */
const SITE_COURSE_ID = 1;

/** The count of months since January of year 0. */
type MonthIndex = number;

function getMonthIndex(epochMs: number): MonthIndex {
  const date = new Date(epochMs);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Months follow the time zone of the user's profile, so `range` is extended by a day at each end. */
export function listMonths(range: TimeRange): MonthIndex[] {
  const firstMonth = getMonthIndex(range.startsAt - DAY_MS);
  const monthCount = getMonthIndex(range.endsAt + DAY_MS) - firstMonth + 1;
  return Array.from({ length: Math.max(monthCount, 0) }, (_, offset) => firstMonth + offset);
}

function createMonthCall(monthIndex: MonthIndex): AjaxCall {
  return {
    methodname: 'core_calendar_get_calendar_monthly_view',
    args: {
      year: Math.floor(monthIndex / 12),
      month: (monthIndex % 12) + 1,
      courseid: SITE_COURSE_ID,
      includenavigation: false,
      mini: true,
    },
  };
}

/** Each event embeds a course image of up to 16 KB, so a batch past the size limit is halved. */
export async function fetchEvents(
  context: PortalContext,
  months: MonthIndex[],
): Promise<MoodleEvent[]> {
  try {
    const results = await callFunctions(context, months.map(createMonthCall));
    return results.flatMap((result) => parseResult(monthEventsSchema, result));
  } catch (error) {
    const isTooLarge = error instanceof PortalError && error.failure === 'response_too_large';
    if (!isTooLarge || months.length === 1) throw error;
    const middleIndex = Math.ceil(months.length / 2);
    return [
      ...(await fetchEvents(context, months.slice(0, middleIndex))),
      ...(await fetchEvents(context, months.slice(middleIndex))),
    ];
  }
}

export function toImportedEvent(event: MoodleEvent, courses: MoodleCourse[]): ImportedEvent {
  const course = courses.find(({ id }) => id === event.course?.id);
  const courseExternalId = course ? String(course.id) : null;
  return {
    externalId: String(event.id),
    courseExternalId,
    seriesKey: event.repeatid ? String(event.repeatid) : null,
    ...classifyCourseEvent(event.name, courseExternalId),
    title: event.name,
    subtitle: event.groupname || null,
    room: event.location || null,
    startsAt: event.timestart,
    endsAt: event.timestart + event.timeduration,
    allDay: false,
    cancelled: false,
  };
}
