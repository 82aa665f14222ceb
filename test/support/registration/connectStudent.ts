import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';

import { seedConnectedUser, seedInstitution } from '../../../dev/backend/seedRegistration';
import { DEMO_TARGETS } from '../../../dev/simulators/banner/demoTargets';
import { TISS_DEMO_TARGETS } from '../../../dev/simulators/tiss/demoTargets';
import { scheduleJob } from '../../../functions/src/registration/scheduleJob';
import { authorizeServerAccess } from '../../../functions/src/university/authorizeServerAccess';
import { startBackend } from './startBackend';

const DEFAULT_TARGETS = { tiss: TISS_DEMO_TARGETS.group, banner: DEMO_TARGETS.open };

/** A student who is connected to the simulator of `backend`. */
export async function connectStudent(backend, { credits = 1, isAuthorized = true } = {}) {
  const { services, simulator } = backend;
  const userId = randomUUID();
  const institution = await seedInstitution(services.firestore, randomUUID(), simulator.portal);
  const connectionId = await seedConnectedUser(services.firestore, institution, {
    id: userId,
    credits,
  });
  const defaultRunAt = Math.ceil((services.clock.getNowMs() + HOUR_MS / 2) / MINUTE_MS) * MINUTE_MS;

  const student = {
    userId,
    connectionId,
    authorizeAccess: (cookies = simulator.createSessionCookies(userId)) =>
      authorizeServerAccess(services, userId, { connectionId, session: { cookies, values: {} } }),
    /** By default a Server Mode job in about 30 minutes. */
    createRequest: (fields = {}) => ({
      jobId: randomUUID(),
      connectionId,
      kind: 'group',
      targetExternalId: DEFAULT_TARGETS[simulator.portal.kind],
      targetTitle: 'Databases · Group 4',
      options: { studyCode: null, slotStartsAt: null },
      runAt: defaultRunAt,
      mode: 'server',
      pin: null,
      ...fields,
    }),
    /** Schedules a job, makes its target open at `runAt`, and returns the stored job. */
    createJob: async (fields) => {
      const request = student.createRequest(fields);
      simulator.setOpening(request.targetExternalId, request.runAt);
      await scheduleJob(services, userId, request);
      return backend.readDocument(`jobs/${request.jobId}`);
    },
    readBalance: async () => {
      const entries = await backend.listDocuments('creditLedger');
      return {
        credits: (await backend.readDocument(`users/${userId}`)).credits,
        ledgerSum: entries
          .filter((entry) => entry.userId === userId)
          .reduce((sum, { delta }) => sum + delta, 0),
      };
    },
    /** What the job left in Firestore and at the portal. */
    readOutcome: async (job) => {
      const { state, result } = await backend.readDocument(`jobs/${job.id}`);
      const usernames = simulator.listRegisteredUsernames(job.targetExternalId);
      return {
        state,
        reason: result?.reason ?? null,
        registrationCount: usernames.filter((username) => username === userId).length,
        deregistrationCount: simulator.getDeregistrationCount(),
        ...(await student.readBalance()),
      };
    },
  };
  if (isAuthorized) await student.authorizeAccess();
  return student;
}

/** A backend with one student who spent their only credit on one job. */
export async function startWithJob({ startSimulator, isAuthorized, ...fields } = {}) {
  const backend = await startBackend(startSimulator);
  const student = await connectStudent(backend, { isAuthorized });
  return { ...backend, student, job: await student.createJob(fields) };
}

export const REGISTERED_ONCE = {
  state: 'succeeded',
  reason: 'registered',
  registrationCount: 1,
  deregistrationCount: 0,
  credits: 0,
  ledgerSum: 0,
};

export function createRefundedOutcome(reason) {
  return {
    state: 'failed',
    reason,
    registrationCount: 0,
    deregistrationCount: 0,
    credits: 1,
    ledgerSum: 1,
  };
}
