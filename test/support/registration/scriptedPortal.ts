import { createPortalContext } from '@belfry/core/connectors/portalContext';
import { PortalError, toPortalResult } from '@belfry/core/portal/PortalError';
import { createDeadlineTransport } from '@belfry/core/registration/createDeadlineTransport';

export const RUN_AT = Date.parse('2027-03-03T07:00:00Z');

const PORTAL = { kind: 'scripted', baseUrl: 'https://portal.invalid' };
const EMPTY_SESSION = { cookies: [], values: {} };

/** Time passes only in `sleep`, which returns at once. */
export function createVirtualClock(startMs) {
  const clock = {
    nowMs: startMs,
    getNowMs: () => Math.floor(clock.nowMs),
    sleep: async (durationMs) => {
      clock.nowMs += durationMs;
    },
  };
  return clock;
}

export function createJob(id, runAt = RUN_AT) {
  return {
    id,
    runAt,
    targetExternalId: id,
    options: { studyCode: null, slotStartsAt: null },
    pin: null,
  };
}

/** The last entry of a list of responses repeats. A `PortalError` is thrown. */
function takeResponse(responses) {
  const response = responses.length > 1 ? responses.shift() : responses[0];
  if (response instanceof PortalError) throw response;
  return response;
}

function createScriptedConnector(script) {
  const sendRequest = (context, path) => context.client.send({ url: `${PORTAL.baseUrl}/${path}` });
  const createOperation = (path, responses) => async (context) => {
    await sendRequest(context, path);
    return takeResponse(responses);
  };
  return {
    portal: PORTAL,
    signIn: {
      verifySession: createOperation('session', script.sessions ?? [{ idleTimeoutMs: 1_800_000 }]),
    },
    registration: {
      submitsInBatch: script.submitsInBatch ?? false,
      getClockUrl: () => `${PORTAL.baseUrl}/clock`,
      findTarget: createOperation(
        'target',
        script.targets ?? [{ capacity: 24, enrolledCount: 3, opensAt: RUN_AT }],
      ),
      prepareAttempt: createOperation('prepare', script.preparations ?? [undefined]),
      readEnrolment: createOperation('enrolment', script.enrolments ?? ['none']),
      attemptRegistration: async (context, jobs) => {
        const path = `attempt/${jobs.map((job) => job.id).join('+')}`;
        const { ok } = await toPortalResult(sendRequest(context, path));
        return jobs.map(() => ({
          reason: ok ? takeResponse(script.outcomes ?? ['registered']) : 'portal_unavailable',
          portalMessage: script.portalMessage ?? null,
        }));
      },
    },
  };
}

/**
 * A portal that responds as `script` says, on a virtual clock with a 40 ms round trip. The
 * `arrivalMs` of a request is relative to `RUN_AT` by the portal's clock.
 */
export function createScriptedPortal({
  leadMs = 120_000,
  clockOffsetMs = 0,
  hasDateHeader = true,
  hangingPaths = [],
  ...script
} = {}) {
  const clock = createVirtualClock(RUN_AT - leadMs);
  const requests = [];
  const events = [];
  const results = {};
  const transport = async ({ url, timeoutMs }) => {
    const path = new URL(url).pathname.slice(1);
    const portalTimeMs = clock.nowMs + 20 + clockOffsetMs;
    requests.push({ path, arrivalMs: portalTimeMs - RUN_AT });
    if (hangingPaths.includes(path)) {
      clock.nowMs += timeoutMs;
      throw new PortalError('unreachable', `Exceeded timeoutMs ${timeoutMs}`);
    }
    clock.nowMs += 40;
    const headers = hasDateHeader ? { date: new Date(portalTimeMs).toUTCString() } : {};
    return { status: 200, headers, setCookies: ['route=node2; Path=/'], body: '' };
  };
  const options = {
    clock,
    transport,
    session: EMPTY_SESSION,
    timeZone: 'UTC',
    language: 'en',
    registrationPortal: createScriptedConnector(script),
    onEvent: (jobId, event) => events.push({ jobId, ...event }),
    onResult: (jobId, result) => (results[jobId] = result),
  };
  const deadline = createDeadlineTransport(transport, clock);
  const context = createPortalContext({
    ...options,
    transport: deadline.transport,
    portal: PORTAL,
  });
  return {
    clock,
    requests,
    events,
    results,
    localOptions: { ...options, signal: new AbortController().signal, runningSinceMs: clock.nowMs },
    runner: {
      ...options,
      ...deadline,
      context,
      timerResolutionMs: 0,
      isAborted: () => false,
      // The virtual clock has already reached the send time when the signal is passed in.
      holdRequests: () => {},
    },
    listRequests: (prefix) => requests.filter(({ path }) => path.startsWith(prefix)),
    listPathsAfterOpening: () =>
      requests.filter(({ arrivalMs }) => arrivalMs >= 0).map(({ path }) => path),
  };
}
