import { getSendTimeMs, type ClockEstimate } from '@belfry/core/registration/clockEstimate';
import type { JobRunner } from '@belfry/core/registration/JobRunner';
import { measureClock } from '@belfry/core/registration/measureClock';
import { PortalClient } from '@belfry/core/portal/PortalClient';
import { SECOND_MS } from '@belfry/core/time/durations';

import type { SessionServices } from '../university/SessionServices';

/** On either side of an opening, Firestore's client must leave the event loop to the attempts. */
const WRITE_PAUSE_MS = SECOND_MS;

type TimingServices = Pick<SessionServices, 'clock' | 'transport'>;

/** The timing that the connections of one batch share. */
export class BatchTiming {
  private readonly estimates = new Map<string, Promise<ClockEstimate | null>>();
  private readonly sendTimesMs: number[] = [];
  private readonly services: TimingServices;

  constructor(services: TimingServices) {
    this.services = services;
  }

  /** Measures once for each portal and opening. */
  getClockEstimate(runner: JobRunner, runAt: number): Promise<ClockEstimate | null> {
    const key = `${runner.context.portal.baseUrl} ${runAt}`;
    const estimate = this.estimates.get(key) ?? this.measureSharedClock(runner, runAt);
    this.estimates.set(key, estimate);
    return estimate;
  }

  /** Resolves when a Firestore write cannot delay the requests of an opening. */
  async waitUntilWritable(): Promise<void> {
    const { clock } = this.services;
    const nowMs = clock.getNowMs();
    const sendTimeMs = this.sendTimesMs.find((timeMs) => Math.abs(timeMs - nowMs) < WRITE_PAUSE_MS);
    if (sendTimeMs !== undefined) await clock.sleep(sendTimeMs + WRITE_PAUSE_MS - nowMs);
  }

  /** The measurement serves other students too, so it uses neither the cookies nor the lease of `runner`. */
  private async measureSharedClock(
    runner: JobRunner,
    runAt: number,
  ): Promise<ClockEstimate | null> {
    const client = new PortalClient(this.services.transport, runner.context.portal.baseUrl);
    const estimate = await measureClock(
      { ...runner, context: { ...runner.context, client }, isAborted: () => false },
      runAt,
    );
    this.sendTimesMs.push(getSendTimeMs(runAt, estimate));
    return estimate;
  }
}
