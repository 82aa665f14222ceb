import { randomBytes } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { startWithJob } from '../../../test/support/registration/connectStudent';
import { maintainSessions } from './maintainSessions';

/** The connector assumes an idle timeout of 30 minutes; the simulator's is longer, so time can be skipped. */
async function startWithJobIn(leadMs) {
  const backend = await startWithJob({ runAt: Date.now() + leadMs });
  const startMs = backend.services.clock.getNowMs();
  backend.simulator.setIdleTimeout(DAY_MS);
  backend.simulator.requests.length = 0;
  return {
    ...backend,
    dispatchAfter: (delayMs) => backend.dispatchAt(startMs + delayMs, 'maintainSessions'),
  };
}

describe('refresh', () => {
  it('sends one request at half the idle timeout', async () => {
    const { simulator, dispatchAfter } = await startWithJobIn(DAY_MS);
    const requestCounts = [];

    for (const minutes of [0, 14, 16]) {
      await dispatchAfter(minutes * MINUTE_MS);
      requestCounts.push(simulator.requests.length);
    }

    expect(requestCounts).toEqual([1, 1, 2]);
  });

  it('sends nothing while the job is more than 7 days away', async () => {
    const { simulator, dispatchAfter } = await startWithJobIn(8 * DAY_MS);

    await dispatchAfter(HOUR_MS);

    expect(simulator.requests).toEqual([]);
  });

  it('pushes an expiry once', async () => {
    const { simulator, dispatchAfter, listPushes } = await startWithJobIn(3 * DAY_MS);
    simulator.expireSessions();

    for (const delayMs of [0, HOUR_MS, 2 * DAY_MS]) await dispatchAfter(delayMs);

    expect(listPushes()).toMatchObject([
      { type: 'session_expired', institutionName: 'Simulated University' },
    ]);
  });

  it('does not take an unavailable portal for an expiry', async () => {
    const { simulator, dispatchAfter, listPushes } = await startWithJobIn(DAY_MS);
    simulator.faults.push({ matchesRequest: () => true, response: { status: 503 } });

    await dispatchAfter(0);

    expect(listPushes()).toEqual([]);
  });

  it('asks the student to reconnect after the encryption key changed', async () => {
    const { services, dispatchAfter, listPushes } = await startWithJobIn(DAY_MS);
    services.getEncryptionKey = () => randomBytes(32);

    await dispatchAfter(0);

    expect(listPushes()).toMatchObject([{ type: 'session_expired' }]);
  });

  it('deletes the session of a removed connection', async () => {
    const { services, job, dispatchAfter, listDocuments } = await startWithJobIn(DAY_MS);
    await services.firestore.doc(`connections/${job.connectionId}`).update({ deleted: true });

    await dispatchAfter(0);

    expect(await listDocuments('connectionSecrets')).toEqual([]);
  });
});

describe('import', () => {
  it('imports nothing before 6 hours have passed', async () => {
    const { dispatchAfter, listDocuments } = await startWithJobIn(DAY_MS);

    await dispatchAfter(5 * HOUR_MS);

    expect(await listDocuments('events')).toEqual([]);
  });

  it('creates records with the timestamps that phones sync by', async () => {
    const { job, dispatchAfter, listDocuments } = await startWithJobIn(DAY_MS);

    await dispatchAfter(6 * HOUR_MS);

    const expected = {
      userId: job.userId,
      createdAt: expect.any(Timestamp),
      updatedAt: expect.any(Timestamp),
    };
    expect((await listDocuments('events'))[0]).toMatchObject(expected);
    expect((await listDocuments(`users/${job.userId}/courses`))[0]).toMatchObject(expected);
  });

  it('rewrites and announces only the class that moved', async () => {
    const { simulator, dispatchAfter, listDocuments, listPushes } = await startWithJobIn(DAY_MS);
    await dispatchAfter(6 * HOUR_MS);
    const futureClass = (await listDocuments('events')).find(
      ({ fields }) => fields.kind === 'class' && fields.startsAt > Date.now() + DAY_MS,
    );
    simulator.updateClass(futureClass.externalId, { room: 'HS 99' });

    await dispatchAfter(13 * HOUR_MS);

    const events = await listDocuments('events');
    expect(
      events.filter(({ createdAt, updatedAt }) => !createdAt.isEqual(updatedAt)),
    ).toMatchObject([{ fields: { room: 'HS 99' } }]);
    expect(listPushes()).toMatchObject([{ type: 'import_changes', changeCount: 1 }]);
  });

  it('stays off the portal in the last two minutes of a job', async () => {
    const { services, simulator, job } = await startWithJobIn(7 * HOUR_MS);
    services.clock.advanceTo(job.runAt - 2 * MINUTE_MS);

    await maintainSessions(services, { connectionIds: [job.connectionId] });

    expect(simulator.requests).toEqual([]);
  });
});
