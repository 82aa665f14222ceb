import { MINUTE_MS } from '@belfry/core/time/durations';
import { describe, expect, it } from 'vitest';

import { startBannerSimulator } from '../../../dev/simulators/banner/startBannerSimulator';
import { TISS_DEMO_TARGETS } from '../../../dev/simulators/tiss/demoTargets';
import {
  createRefundedOutcome,
  REGISTERED_ONCE,
  startWithJob,
} from '../../../test/support/registration/connectStudent';

describe('a portal that registers and then fails', () => {
  function failBindingResponse(simulator, response) {
    simulator.faults.push({
      matchesRequest: simulator.isBindingRequest,
      isProcessed: true,
      response,
    });
  }

  it.each([{ status: 500 }, 'hang', 'reset'])(
    'is not sent a second binding request after %o',
    async (response) => {
      const { services, simulator, student, job, dispatchAt, countBindingRequests } =
        await startWithJob();
      const { transport } = services;
      services.transport = (request) =>
        transport(
          request.url.endsWith('/register.xhtml') ? { ...request, timeoutMs: 1000 } : request,
        );
      failBindingResponse(simulator, response);

      await dispatchAt(job.runAt - 2 * MINUTE_MS);

      expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
      expect(countBindingRequests()).toBe(1);
    },
  );

  it('is not sent a second binding request for a pre-registration', async () => {
    const { simulator, student, job, dispatchAt, countBindingRequests } = await startWithJob({
      targetExternalId: TISS_DEMO_TARGETS.preRegistrationCourse,
    });
    failBindingResponse(simulator, { status: 500 });

    await dispatchAt(job.runAt - 2 * MINUTE_MS);

    expect(await student.readOutcome(job)).toEqual({
      ...REGISTERED_ONCE,
      reason: 'pre_registered',
    });
    expect(countBindingRequests()).toBe(1);
  });

  it('is not sent a second Banner submission after a lost response', async () => {
    const { simulator, student, job, dispatchAt, countBindingRequests } = await startWithJob({
      startSimulator: startBannerSimulator,
    });
    failBindingResponse(simulator, 'reset');

    await dispatchAt(job.runAt - 2 * MINUTE_MS);

    expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
    expect(countBindingRequests()).toBe(1);
  });

  it('gives an unknown result when the 500 ends the Banner session', async () => {
    const { simulator, student, job, dispatchAt } = await startWithJob({
      startSimulator: startBannerSimulator,
    });
    failBindingResponse(simulator, { status: 500 });

    await dispatchAt(job.runAt - 2 * MINUTE_MS);

    expect(await student.readOutcome(job)).toEqual({
      ...createRefundedOutcome('result_unknown'),
      registrationCount: 1,
    });
  });
});

describe('a session that expires', () => {
  it('is pushed once at the first check, and the job stays open', async () => {
    const { simulator, student, job, dispatchAt, listPushes } = await startWithJob();
    simulator.expireSessions();

    await dispatchAt(job.runAt - 15 * MINUTE_MS);

    expect(listPushes()).toMatchObject([{ type: 'job_check_failed', reason: 'session_expired' }]);
    expect(await student.readOutcome(job)).toMatchObject({ state: 'preparing' });
  });

  it('is replaced when the student authorizes again after the first check', async () => {
    const { simulator, student, job, dispatchAt } = await startWithJob();
    simulator.expireSessions();
    await dispatchAt(job.runAt - 15 * MINUTE_MS);

    await student.authorizeAccess();
    await dispatchAt(job.runAt - 4 * MINUTE_MS);

    expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
  });

  it('is replaced while the worker waits for the final check', async () => {
    const { services, simulator, student, job, dispatchAt } = await startWithJob();
    const { sleep } = services.clock;
    simulator.expireSessions();
    services.clock.sleep = async () => {
      services.clock.sleep = sleep;
      await student.authorizeAccess();
    };

    await dispatchAt(job.runAt - 4 * MINUTE_MS);

    expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
  });

  it.each([
    ['the final check', ({ method }) => method === 'GET'],
    ['the clock measurement', ({ method }) => method === 'HEAD'],
    ['the second step', ({ method }) => method === 'POST'],
    ['the binding request', ({ url }) => url.endsWith('/register.xhtml')],
  ])('fails and refunds the job when it expires at %s', async (_stage, isExpiryRequest) => {
    const { services, simulator, student, job, dispatchAt, readDocument } = await startWithJob();
    const { transport } = services;
    services.transport = (request) => {
      if (isExpiryRequest(request)) simulator.expireSessions();
      return transport(request);
    };

    await dispatchAt(job.runAt - 2 * MINUTE_MS);

    expect(await student.readOutcome(job)).toEqual(createRefundedOutcome('session_expired'));
    expect((await readDocument(`connections/${job.connectionId}`)).serverSession.status).toBe(
      'expired',
    );
  });
});

it('retries and registers when the portal opens 4 s late', async () => {
  const { simulator, student, job, dispatchAt } = await startWithJob();
  simulator.setOpening(job.targetExternalId, job.runAt + 4000);

  await dispatchAt(job.runAt - 2 * MINUTE_MS);

  expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
});
