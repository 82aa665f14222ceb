import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import { addLocalDays, getLocalDate, toLocalDate } from '@belfry/core/time/localDate';
import { listInstants, toWallTimeMs } from '@belfry/core/time/wallTime';
import { z } from 'zod';

/** A wall time in the university's zone, as typed. */
export const runTimeSchema = z.object({
  date: z.string(),
  hours: z.string(),
  minutes: z.string(),
  seconds: z.string(),
  /** Selects one of the two instants of a time that daylight saving repeats. */
  occurrenceIndex: z.int().nullable(),
});
export type RunTime = z.infer<typeof runTimeSchema>;

type ParsedRunTime =
  | { ok: true; runAt: number; isRepeated: boolean }
  | { ok: false; error: 'invalid_time' | 'skipped_time' | 'repeated_time' };

/** NaN unless `text` is an integer from 0 to `maximum`. */
function parseTimePart(text: string, maximum: number): number {
  return /^\d{1,2}$/.test(text) && Number(text) <= maximum ? Number(text) : NaN;
}

export function parseRunTime(time: RunTime, timeZone: string): ParsedRunTime {
  const wallTimeMs =
    Date.parse(time.date) +
    parseTimePart(time.hours, 23) * HOUR_MS +
    parseTimePart(time.minutes, 59) * MINUTE_MS +
    parseTimePart(time.seconds, 59) * SECOND_MS;
  if (Number.isNaN(wallTimeMs)) return { ok: false, error: 'invalid_time' };

  const instants = listInstants(wallTimeMs, timeZone);
  if (instants.length === 0) return { ok: false, error: 'skipped_time' };
  const isRepeated = instants.length > 1;
  const index = isRepeated ? time.occurrenceIndex : 0;
  const runAt = index === null ? undefined : instants[index];
  return runAt === undefined
    ? { ok: false, error: 'repeated_time' }
    : { ok: true, runAt, isRepeated };
}

export function toRunTime(epochMs: number, timeZone: string): RunTime {
  const wallTimeMs = toWallTimeMs(epochMs, timeZone);
  const [hours = '', minutes = '', seconds = ''] = new Date(wallTimeMs)
    .toISOString()
    .slice(11, 19)
    .split(':');
  const instants = listInstants(wallTimeMs, timeZone);
  const occurrenceIndex = instants.length > 1 ? instants.indexOf(epochMs) : null;
  return { date: toLocalDate(wallTimeMs), hours, minutes, seconds, occurrenceIndex };
}

export function getDefaultRunTime(nowMs: number, timeZone: string): RunTime {
  const date = addLocalDays(getLocalDate(nowMs, timeZone), 1);
  return { date, hours: '08', minutes: '00', seconds: '00', occurrenceIndex: null };
}
