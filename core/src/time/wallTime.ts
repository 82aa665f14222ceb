/**
 * Conversions between instants and wall-clock times. A wall time is the clock reading encoded as if
 * it were UTC: 08:00 on 13 January 2027, in any zone, is `Date.UTC(2027, 0, 13, 8)`.
 */
import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS, WEEK_MS } from './durations';

// `tzOffset` calls Intl.DateTimeFormat, which is a slow polyfill on Hermes.
const offsetCache = new Map<string, number>();

function getCachedOffsetMs(epochMs: number, timeZone: string): number {
  const cacheKey = `${timeZone}@${epochMs}`;
  let offsetMs = offsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    offsetMs = tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;
    offsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** The offset of `timeZone` from UTC at `epochMs`; NaN for an unknown zone. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const weekStartMs = Math.floor(epochMs / WEEK_MS) * WEEK_MS;
  const offsetMs = getCachedOffsetMs(weekStartMs, timeZone);
  const hasTransition = offsetMs !== getCachedOffsetMs(weekStartMs + WEEK_MS, timeZone);
  return hasTransition ? getCachedOffsetMs(epochMs, timeZone) : offsetMs;
}

export function toWallTimeMs(epochMs: number, timeZone: string): number {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

export function getMidnightMs(wallTimeMs: number): number {
  return Math.floor(wallTimeMs / DAY_MS) * DAY_MS;
}

/** Ascending: none for a time that daylight saving skips, two for one that it repeats. */
export function listInstants(wallTimeMs: number, timeZone: string): number[] {
  const beforeMs = wallTimeMs - getOffsetMs(wallTimeMs - DAY_MS, timeZone);
  const afterMs = wallTimeMs - getOffsetMs(wallTimeMs + DAY_MS, timeZone);
  if (beforeMs === afterMs) return [beforeMs];
  return [beforeMs, afterMs].filter((epochMs) => toWallTimeMs(epochMs, timeZone) === wallTimeMs);
}

/** A skipped or repeated time uses the offset before the transition (RFC 5545, section 3.3.5). */
export function toEpochMs(wallTimeMs: number, timeZone: string): number {
  return (
    listInstants(wallTimeMs, timeZone)[0] ?? wallTimeMs - getOffsetMs(wallTimeMs - DAY_MS, timeZone)
  );
}
