import { overlapsRange } from '../../import/overlapsRange';
import type { ImportedEvent } from '../../import/snapshot';
import type { TimeRange } from '../../model/primitives';
import { getDayRange } from '../../time/localDate';
import { classifyCourseEvent, deduplicateEvents } from '../courseEvents';
import type { PortalContext } from '../portalContext';
import { createRangeQuery, fetchList, type QueryParameter } from './apiClient';
import { calendarEventSchema, type CanvasEvent } from './schemas';

/** Canvas ignores further context codes without an error. */
const MAX_CONTEXT_CODE_COUNT = 10;

/** Null stands for a calendar that the user cannot access. */
type EventList = CanvasEvent[] | null;

/** One inaccessible calendar fails the whole request; each is then requested separately. */
async function fetchCalendars(
  context: PortalContext,
  contextCodes: string[],
  range: TimeRange,
): Promise<EventList[]> {
  const events = await fetchList(context, calendarEventSchema, '/calendar_events', [
    ['type', 'event'],
    ['excludes[]', 'description'],
    ['excludes[]', 'child_events'],
    ...contextCodes.map((code): QueryParameter => ['context_codes[]', code]),
    ...createRangeQuery(range),
  ]);
  if (events !== null || contextCodes.length === 1) return [events];

  const eventLists: EventList[] = [];
  for (const code of contextCodes) {
    eventLists.push(...(await fetchCalendars(context, [code], range)));
  }
  return eventLists;
}

/** Null for an undated event. */
function getEventRange(event: CanvasEvent, timeZone: string): TimeRange | null {
  if (event.all_day && event.all_day_date) return getDayRange(event.all_day_date, timeZone);
  if (!event.start_at) return null;
  return { startsAt: event.start_at, endsAt: event.end_at ?? event.start_at };
}

/** An event of a section or an appointment names its courses in `effective_context_code`. */
function findCourseId(event: CanvasEvent, courseIds: string[]): string | null {
  const contextCodes = (event.effective_context_code ?? event.context_code).split(',');
  return courseIds.find((courseId) => contextCodes.includes(`course_${courseId}`)) ?? null;
}

/** Null for an event that Canvas does not show, such as the hidden parent of section events. */
function toImportedEvent(
  event: CanvasEvent,
  courseIds: string[],
  timeZone: string,
): ImportedEvent | null {
  const eventRange = getEventRange(event, timeZone);
  if (eventRange === null || event.hidden || event.workflow_state === 'deleted') return null;
  const courseExternalId = findCourseId(event, courseIds);
  const title = event.title?.trim() ?? '';
  return {
    externalId: event.id,
    courseExternalId,
    seriesKey: event.series_uuid ?? null,
    ...classifyCourseEvent(title, courseExternalId),
    title,
    subtitle: null,
    room: event.location_name || event.location_address || null,
    ...eventRange,
    allDay: event.all_day ?? false,
    cancelled: false,
  };
}

/** Reads the personal calendar and those of `courseIds`. */
export async function fetchEvents(
  context: PortalContext,
  userId: string,
  courseIds: string[],
  range: TimeRange,
): Promise<{ events: ImportedEvent[]; isComplete: boolean }> {
  const contextCodes = [`user_${userId}`, ...courseIds.map((courseId) => `course_${courseId}`)];
  const eventLists: EventList[] = [];
  for (let index = 0; index < contextCodes.length; index += MAX_CONTEXT_CODE_COUNT) {
    const batch = contextCodes.slice(index, index + MAX_CONTEXT_CODE_COUNT);
    eventLists.push(...(await fetchCalendars(context, batch, range)));
  }
  const events = deduplicateEvents(eventLists.flatMap((eventList) => eventList ?? []))
    .flatMap((event) => toImportedEvent(event, courseIds, context.timeZone) ?? [])
    .filter((event) => overlapsRange(event, range));
  return { events, isComplete: !eventLists.includes(null) };
}
