import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';

/** 1 s after the first failure, doubling up to 1 min. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS);
}
