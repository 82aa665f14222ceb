import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';
import { getWeekday, type LocalDate } from '@belfry/core/time/localDate';
import { toWallTimeMs } from '@belfry/core/time/wallTime';

import { listBusyEvents, type CalendarDay } from '../calendarDays';
import type { CalendarEvent } from '../events';
import { assignLanes, groupOverlapping, type Interval, type Lane } from './assignLanes';

const DEFAULT_HOURS: Interval = { start: 8, end: 18 };
const MIN_BLOCK_HOURS = 0.5;
const WEEKEND_WEEKDAYS = [0, 6];

/** `start` and `end` are wall-clock hours of one day: 10.25 is 10:15. */
interface EventBlockLayout extends Interval, Lane {
  event: CalendarEvent;
}

export interface WeekColumn {
  day: CalendarDay;
  blocks: EventBlockLayout[];
}

interface WeekLayout {
  columns: WeekColumn[];
  hours: Interval;
  /** The hour to scroll to. The early part of an overnight event can lie above it. */
  initialHour: number;
}

/** Clamped to `day`, so from 0 to 24. */
export function getWallClockHour(epochMs: number, day: CalendarDay, timeZone: string): number {
  const { startsAt, endsAt } = day.range;
  const clampedMs = Math.min(Math.max(epochMs, startsAt), endsAt);
  // A zone look-up is slow on Hermes, and only a day with a clock change needs one.
  if (endsAt - startsAt === DAY_MS) return (clampedMs - startsAt) / HOUR_MS;
  return (toWallTimeMs(clampedMs, timeZone) - Date.parse(day.date)) / HOUR_MS;
}

/** Saturday and Sunday appear when they are today or have an event or a deadline. */
export function selectWeekDays(days: CalendarDay[], today: LocalDate): CalendarDay[] {
  return days.filter(
    (day) =>
      !WEEKEND_WEEKDAYS.includes(getWeekday(day.date)) ||
      day.date === today ||
      day.deadlines.length > 0 ||
      listBusyEvents(day).length > 0,
  );
}

function layOutDay(day: CalendarDay, timeZone: string): EventBlockLayout[] {
  const intervals = day.timedEvents.map((event) => {
    const start = Math.min(getWallClockHour(event.startsAt, day, timeZone), 24 - MIN_BLOCK_HOURS);
    const end = Math.max(getWallClockHour(event.endsAt, day, timeZone), start + MIN_BLOCK_HOURS);
    return { event, start, end };
  });
  return groupOverlapping(intervals).flatMap((group) => assignLanes(group));
}

export function layOutWeek(days: CalendarDay[], timeZone: string): WeekLayout {
  const columns = days.map((day) => ({ day, blocks: layOutDay(day, timeZone) }));
  const blocks = columns.flatMap((column) => column.blocks);
  const startingBlocks = columns.flatMap(({ day, blocks: dayBlocks }) =>
    dayBlocks.filter(({ event }) => event.startsAt >= day.range.startsAt),
  );
  const getFirstHour = (intervals: Interval[]): number =>
    Math.floor(Math.min(DEFAULT_HOURS.start, ...intervals.map(({ start }) => start)));
  const end = Math.ceil(Math.max(DEFAULT_HOURS.end, ...blocks.map((block) => block.end)));
  return {
    columns,
    hours: { start: getFirstHour(blocks), end },
    initialHour: getFirstHour(startingBlocks),
  };
}
