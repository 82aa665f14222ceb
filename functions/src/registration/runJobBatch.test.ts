import { jobLogEntrySchema } from '@belfry/core/model/jobLog';
import { MINUTE_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { DEMO_TARGETS } from '../../../dev/simulators/banner/demoTargets';
import { startBannerSimulator } from '../../../dev/simulators/banner/startBannerSimulator';
import { TISS_DEMO_TARGETS } from '../../../dev/simulators/tiss/demoTargets';
import {
  connectStudent,
  createRefundedOutcome,
  REGISTERED_ONCE,
  startWithJob,
} from '../../../test/support/registration/connectStudent';
import { startBackend } from '../../../test/support/registration/startBackend';

it('logs the whole timeline of a registration', async () => {
  const { job, dispatchAt, listDocuments } = await startWithJob();

  await dispatchAt(job.runAt - 15 * MINUTE_MS);
  await dispatchAt(job.runAt - 4 * MINUTE_MS);

  const entries = await listDocuments(`jobs/${job.id}/logs`);
  expect(entries.map((entry) => jobLogEntrySchema.parse(entry).step)).toEqual([
    'scheduled',
    'session_check',
    'target_check',
    'session_check',
    'target_check',
    'clock_sync',
    'started',
    'attempt',
    'result',
  ]);
});

it('pushes the result', async () => {
  const { job, dispatchAt, listPushes } = await startWithJob();

  await dispatchAt(job.runAt - 4 * MINUTE_MS);

  expect(listPushes()).toMatchObject([{ type: 'job_result', jobId: job.id, reason: 'registered' }]);
});

it('imports the meetings of the group after registering', async () => {
  const { job, dispatchAt, listDocuments } = await startWithJob();

  await dispatchAt(job.runAt - 4 * MINUTE_MS);
  await dispatchAt(job.runAt, 'maintainSessions');

  const events = await listDocuments('events');
  expect(events.map((event) => event.fields.subtitle)).toContain('Group 4');
});

it('fails at preparation without server access', async () => {
  const { student, job, dispatchAt } = await startWithJob({ isAuthorized: false });

  await dispatchAt(job.runAt - 15 * MINUTE_MS);

  expect(await student.readOutcome(job)).toEqual(createRefundedOutcome('access_not_ready'));
});

it('refunds a job whose group is full', async () => {
  const { student, job, dispatchAt } = await startWithJob({
    targetExternalId: TISS_DEMO_TARGETS.fullGroup,
  });

  await dispatchAt(job.runAt - 4 * MINUTE_MS);

  expect(await student.readOutcome(job)).toEqual(createRefundedOutcome('full'));
});

it('requests the listed portal, whatever URL the connection holds', async () => {
  const { services, simulator, student, job, dispatchAt } = await startWithJob();
  await services.firestore.doc(`connections/${job.connectionId}`).update({
    'institution.portals': [{ kind: 'tiss', baseUrl: `${simulator.origin}/edited` }],
  });

  await dispatchAt(job.runAt - 4 * MINUTE_MS);

  expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
});

it.each([
  ['in the same second', 0],
  ['3 minutes apart', 3 * MINUTE_MS],
])('runs two TISS jobs of one student %s', async (_name, gapMs) => {
  const backend = await startBackend();
  const student = await connectStudent(backend, { credits: 2 });
  const groupJob = await student.createJob();
  const examJob = await student.createJob({
    targetExternalId: TISS_DEMO_TARGETS.hiddenExam,
    runAt: groupJob.runAt + gapMs,
  });

  await backend.dispatchAt(groupJob.runAt - 4 * MINUTE_MS);

  expect(await student.readOutcome(groupJob)).toEqual(REGISTERED_ONCE);
  expect(await student.readOutcome(examJob)).toEqual(REGISTERED_ONCE);
});

it('registers linked Banner sections in one submission', async () => {
  const backend = await startBackend(startBannerSimulator);
  const student = await connectStudent(backend, { credits: 2 });
  const lectureJob = await student.createJob({ targetExternalId: DEMO_TARGETS.linkedLecture });
  const labJob = await student.createJob({ targetExternalId: DEMO_TARGETS.linkedLab });

  await backend.dispatchAt(labJob.runAt - 4 * MINUTE_MS);

  expect(await student.readOutcome(lectureJob)).toEqual(REGISTERED_ONCE);
  expect(await student.readOutcome(labJob)).toEqual(REGISTERED_ONCE);
  expect(backend.countBindingRequests()).toBe(1);
});

it.each([
  ['482913', REGISTERED_ONCE],
  ['000000', { state: 'failed', reason: 'not_eligible', credits: 0, ledgerSum: 0 }],
])('sends the stored PIN %s to Banner', async (pin, expected) => {
  const { simulator, student, job, dispatchAt } = await startWithJob({
    startSimulator: startBannerSimulator,
    pin,
  });
  simulator.getStudent(job.userId).pin = '482913';

  await dispatchAt(job.runAt - 4 * MINUTE_MS);

  expect(await student.readOutcome(job)).toMatchObject(expected);
});
