import { SECOND_MS } from '@belfry/core/time/durations';

import type { Services } from '../../services/Services';

/** A longer pause between two calls counts as a suspension, which the system does not always report. */
const MAX_CALL_INTERVAL_MS = 10 * SECOND_MS;

/** Returns a function, to be polled, that tells since when the app has run without an interruption. */
export function createUptimeTracker({
  appState,
  clock,
}: Pick<Services, 'appState' | 'clock'>): () => number {
  let runningSinceMs = 0;
  let lastRunningMs = -Infinity;
  return () => {
    const nowMs = clock.getNowMs();
    if (Math.abs(nowMs - lastRunningMs) > MAX_CALL_INTERVAL_MS) runningSinceMs = nowMs;
    lastRunningMs = appState.getState().status === 'background' ? -Infinity : nowMs;
    return runningSinceMs;
  };
}
