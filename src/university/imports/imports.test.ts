import { HOUR_MS } from '@belfry/core/time/durations';
import { describe, expect, it, onTestFinished } from 'vitest';

import { serverServices } from '../../../test/support/server';
import { createConnectedAccount, listRecords } from '../../../test/support/universityAccount';
import { getEventCollection } from '../../calendar/eventCollection';
import { getCourseworkCollection } from '../../coursework/courseworkCollection';
import { watchInstitutions } from '../connect/institutions';
import { getConnectionCollection } from '../connectionCollection';
import { holdPortal } from '../portalSessions';
import { findLocalState } from '../sessions/portalStates';
import { getPendingImportStore, importPortals } from './importQueue';
import { startImportScheduler } from './startImportScheduler';

const POLL_OPTIONS = { timeout: 20_000 };

describe('importPortals', () => {
  it('changes no record on a second import', async () => {
    const { account, tiss, moodle } = await createConnectedAccount();
    await importPortals(account, [tiss, moodle]);
    account.outbox.discard(account.outbox.listEntries());

    await importPortals(account, [tiss, moodle]);

    expect(account.outbox.listEntries().filter(({ kind }) => kind !== 'connections')).toEqual([]);
  });

  it('keeps a moved class as one event with both rooms, and announces it', async () => {
    const { account, phone, simulators, tiss } = await createConnectedAccount();
    const { externalId } = simulators.tiss.getNextClass('104.218');
    simulators.tiss.updateClass(externalId, { room: 'HS 1' });
    await importPortals(account, [tiss]);
    simulators.tiss.updateClass(externalId, { room: 'HS 17' });

    await importPortals(account, [tiss]);

    const events = listRecords(getEventCollection(account));
    expect(events.filter((event) => event.externalId === externalId)).toMatchObject([
      { fields: { room: 'HS 17' }, change: { previousRoom: 'HS 1' } },
    ]);
    expect(phone.localNotifications.presented).toMatchObject([
      { body: '1 class or deadline changed.' },
    ]);
  });

  it('imports from the second portal when the first one fails', async () => {
    const { account, simulators, tiss, moodle } = await createConnectedAccount();
    simulators.moodle.setMaintenance(true);

    await importPortals(account, [moodle, tiss]);

    expect(findLocalState(account, moodle).importFailure).toBe('maintenance');
    expect(listRecords(getEventCollection(account))).not.toEqual([]);
  });

  it('keeps the stored records when an import fails', async () => {
    const { account, simulators, moodle } = await createConnectedAccount();
    await importPortals(account, [moodle]);
    const importedCoursework = listRecords(getCourseworkCollection(account));
    simulators.moodle.setMaintenance(true);

    await importPortals(account, [moodle]);

    expect(listRecords(getCourseworkCollection(account))).toEqual(importedCoursework);
  });

  it('runs one import for simultaneous requests', async () => {
    const { account, simulators, tiss } = await createConnectedAccount();
    await importPortals(account, [tiss]);
    simulators.tiss.requests.length = 0;

    await Promise.all([importPortals(account, [tiss]), importPortals(account, [tiss])]);

    expect(simulators.tiss.requests).toHaveLength(1);
  });

  it('starts a portal only after the previous one has ended', async () => {
    const { account, simulators, tiss, moodle } = await createConnectedAccount();
    simulators.moodle.requests.length = 0;

    await importPortals(account, [tiss, moodle]);

    expect(simulators.moodle.requests[0].arrivedAt).toBeGreaterThan(
      simulators.tiss.requests.at(-1).arrivedAt,
    );
  });

  it('sends no request after the session has expired', async () => {
    const { account, simulators, moodle } = await createConnectedAccount();
    simulators.moodle.expireSessions();
    simulators.identityProvider.expireSessions();
    await importPortals(account, [moodle]);
    simulators.moodle.requests.length = 0;

    await importPortals(account, [moodle]);

    expect(simulators.moodle.requests).toEqual([]);
  });

  it('sends no request to a held portal', async () => {
    const { account, simulators, tiss } = await createConnectedAccount();
    simulators.tiss.requests.length = 0;
    holdPortal(account, tiss);

    await importPortals(account, [tiss]);

    expect(simulators.tiss.requests).toEqual([]);
  });

  it('stores no coursework after the operator switches that capability off', async () => {
    const { account, connection, moodle } = await createConnectedAccount();
    onTestFinished(watchInstitutions(account));
    const institution = serverServices.firestore.doc(`institutions/${connection.institutionId}`);
    await institution.update({ 'connectorSupports.coursework': false });
    await expect
      .poll(() => getConnectionCollection(account).find(connection.id).institution, POLL_OPTIONS)
      .toMatchObject({ connectorSupports: { coursework: false } });

    await importPortals(account, [moodle]);

    expect(listRecords(getCourseworkCollection(account))).toEqual([]);
    expect(listRecords(getEventCollection(account))).not.toEqual([]);
  });
});

describe('startImportScheduler', () => {
  it('imports the TISS feed after 6 h although the browser session has expired', async () => {
    const { account, phone, simulators, tiss } = await createConnectedAccount();
    await importPortals(account, [tiss]);
    const { externalId } = simulators.tiss.getNextClass('104.218');
    simulators.tiss.updateClass(externalId, { room: 'HS 17' });
    simulators.tiss.expireSessions();
    simulators.identityProvider.expireSessions();
    phone.clock.offsetMs = 6 * HOUR_MS;

    onTestFinished(startImportScheduler(account));

    const findEvent = () =>
      listRecords(getEventCollection(account)).find((event) => event.externalId === externalId);
    await expect.poll(() => findEvent().fields.room, POLL_OPTIONS).toBe('HS 17');
    expect(findLocalState(account, tiss).isExpired).toBe(true);
  });

  it('starts a due import when the hold is released', async () => {
    const { account, moodle } = await createConnectedAccount();
    const releaseHold = holdPortal(account, moodle);
    onTestFinished(startImportScheduler(account));

    releaseHold();

    await expect
      .poll(() => listRecords(getCourseworkCollection(account)), POLL_OPTIONS)
      .not.toEqual([]);
  });

  it('starts no import in the background', async () => {
    const { account, phone } = await createConnectedAccount();
    phone.appState.setState({ status: 'background' });

    onTestFinished(startImportScheduler(account));

    expect(getPendingImportStore(account).getState()).toEqual({});
  });
});
