import { MINUTE_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { connectStudent, startWithJob } from '../../../test/support/registration/connectStudent';
import { startBackend } from '../../../test/support/registration/startBackend';
import { scheduleJob } from './scheduleJob';

async function startWithStudent(options) {
  const backend = await startBackend();
  const student = await connectStudent(backend, { isAuthorized: false, ...options });
  const requestJob = (fields) =>
    scheduleJob(backend.services, student.userId, student.createRequest(fields));
  return { ...backend, student, requestJob };
}

it('reserves one credit, also without server access', async () => {
  const { student, job } = await startWithJob({ isAuthorized: false });

  expect(await student.readOutcome(job)).toMatchObject({
    state: 'scheduled',
    credits: 0,
    ledgerSum: 0,
  });
});

it('refuses a job 5 minutes ahead', async () => {
  const { requestJob } = await startWithStudent();

  expect(await requestJob({ runAt: Date.now() + 5 * MINUTE_MS })).toEqual({
    ok: false,
    refusal: 'too_soon',
  });
});

it('starts preparing a job 12 minutes ahead at once', async () => {
  const { job } = await startWithJob({
    mode: 'local',
    deviceId: 'phone',
    runAt: Date.now() + 12 * MINUTE_MS,
  });

  expect(job.state).toBe('preparing');
});

it('creates one job from 20 concurrent calls on one credit', async () => {
  const { student, requestJob, listDocuments } = await startWithStudent();

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => requestJob({ targetExternalId: `target-${index}` })),
  );

  expect(responses.filter(({ refusal }) => refusal === 'no_credits')).toHaveLength(19);
  expect(await listDocuments('jobs')).toHaveLength(1);
  expect(await student.readBalance()).toEqual({ credits: 0, ledgerSum: 0 });
});

it('reserves nothing for a repeated call', async () => {
  const { student, requestJob } = await startWithStudent({ credits: 2 });
  await requestJob({ jobId: 'repeated' });

  expect(await requestJob({ jobId: 'repeated' })).toEqual({ ok: true });
  expect(await student.readBalance()).toEqual({ credits: 1, ledgerSum: 1 });
});

it('refuses the same job from a second phone', async () => {
  const { requestJob } = await startWithStudent({ credits: 2 });
  await requestJob({ mode: 'local', deviceId: 'first' });

  expect(await requestJob({ mode: 'local', deviceId: 'second' })).toEqual({
    ok: false,
    refusal: 'duplicate_job',
  });
});

it('refuses the connection of another student', async () => {
  const backend = await startWithStudent();
  const { connectionId } = await connectStudent(backend, { isAuthorized: false });

  expect(await backend.requestJob({ connectionId })).toEqual({
    ok: false,
    refusal: 'not_connected',
  });
});

it('rejects the job id of another student', async () => {
  const backend = await startWithStudent();
  const otherStudent = await connectStudent(backend, { isAuthorized: false });
  const otherJob = await otherStudent.createJob();

  await expect(backend.requestJob({ jobId: otherJob.id })).rejects.toMatchObject({
    code: 'already-exists',
  });
});

it.each([
  ['not_connected', { deleted: true }],
  ['not_supported', { institutionId: 'unlisted' }],
])('refuses with %s for a connection with %o', async (refusal, patch) => {
  const { services, student, requestJob } = await startWithStudent();
  await services.firestore.doc(`connections/${student.connectionId}`).update(patch);

  expect(await requestJob()).toEqual({ ok: false, refusal });
});

it('stores a PIN only in encrypted form', async () => {
  const { job, listDocuments } = await startWithJob({ pin: 'pin-482913', isAuthorized: false });

  const secrets = await listDocuments('connectionSecrets');
  expect(secrets).toEqual([{ userId: job.userId, encryptedPin: expect.any(String) }]);
  expect(JSON.stringify([job, secrets])).not.toContain('pin-482913');
});
