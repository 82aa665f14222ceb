import { MINUTE_MS, SECOND_MS } from '../time/durations';

/** The first request aims at least this far past the opening. */
const MIN_MARGIN_MS = 10;
/** The margin that remains if the offset is at its lower bound. */
const MIN_WORST_CASE_MARGIN_MS = 5;
/** With fewer samples, even the fastest one can include a handshake or a delay. */
const MIN_ROUND_TRIP_SAMPLE_COUNT = 3;
const MAX_PLAUSIBLE_OFFSET_MS = 4 * MINUTE_MS;

export interface ClockSample {
  /** By the runner's clock. */
  sentAt: number;
  roundTripMs: number;
  /** The `Date` header: the portal's time, rounded down to a second. */
  portalDateMs: number;
}

/**
 * The arrival offset is the portal's time when a request arrives, minus the runner's time when it
 * was sent. It includes the outbound latency, so the two directions need not be equally fast.
 */
export interface ClockEstimate {
  arrivalOffsetMs: number;
  /** The true arrival offset is within this distance of `arrivalOffsetMs`. */
  uncertaintyMs: number;
  roundTripMs: number;
  jitterMs: number;
}

/** Null when `samples` is empty or does not come from a running clock, as with a cached header. */
export function estimateClock(samples: ClockSample[]): ClockEstimate | null {
  if (samples.length === 0) return null;
  const roundTrips = samples.map((sample) => sample.roundTripMs).sort((a, b) => a - b);
  const [fastestMs = 0] = roundTrips;
  const medianMs = roundTrips[Math.floor((samples.length - 1) / 2)] ?? 0;
  const undelayedMs = samples.length >= MIN_ROUND_TRIP_SAMPLE_COUNT ? fastestMs : 0;

  // All of a sample's delay may have been outbound, so it is subtracted from the lower bound.
  const lowerBoundMs = Math.max(
    ...samples.map(
      ({ portalDateMs, sentAt, roundTripMs }) =>
        portalDateMs - sentAt - (roundTripMs - undelayedMs),
    ),
  );
  const upperBoundMs = Math.min(
    ...samples.map(({ portalDateMs, sentAt }) => portalDateMs + SECOND_MS - sentAt),
  );
  const arrivalOffsetMs = (lowerBoundMs + upperBoundMs) / 2;
  if (lowerBoundMs - upperBoundMs > SECOND_MS) return null;
  if (Math.abs(arrivalOffsetMs) > MAX_PLAUSIBLE_OFFSET_MS) return null;
  return {
    arrivalOffsetMs,
    // The bounds cross when the servers behind a load balancer disagree.
    uncertaintyMs: Math.abs(upperBoundMs - lowerBoundMs) / 2,
    roundTripMs: fastestMs,
    jitterMs: medianMs - fastestMs,
  };
}

/** The first send time from `earliestMs` on whose `Date` header halves the uncertainty. */
export function getProbeTimeMs({ arrivalOffsetMs }: ClockEstimate, earliestMs: number): number {
  const secondBoundaryMs = Math.ceil((earliestMs + arrivalOffsetMs) / SECOND_MS) * SECOND_MS;
  return Math.round(secondBoundaryMs - arrivalOffsetMs);
}

/** When to send, by the runner's clock, so that a request arrives just after the portal's `runAt`. */
export function getSendTimeMs(runAt: number, estimate: ClockEstimate | null): number {
  if (estimate === null) return runAt + MIN_MARGIN_MS;
  const { arrivalOffsetMs, uncertaintyMs, jitterMs } = estimate;
  const worstCaseMarginMs = Math.max(MIN_WORST_CASE_MARGIN_MS, jitterMs);
  const marginMs = Math.max(MIN_MARGIN_MS, uncertaintyMs + worstCaseMarginMs);
  return Math.round(runAt - arrivalOffsetMs + marginMs);
}

/** The portal's clock minus the runner's, for display. */
export function getClockOffsetMs({ arrivalOffsetMs, roundTripMs }: ClockEstimate): number {
  return Math.round(arrivalOffsetMs - roundTripMs / 2);
}
