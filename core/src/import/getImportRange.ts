import type { TimeRange } from '../model/primitives';
import { DAY_MS } from '../time/durations';

const PAST_DAY_COUNT = 183;
const FUTURE_DAY_COUNT = 366;

/** Covers the current term from its start, and the next one. Constant during one UTC day. */
export function getImportRange(nowMs: number): TimeRange {
  const dayStartMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  return {
    startsAt: dayStartMs - PAST_DAY_COUNT * DAY_MS,
    endsAt: dayStartMs + FUTURE_DAY_COUNT * DAY_MS,
  };
}
