import { DAY_MS, WEEK_MS } from '@belfry/core/time/durations';
import { addLocalDays, getDayRange, getLocalDate } from '@belfry/core/time/localDate';

import { buildCalendarDay, type CalendarData, type CalendarDay } from '../calendar/calendarDays';
import { isTimedEvent, selectUpcomingEvents, type CalendarEvent } from '../calendar/events';
import { isDueSoon, type CourseworkItem } from '../coursework/coursework';
import { findRecentChange } from '../coursework/describeDeadline';

const NEXT_EVENT_COUNT = 3;
const MAX_ALL_DAY_EVENT_COUNT = 2;
const RECENT_CHANGE_AGE_MS = 2 * DAY_MS;

export interface HomeContent {
  today: CalendarDay;
  /** The next three timed events, which include one in progress. */
  nextEvents: CalendarEvent[];
  /** The first of `nextEvents` if it is today, or tomorrow once today's events are over. */
  featuredEvent: CalendarEvent | undefined;
  isFreeDay: boolean;
  /** Shown in addition to `nextEvents`, so that a term break displaces no class. */
  allDayEvents: CalendarEvent[];
  changedEvents: CalendarEvent[];
  /** New or moved deadlines beyond `deadlines`, whose rows mark a change themselves. */
  changedDeadlines: CourseworkItem[];
  deadlines: CourseworkItem[];
  nextExam: CalendarEvent | undefined;
}

/** A change is shown while it is recent, and again in the week before its old or new time. */
function hasRelevantChange({ change, startsAt }: CalendarEvent, nowMs: number): boolean {
  if (change === null) return false;
  const isSoon = Math.min(startsAt, change.previousStartsAt) < nowMs + WEEK_MS;
  return isSoon || nowMs - change.detectedAt < RECENT_CHANGE_AGE_MS;
}

function isDistantChange(item: CourseworkItem, nowMs: number): boolean {
  const isDistant = item.dueAt !== null && item.dueAt > nowMs && !isDueSoon(item, nowMs);
  return isDistant && findRecentChange(item, nowMs) !== null;
}

function selectAllDayEvents(events: CalendarEvent[], maxStartsAt = Infinity): CalendarEvent[] {
  const allDayEvents = events.filter(
    (event) => event.startsAt <= maxStartsAt && !event.cancelled && !isTimedEvent(event),
  );
  // Those that end first come first, so a long break gives way to a single day.
  allDayEvents.sort((first, second) => first.endsAt - second.endsAt);
  return allDayEvents.slice(0, MAX_ALL_DAY_EVENT_COUNT);
}

export function selectHomeContent(data: CalendarData, nowMs: number): HomeContent {
  const today = buildCalendarDay(data, getLocalDate(nowMs, data.timeZone));
  const remainingEvents = data.events.filter((event) => event.endsAt > nowMs);
  const nextEvents = selectUpcomingEvents(remainingEvents, nowMs).slice(0, NEXT_EVENT_COUNT);
  const isFreeDay = today.timedEvents.every((event) => event.cancelled);
  const featuredRange = isFreeDay
    ? today.range
    : getDayRange(addLocalDays(today.date, 1), data.timeZone);
  return {
    today,
    nextEvents,
    featuredEvent: nextEvents.find((event) => event.startsAt < featuredRange.endsAt),
    isFreeDay,
    allDayEvents: selectAllDayEvents(remainingEvents, nextEvents[NEXT_EVENT_COUNT - 1]?.startsAt),
    changedEvents: remainingEvents.filter((event) => hasRelevantChange(event, nowMs)),
    changedDeadlines: data.coursework.filter((item) => isDistantChange(item, nowMs)),
    deadlines: data.coursework.filter((item) => isDueSoon(item, nowMs)),
    nextExam: remainingEvents.find((event) => event.kind === 'exam' && !event.cancelled),
  };
}
