import type { TimeRange } from '../model/primitives';

/** An `interval` without duration overlaps `range` when `range` contains its start. */
export function overlapsRange(interval: TimeRange, range: TimeRange): boolean {
  if (interval.startsAt >= range.endsAt) return false;
  return interval.startsAt >= range.startsAt || interval.endsAt > range.startsAt;
}
