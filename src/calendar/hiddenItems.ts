import { groupBy } from '@belfry/core/import/groupBy';
import type { EventRecord } from '@belfry/core/model/event';
import { useStore } from 'zustand';

import { getCourseCollection } from '../courses/courseCollection';
import { findCourse, useCourses, type Course, type CoursesById } from '../courses/courses';
import { useAccount, type AccountScope } from '../services/scopes';
import { updateEvents } from './editing/eventRecords';
import { getEventCollection } from './eventCollection';
import { resolveEvent, type CalendarEvent } from './events';

/** A hidden course, or the hidden events of one series with the first of them as `subject`. */
export type HiddenItem =
  | { kind: 'course'; subject: Course }
  | { kind: 'events'; subject: CalendarEvent; events: CalendarEvent[] };

/** Omits the events of a hidden course, because restoring them would show nothing. */
function selectHiddenItems(records: EventRecord[], courses: CoursesById): HiddenItem[] {
  const hiddenCourses = [...courses.values()].filter((course) => course.hidden);
  const hiddenEvents = records
    .filter((record) => record.hidden && !record.deleted)
    .map((record) => resolveEvent(record, courses))
    .filter((event) => !findCourse(courses, event.courseId)?.hidden);
  const series = [...groupBy(hiddenEvents, (event) => event.seriesId ?? event.id).values()];
  return [
    ...hiddenCourses.map((subject): HiddenItem => ({ kind: 'course', subject })),
    ...series.map((events): HiddenItem => ({ kind: 'events', subject: events[0], events })),
  ];
}

export function useHiddenItems(): HiddenItem[] {
  const { records } = useStore(getEventCollection(useAccount()).store);
  return selectHiddenItems([...records.values()], useCourses());
}

export function restoreItem(account: AccountScope, item: HiddenItem): void {
  if (item.kind === 'events') updateEvents(account, item.events, { hidden: false });
  else getCourseCollection(account).update(item.subject.id, { hidden: false });
}
