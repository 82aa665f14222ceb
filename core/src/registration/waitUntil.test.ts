import { expect, it } from 'vitest';

import { createVirtualClock } from '../../../test/support/registration/scriptedPortal';
import { waitUntil } from './waitUntil';

const FRAME_MS = 1000 / 60;
const OPTIONS = { timerResolutionMs: 20, isAborted: () => false };

/** Timers fire on 60 Hz frames, and a read of the clock takes 0.01 ms. */
function createFrameClock() {
  let nowMs = 0;
  return {
    getNowMs: () => Math.floor((nowMs += 0.01)),
    sleep: async (durationMs) => {
      nowMs = Math.ceil((nowMs + durationMs) / FRAME_MS) * FRAME_MS;
    },
  };
}

it.each([5, 1001, 2509, 60_016])(
  'ends at %i ms exactly on 60 Hz frame timers',
  async (targetMs) => {
    const clock = createFrameClock();

    await waitUntil(clock, targetMs, OPTIONS);

    expect(clock.getNowMs()).toBe(targetMs);
  },
);

it('follows a wall clock that is set back during the wait', async () => {
  const clock = createVirtualClock(0);

  const waiting = waitUntil(clock, 10_000, OPTIONS);
  clock.nowMs -= 3000;
  await waiting;

  expect(clock.getNowMs()).toBe(10_000);
});

it('ends within a second of being aborted', async () => {
  const clock = createVirtualClock(0);

  await waitUntil(clock, 60_000, { ...OPTIONS, isAborted: () => clock.nowMs > 2500 });

  expect(clock.getNowMs()).toBe(3000);
});
