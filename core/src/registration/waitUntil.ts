import type { Clock } from '../time/clock';
import { SECOND_MS } from '../time/durations';

/** Timers do not follow a change of the wall clock, so the clock is read again this often. */
const MAX_SLEEP_MS = SECOND_MS;
/** More reads than any processor makes in 1 ms; a stopped clock must not block the thread. */
const MAX_SPIN_COUNT = 200_000;

interface WaitOptions {
  /** How late a timer can fire. The thread is blocked for at most this long before `targetMs`. */
  timerResolutionMs: number;
  isAborted: () => boolean;
}

/** Returns false when the clock did not advance. */
function spinUntilNextMs(clock: Clock): boolean {
  const startMs = clock.getNowMs();
  for (let spinCount = 0; spinCount < MAX_SPIN_COUNT; spinCount++) {
    if (clock.getNowMs() !== startMs) return true;
  }
  return false;
}

/** Resolves before `targetMs` only when aborted. */
export async function waitUntil(
  clock: Clock,
  targetMs: number,
  { timerResolutionMs, isAborted }: WaitOptions,
): Promise<void> {
  while (!isAborted()) {
    const remainingMs = targetMs - clock.getNowMs();
    if (remainingMs <= 0) return;
    if (remainingMs > timerResolutionMs) {
      await clock.sleep(Math.min(remainingMs - timerResolutionMs, MAX_SLEEP_MS));
    } else if (!spinUntilNextMs(clock)) {
      await clock.sleep(remainingMs);
    }
  }
}
