import { describe, expect, it } from 'vitest';

import {
  createJob,
  createScriptedPortal,
  RUN_AT,
} from '../../../test/support/registration/scriptedPortal';
import { PortalError } from '../portal/PortalError';
import { runJobs } from './runJobs';

const EXPIRED = new PortalError('session_expired', 'Scripted failure');
const UNREACHABLE = new PortalError('unreachable', 'Scripted failure');

async function runScript(script, jobs = [createJob('a')]) {
  const portal = createScriptedPortal(script);
  await runJobs(portal.runner, jobs);
  return portal;
}

describe('timing', () => {
  it.each([0, 700, -700, 30_000, -30_000])(
    'arrives 10 ms after the opening when the portal clock is off by %i ms',
    async (clockOffsetMs) => {
      const portal = await runScript({ clockOffsetMs });

      expect(Math.abs(portal.listRequests('attempt')[0].arrivalMs - 10)).toBeLessThanOrEqual(2);
    },
  );

  it.each([8000, 3000, 500, 1])('is not early with a lead time of %i ms', async (leadMs) => {
    const portal = await runScript({ leadMs, clockOffsetMs: -700 });

    expect(portal.listRequests('attempt')[0].arrivalMs).toBeGreaterThan(0);
  });

  it.each([
    ['target', 120_000],
    ['prepare', 20_000],
  ])('is on time although every %s request hangs', async (path, leadMs) => {
    const jobs = [...'abcdefgh'].map((id) => createJob(id));

    const portal = await runScript({ hangingPaths: [path], leadMs }, jobs);

    expect(Math.abs(portal.listRequests('attempt')[0].arrivalMs - 10)).toBeLessThanOrEqual(2);
  });

  it('releases a held request at the time when it would otherwise be sent', async () => {
    const [{ arrivalMs }] = (await runScript({})).listRequests('attempt');
    const { runner, clock } = createScriptedPortal();
    let releaseMs;
    const holdRequests = () => (releaseMs = clock.nowMs - RUN_AT);

    await runJobs({ ...runner, holdRequests }, [createJob('a')]);

    expect(releaseMs).toBe(arrivalMs - 20);
  });

  it('sends 10 probes and one warm-up request', async () => {
    const portal = await runScript({});

    expect(portal.listRequests('clock')).toHaveLength(11);
  });

  it('opens the connection 3 s before the attempt', async () => {
    const portal = await runScript({});

    const [warmUp, attempt] = portal.requests.slice(-2);
    expect(attempt.arrivalMs - warmUp.arrivalMs).toBe(3000);
  });

  it('uses its own clock without a Date header, and logs that', async () => {
    const portal = await runScript({ hasDateHeader: false });

    expect(portal.listRequests('attempt')[0].arrivalMs).toBe(30);
    expect(portal.events).toContainEqual(
      expect.objectContaining({ step: 'clock_sync', offsetMs: null }),
    );
  });
});

describe('final check', () => {
  it('logs each step of a successful job', async () => {
    const portal = await runScript({});

    expect(portal.events).toMatchObject([
      { step: 'session_check', failure: null },
      { step: 'target_check', failure: null, target: { capacity: 24, enrolledCount: 3 } },
      { step: 'clock_sync' },
      { step: 'started' },
      { step: 'attempt', attemptNumber: 1, reason: 'registered', durationMs: 40 },
    ]);
  });

  it.each([
    ['session_expired', { sessions: [EXPIRED] }],
    ['session_expired', { sessions: [{ idleTimeoutMs: 60_000 }] }],
    ['target_missing', { targets: [null] }],
  ])('ends the job with %s and no attempt', async (reason, script) => {
    const portal = await runScript(script);

    expect(portal.results.a.reason).toBe(reason);
    expect(portal.listRequests('attempt')).toEqual([]);
  });

  it.each([
    { sessions: [UNREACHABLE] },
    { targets: [UNREACHABLE] },
    { preparations: [UNREACHABLE] },
  ])('still attempts when the portal was unavailable before the opening', async (script) => {
    const portal = await runScript(script);

    expect(portal.results.a.reason).toBe('registered');
  });
});

describe('outcomes', () => {
  it.each([
    'registered',
    'already_registered',
    'pre_registered',
    'full',
    'waiting_list',
    'not_eligible',
    'closed',
    'captcha',
    'session_expired',
    'result_unknown',
  ])('ends after one attempt with %s and the words of the portal', async (reason) => {
    const portal = await runScript({ outcomes: [reason], portalMessage: 'Portal text' });

    expect(portal.results.a).toEqual({ reason, portalMessage: 'Portal text' });
    expect(portal.listPathsAfterOpening()).toEqual(['attempt/a']);
  });

  it('retries 2 s after the previous response', async () => {
    const portal = await runScript({ outcomes: ['not_open', 'registered'] });

    const [first, second] = portal.listRequests('attempt');
    expect(second.arrivalMs - first.arrivalMs).toBe(2040);
  });

  it('shares 5 attempts between all transient outcomes', async () => {
    const portal = await runScript({ outcomes: ['portal_unavailable', 'ambiguous', 'not_open'] });

    expect(portal.listRequests('attempt')).toHaveLength(5);
    expect(portal.results.a.reason).toBe('not_open');
  });

  it.each([
    ['registered', 'registered'],
    ['waiting_list', 'waiting_list'],
    ['result_unknown', EXPIRED],
  ])(
    'ends with %s after reading the enrolment of an ambiguous attempt',
    async (reason, enrolment) => {
      const portal = await runScript({ outcomes: ['ambiguous'], enrolments: [enrolment] });

      expect(portal.results.a.reason).toBe(reason);
      expect(portal.listPathsAfterOpening()).toEqual(['attempt/a', 'enrolment']);
    },
  );

  it.each([
    ['registered', [UNREACHABLE, UNREACHABLE, 'registered']],
    ['result_unknown', [UNREACHABLE]],
  ])('ends with %s after three reads from an overloaded portal', async (reason, enrolments) => {
    const portal = await runScript({ outcomes: ['ambiguous'], enrolments });

    expect(portal.results.a.reason).toBe(reason);
    expect(portal.listRequests('enrolment')).toHaveLength(3);
  });

  it('attempts again when an ambiguous attempt left no enrolment', async () => {
    const portal = await runScript({ outcomes: ['ambiguous', 'registered'] });

    expect(portal.listPathsAfterOpening()).toEqual(['attempt/a', 'enrolment', 'attempt/a']);
  });

  it('reports an unknown result when the last attempt is ambiguous', async () => {
    const portal = await runScript({ outcomes: ['ambiguous'] });

    expect(portal.results.a.reason).toBe('result_unknown');
  });
});

describe('several jobs', () => {
  it('submits jobs of the same second together where the portal allows it', async () => {
    const portal = await runScript({ submitsInBatch: true }, [createJob('a'), createJob('b')]);

    expect(portal.listPathsAfterOpening()).toEqual(['attempt/a+b']);
  });

  it('retries only the job of a submission that needs it', async () => {
    const script = { submitsInBatch: true, outcomes: ['full', 'not_open', 'registered'] };

    const portal = await runScript(script, [createJob('a'), createJob('b')]);

    expect(portal.listPathsAfterOpening()).toEqual(['attempt/a+b', 'attempt/b']);
  });

  it('starts a job while it waits behind the hanging request of another', async () => {
    const portal = await runScript({ hangingPaths: ['attempt/a'] }, [
      createJob('a'),
      createJob('b'),
    ]);

    const eventsAfterOpening = portal.events.filter(
      ({ step }) => step === 'started' || step === 'attempt',
    );
    expect(eventsAfterOpening.slice(0, 3)).toMatchObject([
      { jobId: 'a', step: 'started' },
      { jobId: 'b', step: 'started' },
      { jobId: 'a', step: 'attempt' },
    ]);
  });

  it('does not delay later jobs while one waits for its retry', async () => {
    const jobs = [createJob('a'), createJob('b'), createJob('c', RUN_AT + 1000)];

    const portal = await runScript({ outcomes: ['not_open', 'registered'] }, jobs);

    expect(portal.listPathsAfterOpening()).toEqual([
      'attempt/a',
      'attempt/b',
      'attempt/c',
      'attempt/a',
    ]);
  });
});
