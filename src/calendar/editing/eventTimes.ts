import type { EventFields } from '@belfry/core/model/event';
import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';
import { getEventDates } from '@belfry/core/time/eventDates';
import { getLocalDate, type LocalDate } from '@belfry/core/time/localDate';
import { getMidnightMs, toEpochMs, toWallTimeMs } from '@belfry/core/time/wallTime';

const DEFAULT_START_HOUR = 9;
export const DEFAULT_DURATION_MS = HOUR_MS;

type TimeFields = Pick<EventFields, 'allDay' | 'startsAt' | 'endsAt'>;

/** Wall times. An all-day event ignores their time of day, and `endMs` lies on its last day. */
export interface EventTimes {
  allDay: boolean;
  startMs: number;
  endMs: number;
}

export function toEventTimes(fields: TimeFields, timeZone: string): EventTimes {
  const { allDay, startsAt, endsAt } = fields;
  if (!allDay) {
    return {
      allDay,
      startMs: toWallTimeMs(startsAt, timeZone),
      endMs: toWallTimeMs(endsAt, timeZone),
    };
  }
  const [firstDate, lastDate] = getEventDates(fields, timeZone);
  // These times of day apply when the student switches "All day" off.
  const timeOfDayMs = DEFAULT_START_HOUR * HOUR_MS;
  return {
    allDay,
    startMs: Date.parse(firstDate) + timeOfDayMs,
    endMs: Date.parse(lastDate) + timeOfDayMs + DEFAULT_DURATION_MS,
  };
}

export function toTimeFields({ allDay, startMs, endMs }: EventTimes, timeZone: string): TimeFields {
  const startsAt = toEpochMs(allDay ? getMidnightMs(startMs) : startMs, timeZone);
  const endsAt = toEpochMs(allDay ? getMidnightMs(endMs) + DAY_MS : endMs, timeZone);
  // A start that daylight saving skips moves forward, possibly past the end.
  return { allDay, startsAt, endsAt: Math.max(startsAt, endsAt) };
}

export function shiftTimes(times: EventTimes, offsetMs: number): EventTimes {
  return { ...times, startMs: times.startMs + offsetMs, endMs: times.endMs + offsetMs };
}

/** Keeps the duration. */
export function setStart(times: EventTimes, startMs: number): EventTimes {
  return shiftTimes(times, startMs - times.startMs);
}

/** In an event of under 24 hours, an end time before the start time means the next day. */
export function setEndTime(times: EventTimes, endMs: number): EventTimes {
  if (times.endMs - times.startMs >= DAY_MS) return { ...times, endMs };
  const sameDayEndMs = getMidnightMs(times.startMs) + endMs - getMidnightMs(endMs);
  return { ...times, endMs: sameDayEndMs < times.startMs ? sameDayEndMs + DAY_MS : sameDayEndMs };
}

export function getHourStartsAt(date: LocalDate, hour: number, timeZone: string): number {
  return toEpochMs(Date.parse(date) + hour * HOUR_MS, timeZone);
}

/** The next full hour today, which is the default `date`; the morning of any other day. */
export function getDefaultStartsAt(nowMs: number, timeZone: string, date?: LocalDate): number {
  const today = getLocalDate(nowMs, timeZone);
  if (date !== undefined && date !== today) {
    return getHourStartsAt(date, DEFAULT_START_HOUR, timeZone);
  }
  const currentHour = new Date(toWallTimeMs(nowMs, timeZone)).getUTCHours();
  return getHourStartsAt(today, currentHour + 1, timeZone);
}
