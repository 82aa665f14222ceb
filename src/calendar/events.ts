import type { CourseColor, CourseRecord } from '@belfry/core/model/course';
import type { EventFields, EventRecord } from '@belfry/core/model/event';
import { resolveFields } from '@belfry/core/model/recordPatch';
import { DAY_MS } from '@belfry/core/time/durations';
import { useStore } from 'zustand';

import { getCourseCollection } from '../courses/courseCollection';
import { findCourse, selectCourses, type CoursesById } from '../courses/courses';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { getEventCollection } from './eventCollection';

type EventRecords = ReadonlyMap<string, EventRecord>;
type CourseRecords = ReadonlyMap<string, CourseRecord>;

/** An event as the student sees it. `title` can be empty: display it with `getEventTitle`. */
export interface CalendarEvent
  extends EventFields, Pick<EventRecord, 'id' | 'source' | 'sourceId' | 'seriesId' | 'change'> {
  color: CourseColor;
}

export function resolveEvent(record: EventRecord, courses: CoursesById): CalendarEvent {
  const { id, source, sourceId, seriesId, change } = record;
  const fields = resolveFields(record);
  const course = findCourse(courses, fields.courseId);
  return Object.assign(fields, {
    id,
    source,
    sourceId,
    seriesId,
    change,
    courseId: course?.id ?? null,
    title: fields.title || (course?.title ?? ''),
    color: course?.color ?? 'slate',
  });
}

/** The events that are neither deleted nor hidden, ordered by start. Includes cancelled ones. */
export function selectEvents(records: EventRecords, courseRecords: CourseRecords): CalendarEvent[] {
  const courses = selectCourses(courseRecords);
  return [...records.values()]
    .filter((record) => !record.deleted && !record.hidden)
    .map((record) => resolveEvent(record, courses))
    .filter((event) => !findCourse(courses, event.courseId)?.hidden)
    .sort((first, second) => first.startsAt - second.startsAt);
}

const selectEventsCached = memoizeByScope((records: EventRecords) =>
  memoizeByScope((courses: CourseRecords) => selectEvents(records, courses)),
);

/** The result of `selectEvents`. It keeps its identity until an event or a course changes. */
export function listEvents(account: AccountScope): CalendarEvent[] {
  const { records } = getEventCollection(account).store.getState();
  return selectEventsCached(records)(getCourseCollection(account).store.getState().records);
}

export function useEvents(): CalendarEvent[] {
  const account = useAccount();
  const { records } = useStore(getEventCollection(account).store);
  return selectEventsCached(records)(useStore(getCourseCollection(account).store).records);
}

/** False for an all-day event and for one of 24 hours or more, such as a term break. */
export function isTimedEvent(event: Pick<EventFields, 'allDay' | 'startsAt' | 'endsAt'>): boolean {
  return !event.allDay && event.endsAt - event.startsAt < DAY_MS;
}

/** The timed events that take place and have not ended. Home and the widgets share it. */
export function selectUpcomingEvents(events: CalendarEvent[], nowMs: number): CalendarEvent[] {
  return events.filter((event) => event.endsAt > nowMs && !event.cancelled && isTimedEvent(event));
}
