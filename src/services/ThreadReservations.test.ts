import { systemClock } from '@belfry/core/time/clock';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ThreadReservations } from './ThreadReservations';

let reservations;
let releaseRange;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  reservations = new ThreadReservations(systemClock);
  releaseRange = reservations.reserveRange({ startsAt: 1000, endsAt: 4000 });
});
afterEach(() => vi.useRealTimers());

it('runs a task at once before the reserved range', () => {
  const task = vi.fn();
  vi.advanceTimersByTime(999);

  reservations.runOrDefer(task);

  expect(task).toHaveBeenCalledOnce();
});

it('defers a task to the end of the reserved range', () => {
  const runTimes = [];
  vi.advanceTimersByTime(1000);

  reservations.runOrDefer(() => runTimes.push(Date.now()));
  vi.runAllTimers();

  expect(runTimes).toEqual([4000]);
});

it('runs deferred tasks in order when the range is released early', () => {
  const names = [];
  vi.advanceTimersByTime(2000);
  reservations.runOrDefer(() => names.push('first'));
  reservations.runOrDefer(() => names.push('second'));

  releaseRange();

  expect(names).toEqual(['first', 'second']);
});

it('defers a task until the last of two overlapping ranges ends', () => {
  const runTimes = [];
  reservations.reserveRange({ startsAt: 3000, endsAt: 6000 });
  vi.advanceTimersByTime(2000);

  reservations.runOrDefer(() => runTimes.push(Date.now()));
  vi.runAllTimers();

  expect(runTimes).toEqual([6000]);
});
