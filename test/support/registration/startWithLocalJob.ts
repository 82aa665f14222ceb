import { randomUUID } from 'node:crypto';

import { HOUR_MS, SECOND_MS } from '@belfry/core/time/durations';
import { expect, onTestFinished, vi } from 'vitest';

import { createDemoInstitutions } from '../../../dev/seed/demoInstitutions';
import { DEMO_TARGETS } from '../../../dev/simulators/banner/demoTargets';
import { TISS_DEMO_TARGETS } from '../../../dev/simulators/tiss/demoTargets';
import { scheduleJob } from '../../../src/registration/form/scheduleJob';
import { registrationTasks } from '../../../src/registration/registrationTasks';
import { combineUnsubscribes } from '../../../src/services/combineUnsubscribes';
import { listConnectedPortals } from '../../../src/university/connectedPortal';
import { createConnection } from '../../../src/university/connections';
import { createJobRecord } from '../jobRecords';
import { readDocument, serverServices } from '../server';
import { createConnectedAccount, signInToPortal } from '../universityAccount';

const { firestore } = serverServices;
const CONNECTOR_SUPPORTS = { timetable: false, coursework: false, registration: true };
/** Inside the last 2 minutes, so that the phone starts its run at once. */
const RUN_LEAD_TIME_MS = 110 * SECOND_MS;
const CLOCK_STEP_MS = 2 * SECOND_MS;

/** The first call of a Cloud Function starts a process. */
export function waitForAssertion(assertion) {
  return vi.waitFor(assertion, { timeout: 50 * SECOND_MS, interval: 200 });
}

export function waitForStoredJob(job, expected) {
  return waitForAssertion(async () =>
    expect(await readDocument(`jobs/${job.id}`)).toMatchObject(expected),
  );
}

export function waitForLogEntry(job, expected) {
  return waitForAssertion(async () => {
    const { docs } = await firestore.collection(`jobs/${job.id}/logs`).get();
    expect(docs.map((entry) => entry.data())).toContainEqual(expect.objectContaining(expected));
  });
}

/** Starts what an open app runs for the bot, and returns a function that closes the app. */
export function startBotTasks(account) {
  const stopTasks = combineUnsubscribes([
    account.outbox.start(),
    ...registrationTasks.map((startTask) => startTask(account)),
  ]);
  onTestFinished(stopTasks);
  return () => {
    stopTasks();
    return account.storage.close();
  };
}

async function connectBanner({ account, simulators }) {
  const { chicago } = createDemoInstitutions(simulators);
  const institution = {
    ...chicago,
    id: randomUUID(),
    name: 'Test University',
    connectorSupports: CONNECTOR_SUPPORTS,
  };
  await firestore.doc(`institutions/${institution.id}`).set(institution);
  const [banner] = listConnectedPortals(createConnection(account, { institution, isListed: true }));
  await signInToPortal(account, banner);
  return banner;
}

/** For Vitest: a phone with a Local Mode job in an hour. Its clock and the portal's skip each sleep. */
export async function startWithLocalJob({ portalKind = 'tiss', pin = null } = {}) {
  const university = await createConnectedAccount({ connectorSupports: CONNECTOR_SUPPORTS });
  const { account, phone } = university;
  const simulator = university.simulators[portalKind];
  const portal = portalKind === 'tiss' ? university.tiss : await connectBanner(university);
  const connectionId = portal.connection.id;
  phone.setKeepAwake = vi.fn(async () => {});
  phone.clock.sleep = async (durationMs) => {
    phone.clock.offsetMs += durationMs;
    simulator.conditions.clockOffsetMs += durationMs;
  };
  const closeApp = startBotTasks(account);
  await waitForAssertion(async () =>
    expect(await readDocument(`connections/${connectionId}`)).toBeDefined(),
  );

  async function createJob(targetExternalId) {
    const job = createJobRecord({
      id: randomUUID(),
      connectionId,
      targetExternalId,
      mode: 'local',
      runAt: Date.now() + HOUR_MS,
    });
    await firestore.doc(`users/${account.userId}`).update({ credits: 1 });
    await scheduleJob(account, job.id, { ...job, pin });
    return job;
  }

  /** Moves the jobs and their openings to `leadTimeMs` from now, in one write. */
  async function moveJobs(jobs, leadTimeMs = RUN_LEAD_TIME_MS) {
    const runAt = Math.ceil((Date.now() + leadTimeMs) / SECOND_MS) * SECOND_MS;
    const batch = firestore.batch();
    for (const job of jobs) {
      simulator.setOpening(job.targetExternalId, runAt);
      batch.update(firestore.doc(`jobs/${job.id}`), { runAt });
    }
    await batch.commit();
  }

  /** Skips time as an open app sees it: each state change stands in for the scheduler's timer. */
  async function advanceClock(durationMs) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
      await phone.clock.sleep(Math.min(remainingMs, CLOCK_STEP_MS));
      phone.appState.setState({ status: 'active' });
    }
  }

  const job = await createJob(portalKind === 'tiss' ? TISS_DEMO_TARGETS.group : DEMO_TARGETS.open);
  const countBindingRequests = () => simulator.requests.filter(simulator.isBindingRequest).length;
  return {
    ...university,
    simulator,
    job,
    createJob,
    moveJobs,
    advanceClock,
    closeApp,
    countBindingRequests,
  };
}
