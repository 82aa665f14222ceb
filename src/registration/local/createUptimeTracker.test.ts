import { expect, it } from 'vitest';

import { createUptimeTracker } from './createUptimeTracker';

/** Polls a tracker at each time of `statusByTimeMs`, and returns its last result. */
function pollTracker(statusByTimeMs) {
  const state = {};
  const getRunningSinceMs = createUptimeTracker({
    clock: { getNowMs: () => state.nowMs },
    appState: { getState: () => state },
  });
  const results = Object.entries(statusByTimeMs).map(([timeMs, status]) => {
    Object.assign(state, { nowMs: Number(timeMs), status });
    return getRunningSinceMs();
  });
  return results.at(-1);
}

it('keeps the time of the first call while the app runs', () => {
  expect(pollTracker({ 1000: 'active', 2000: 'inactive', 3000: 'active' })).toBe(1000);
});

it('restarts when the app returns from the background', () => {
  expect(pollTracker({ 1000: 'active', 2000: 'background', 3000: 'active' })).toBe(3000);
});

it('restarts after a suspension that the system did not report', () => {
  expect(pollTracker({ 1000: 'active', 60_000: 'active' })).toBe(60_000);
});
