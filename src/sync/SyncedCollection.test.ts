import { SECOND_MS } from '@belfry/core/time/durations';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createEventRecord } from '../../dev/seed/records';
import { createHeadlessPhone, openAccountScope } from '../../test/support/headlessPhone';
import { createStudent, readDocument, serverServices } from '../../test/support/server';
import { getEventCollection } from '../calendar/eventCollection';
import { combineUnsubscribes } from '../services/combineUnsubscribes';

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 30_000 });

async function startApp(phone) {
  const account = await openAccountScope(phone);
  const events = getEventCollection(account);
  const stopTasks = combineUnsubscribes([account.outbox.start(), events.startSync()]);
  onTestFinished(stopTasks);
  return {
    phone,
    events,
    outbox: account.outbox,
    close: () => {
      stopTasks();
      return account.storage.close();
    },
  };
}

const waitForEmptyOutbox = (app) => waitUntil(() => expect(app.outbox.listEntries()).toEqual([]));

async function startOnePhone() {
  const student = await createStudent();
  const app = await startApp(await createHeadlessPhone(student));
  return { student, app, event: createEventRecord(student.userId) };
}

async function startTwoPhonesWithEvent() {
  const { student, app: first, event } = await startOnePhone();
  const second = await startApp(await createHeadlessPhone(student));
  first.events.create(event);
  await waitUntil(() => expect(second.events.find(event.id)).toBeDefined());
  return { first, second, event };
}

describe('one phone', () => {
  it('sends an offline edit after a restart', async () => {
    const { app, event } = await startOnePhone();
    await app.phone.setOnline(false);
    app.events.create(event);
    app.events.update(event.id, { 'fields.room': 'HS 1' });
    await app.close();

    const restartedApp = await startApp(app.phone);
    await app.phone.setOnline(true);
    await waitForEmptyOutbox(restartedApp);

    expect((await readDocument(`events/${event.id}`)).fields.room).toBe('HS 1');
  });

  it('sends the other records of a batch that has a refused one', async () => {
    const { student, app, event } = await startOnePhone();
    const invalidEvent = createEventRecord(student.userId, { title: 'x'.repeat(501) });

    app.events.applyChanges([invalidEvent, event].map((record) => ({ kind: 'create', record })));

    await waitUntil(() =>
      expect(app.outbox.listEntries()).toMatchObject([
        { state: 'refused', payload: { id: invalidEvent.id } },
      ]),
    );
  });

  it('pulls the records of a corrupt partition again', async () => {
    const { app, event } = await startOnePhone();
    app.events.create(event);
    await waitForEmptyOutbox(app);
    await app.close();
    await app.phone.keyValueStore.multiSet([[`account/${event.userId}/events/2027-01`, '{"ver']]);

    const restartedApp = await startApp(app.phone);

    await waitUntil(() => expect(restartedApp.events.find(event.id)).toEqual(event));
  });

  it('sends an edited record whose creation was lost with a corrupt outbox partition', async () => {
    const { app, event } = await startOnePhone();
    await app.phone.setOnline(false);
    app.events.create(event);
    await app.close();
    await app.phone.keyValueStore.multiSet([[`account/${event.userId}/outbox/0`, '{"ver']]);
    await app.phone.setOnline(true);
    const restartedApp = await startApp(app.phone);

    restartedApp.events.update(event.id, { 'fields.room': 'HS 1' });
    await waitForEmptyOutbox(restartedApp);

    expect((await readDocument(`events/${event.id}`)).fields.room).toBe('HS 1');
  });
});

describe('the pull cursor', () => {
  function writeEvent(event, ageMs) {
    const updatedAt = new Date(Date.now() - ageMs);
    const document = { ...event, createdAt: updatedAt, updatedAt };
    return serverServices.firestore.doc(`events/${event.id}`).set(document);
  }

  it('does not skip a write that commits after one with a later updatedAt', async () => {
    const { student, app, event } = await startOnePhone();
    await writeEvent(event, 0);
    await waitUntil(() => expect(app.events.find(event.id)).toBeDefined());
    await app.close();
    const delayedEvent = createEventRecord(student.userId);
    await writeEvent(delayedEvent, 30 * SECOND_MS);

    const restartedApp = await startApp(app.phone);

    await waitUntil(() => expect(restartedApp.events.find(delayedEvent.id)).toBeDefined());
  });
});

describe('two phones', () => {
  it('keep both edits of different fields', async () => {
    const { first, second, event } = await startTwoPhonesWithEvent();
    await second.phone.setOnline(false);

    second.events.update(event.id, { 'fields.title': 'Analysis' });
    first.events.update(event.id, { 'fields.room': 'HS 1' });
    await waitForEmptyOutbox(first);
    await second.phone.setOnline(true);

    const expected = { fields: { title: 'Analysis', room: 'HS 1' } };
    await waitUntil(() =>
      expect([first.events.find(event.id), second.events.find(event.id)]).toMatchObject([
        expected,
        expected,
      ]),
    );
  });

  it("hold the other phone's edit once a restarted phone is current", async () => {
    const { first, second, event } = await startTwoPhonesWithEvent();
    await second.close();
    first.events.update(event.id, { 'overrides.room': 'HS 1' });
    await waitForEmptyOutbox(first);

    const restarted = await startApp(second.phone);
    await restarted.events.waitUntilCurrent(30_000);

    expect(restarted.events.find(event.id).overrides).toEqual({ room: 'HS 1' });
  });

  it('keep a deletion although the other phone edited the record offline', async () => {
    const { first, second, event } = await startTwoPhonesWithEvent();
    await second.phone.setOnline(false);

    first.events.update(event.id, { deleted: true });
    await waitForEmptyOutbox(first);
    second.events.update(event.id, { 'fields.room': 'HS 1' });
    await second.phone.setOnline(true);

    const expected = { deleted: true, fields: { room: 'HS 1' } };
    await waitUntil(() =>
      expect([first.events.find(event.id), second.events.find(event.id)]).toMatchObject([
        expected,
        expected,
      ]),
    );
  });

  it('stay in sync after one has sent a large import', async () => {
    const { first, second, event } = await startTwoPhonesWithEvent();
    const records = Array.from({ length: 50 }, () => createEventRecord(event.userId));

    first.events.applyChanges(records.map((record) => ({ kind: 'create', record })));
    second.events.update(event.id, { hidden: true });

    await waitUntil(() => expect(first.events.find(event.id).hidden).toBe(true));
  });

  it('keep the first document when both create the same record', async () => {
    const { student, app: first, event } = await startOnePhone();
    const second = await startApp(await createHeadlessPhone(student));
    await second.phone.setOnline(false);

    second.events.create(event);
    first.events.create({ ...event, hidden: true });
    await waitForEmptyOutbox(first);
    await second.phone.setOnline(true);
    await waitForEmptyOutbox(second);

    expect((await readDocument(`events/${event.id}`)).hidden).toBe(true);
  });
});

describe('the first pull', () => {
  const isFirstPullPending = (app) => app.events.listenerState.getState().isFirstPullPending;

  it('is pending on a new phone until the server has answered', async () => {
    const { app } = await startOnePhone();
    expect(isFirstPullPending(app)).toBe(true);

    await app.events.waitForFirstPull();

    expect(isFirstPullPending(app)).toBe(false);
  });

  it('is not pending again after a restart', async () => {
    const { app } = await startOnePhone();
    await app.events.waitForFirstPull();
    await app.close();

    expect(isFirstPullPending(await startApp(app.phone))).toBe(false);
  });
});
