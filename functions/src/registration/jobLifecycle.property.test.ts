import { MINUTE_MS } from '@belfry/core/time/durations';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { connectStudent } from '../../../test/support/registration/connectStudent';
import { startBackend } from '../../../test/support/registration/startBackend';
import { cancelJob } from './cancelJob';
import { reportLocalJob } from './reportLocalJob';
import { scheduleJob } from './scheduleJob';

const NEXT_STATES = {
  scheduled: ['preparing', 'running', 'succeeded', 'failed', 'cancelled'],
  preparing: ['running', 'succeeded', 'failed'],
  running: ['succeeded', 'failed'],
  failed: ['succeeded'],
  succeeded: [],
  cancelled: [],
};

const actionArbitrary = fc.record({
  type: fc.constantFrom('schedule', 'cancel', 'dispatch', 'start', 'report'),
  jobIndex: fc.nat(1),
  mode: fc.constantFrom('local', 'local', 'server'),
  leadMinutes: fc.constantFrom(12, 16),
  waitMinutes: fc.constantFrom(2, 20),
  reason: fc.constantFrom('registered', 'not_eligible', 'full', 'app_closed'),
});

function runAction(
  { services, dispatchAt },
  student,
  { type, jobIndex, mode, leadMinutes, waitMinutes, reason },
) {
  const { userId } = student;
  const nowMs = services.clock.getNowMs();
  const ids = { jobId: `${userId}-${jobIndex}`, deviceId: 'phone' };
  const request = student.createRequest({
    ...ids,
    mode,
    runAt: nowMs + leadMinutes * MINUTE_MS,
    targetExternalId: ids.jobId,
  });
  const sendReport = (events, result) =>
    reportLocalJob(services, userId, { ...ids, events, result });
  return {
    schedule: () => scheduleJob(services, userId, request),
    cancel: () => cancelJob(services, userId, ids),
    dispatch: () => dispatchAt(nowMs + waitMinutes * MINUTE_MS),
    start: () => sendReport([{ step: 'started', at: nowMs }], null),
    report: () => sendReport([], { reason, portalMessage: null }),
  }[type]();
}

function expectValidChange(previous, job) {
  if (previous === undefined || previous.state === job.state) return;
  expect(NEXT_STATES[previous.state]).toContain(job.state);
  if (previous.state === 'failed') expect(previous.result.reason).toBe('app_closed');
}

it('keeps states valid and the balance equal to the ledger under any sequence of actions', async () => {
  const backend = await startBackend();
  const jobsCollection = backend.services.firestore.collection('jobs');
  const reachedStates = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 8, maxLength: 12 }),
      async (actions) => {
        const student = await connectStudent(backend, { credits: 1, isAuthorized: false });
        let previousJobs = [];
        for (const action of [{ ...actions[0], type: 'schedule' }, ...actions]) {
          await runAction(backend, student, action);

          const { docs } = await jobsCollection.where('userId', '==', student.userId).get();
          const jobs = docs.map((document) => document.data());
          const credits = 1 - jobs.filter((job) => !job.refunded).length;
          expect(credits).toBeGreaterThanOrEqual(0);
          expect(await student.readBalance()).toEqual({ credits, ledgerSum: credits });
          for (const job of jobs) {
            expectValidChange(
              previousJobs.find(({ id }) => id === job.id),
              job,
            );
            reachedStates.add(job.state);
          }
          previousJobs = jobs;
        }
      },
    ),
    { seed: 1, numRuns: 15, unbiased: true },
  );

  expect(reachedStates).toEqual(new Set(Object.keys(NEXT_STATES)));
});
