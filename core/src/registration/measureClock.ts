import { toPortalResult } from '../portal/PortalError';
import { SECOND_MS } from '../time/durations';
import {
  estimateClock,
  getProbeTimeMs,
  getSendTimeMs,
  type ClockEstimate,
  type ClockSample,
} from './clockEstimate';
import type { JobRunner } from './JobRunner';
import { waitUntil } from './waitUntil';

export const PROBE_TIMEOUT_MS = 2 * SECOND_MS;
const MAX_PROBE_COUNT = 10;
const MIN_PROBE_INTERVAL_MS = 100;

/** Null when the request fails or the response has no valid `Date` header. */
export async function sendProbe({
  registrationPortal,
  context: { client, clock, portal },
}: JobRunner): Promise<ClockSample | null> {
  const url = registrationPortal.registration.getClockUrl(portal);
  const sentAt = clock.getNowMs();
  const response = await toPortalResult(
    client.send({ method: 'HEAD', url, redirect: 'none', timeoutMs: PROBE_TIMEOUT_MS }),
  );
  if (!response.ok) return null;
  const portalDateMs = Date.parse(response.value.headers.date ?? '');
  if (Number.isNaN(portalDateMs)) return null;
  return { sentAt, roundTripMs: clock.getNowMs() - sentAt, portalDateMs };
}

/** Bisects the portal's second boundary. After the first probe, none can delay the request at `runAt`. */
export async function measureClock(
  runner: JobRunner,
  runAt: number,
): Promise<ClockEstimate | null> {
  const { clock } = runner.context;
  const samples: ClockSample[] = [];
  let estimate: ClockEstimate | null = null;
  let probeTimeMs = clock.getNowMs();
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    await waitUntil(clock, probeTimeMs, runner);
    if (runner.isAborted()) break;
    const sample = await sendProbe(runner);
    if (sample !== null) samples.push(sample);

    estimate = estimateClock(samples);
    const earliestMs = clock.getNowMs() + MIN_PROBE_INTERVAL_MS;
    probeTimeMs = estimate === null ? earliestMs + SECOND_MS : getProbeTimeMs(estimate, earliestMs);
    if (probeTimeMs + PROBE_TIMEOUT_MS > getSendTimeMs(runAt, estimate)) break;
  }
  return estimate;
}
