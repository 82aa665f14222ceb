import type { TimeRange } from '../model/primitives';
import { DAY_MS } from './durations';
import { toEpochMs, toWallTimeMs } from './wallTime';

/** A calendar day without a zone, as `yyyy-MM-dd`. `Date.parse` gives its midnight wall time. */
export type LocalDate = string;

export function toLocalDate(wallTimeMs: number): LocalDate {
  return new Date(wallTimeMs).toISOString().slice(0, 10);
}

export function getLocalDate(epochMs: number, timeZone: string): LocalDate {
  return toLocalDate(toWallTimeMs(epochMs, timeZone));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addLocalDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  const midnightMs = Date.parse(date);
  return {
    startsAt: toEpochMs(midnightMs, timeZone),
    endsAt: toEpochMs(midnightMs + DAY_MS, timeZone),
  };
}
