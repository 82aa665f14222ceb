import { compareDurations, type CalendarDay } from '../calendarDays';
import type { CalendarEvent } from '../events';
import type { Holiday } from '../holidays/holidays';
import { assignLanes, type Interval } from './assignLanes';

const MAX_EVENT_LANE_COUNT = 2;

/** `start` and `end` are column indexes; `end` is exclusive. */
export type AllDayBarLayout = Interval &
  (
    | { kind: 'event'; event: CalendarEvent }
    | { kind: 'holiday'; day: CalendarDay; holiday: Holiday }
    | { kind: 'overflow'; day: CalendarDay; count: number }
    | { kind: 'deadlines'; day: CalendarDay }
  );

function listEventBars(days: CalendarDay[]): AllDayBarLayout[] {
  const events = [...new Set(days.flatMap((day) => day.allDayEvents))].sort(compareDurations);
  return events.map((event) => ({
    kind: 'event',
    event,
    start: days.findIndex((day) => day.allDayEvents.includes(event)),
    end: days.findLastIndex((day) => day.allDayEvents.includes(event)) + 1,
  }));
}

/** The rows of bars. Short events get the few lanes first, so that breaks crowd out nothing. */
export function layOutAllDayBars(days: CalendarDay[]): AllDayBarLayout[][] {
  const columns = days.map((day, index) => ({ day, start: index, end: index + 1 }));
  const holidayBars = columns.flatMap((column) =>
    column.day.holidays.map((holiday): AllDayBarLayout => ({
      kind: 'holiday',
      ...column,
      holiday,
    })),
  );
  const bars = assignLanes([...holidayBars, ...listEventBars(days)]);
  const eventLanes = Array.from({ length: MAX_EVENT_LANE_COUNT }, (_, index) =>
    bars.filter((bar) => bar.laneIndex === index),
  );
  const omittedBars = bars.filter((bar) => bar.laneIndex >= MAX_EVENT_LANE_COUNT);
  const overflowLane = columns.flatMap((column, index): AllDayBarLayout[] => {
    const count = omittedBars.filter(({ start, end }) => start <= index && index < end).length;
    return count > 0 ? [{ kind: 'overflow', ...column, count }] : [];
  });
  const deadlineLane = columns
    .filter(({ day }) => day.deadlines.length > 0)
    .map((column): AllDayBarLayout => ({ kind: 'deadlines', ...column }));
  return [...eventLanes, overflowLane, deadlineLane].filter((lane) => lane.length > 0);
}
