import type { TimeRange, Unsubscribe } from '@belfry/core/model/primitives';
import type { Clock } from '@belfry/core/time/clock';

import { memoizeByScope } from './scopes';
import type { Services } from './Services';

/** Keeps rendering and storage work off the JavaScript thread while a time-critical request is due. */
export class ThreadReservations {
  private readonly ranges = new Set<TimeRange>();
  private readonly deferredTasks: (() => void)[] = [];

  constructor(private readonly clock: Pick<Clock, 'getNowMs'>) {}

  /** The reservation ends with `range`, or earlier when the result is called. */
  reserveRange(range: TimeRange): Unsubscribe {
    const releaseRange = (): void => {
      clearTimeout(timer);
      this.ranges.delete(range);
      for (const task of this.deferredTasks.splice(0)) this.runOrDefer(task);
    };
    const timer = setTimeout(releaseRange, range.endsAt - this.clock.getNowMs());
    this.ranges.add(range);
    return releaseRange;
  }

  /** Runs `task` now, or after the current reservation. Deferred tasks keep their order. */
  runOrDefer(task: () => void): void {
    const nowMs = this.clock.getNowMs();
    if ([...this.ranges].some((range) => nowMs >= range.startsAt)) this.deferredTasks.push(task);
    else task();
  }
}

export const getThreadReservations = memoizeByScope(
  (services: Services) => new ThreadReservations(services.clock),
);
