import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { describe, expect, it, onTestFinished } from 'vitest';

import { readDocument } from '../../test/support/server';
import {
  createConnectedAccount,
  listRecords,
  signInToPortal,
} from '../../test/support/universityAccount';
import { signOut } from '../account/session';
import { getEventCollection } from '../calendar/eventCollection';
import { getCourseCollection } from '../courses/courseCollection';
import { getCourseworkCollection } from '../coursework/courseworkCollection';
import { listConnections } from './connectionCollection';
import { removeConnection } from './connections';
import { importPortals } from './imports/importQueue';
import {
  handOverSession,
  readPortalSession,
  renewTimedOutSession,
  verifyPortalSession,
} from './portalSessions';
import { findLocalState } from './sessions/portalStates';
import { removeSessionKey } from './sessions/sessionKey';
import { universityTasks } from './universityTasks';

async function readTissToken(account, tiss) {
  const { cookies } = await readPortalSession(account, tiss);
  return cookies.find(({ name }) => name === 'TISS_AUTH')?.value;
}

async function sendOutbox(account) {
  const stopOutbox = account.outbox.start();
  await expect.poll(() => account.outbox.listEntries(), { timeout: 20_000 }).toEqual([]);
  stopOutbox();
}

/** In the background the tasks start no import. */
function startBackgroundTasks(account) {
  account.services.appState.setState({ status: 'background' });
  for (const startTask of universityTasks) onTestFinished(startTask(account));
}

describe('stored sessions', () => {
  it('keeps cookies and feed URLs out of plain storage, which includes the outbox', async () => {
    const { account, phone, tiss } = await createConnectedAccount();
    await importPortals(account, [tiss]);
    const { feedUrl } = (await readPortalSession(account, tiss)).values;
    await account.storage.flush();

    const storedText = String(
      await phone.keyValueStore.multiGet(await phone.keyValueStore.getAllKeys()),
    );

    expect(storedText).toContain('encryptedSession');
    expect(storedText).not.toContain(await readTissToken(account, tiss));
    expect(storedText).not.toContain(new URL(feedUrl).searchParams.get('token'));
  });

  it('has no session after its key is lost', async () => {
    const { account, tiss } = await createConnectedAccount();

    await removeSessionKey(account);

    expect(await readPortalSession(account, tiss)).toBeNull();
    expect(findLocalState(account, tiss)).toBeUndefined();
  });

  it('removes the cookies and the key on sign-out', async () => {
    const { account, phone, simulators } = await createConnectedAccount();
    startBackgroundTasks(account);

    await signOut(account.device);

    expect(await phone.secureStore.getItem(`portalSessionKey.${account.userId}`)).toBeNull();
    expect(
      await phone.browserCookies.listCookies(simulators.identityProvider.getSignInUrl('')),
    ).toEqual([]);
  });

  it('does not extend the session for a feed request without cookies', async () => {
    const { account, phone, tiss } = await createConnectedAccount();
    await importPortals(account, [tiss]);
    const { sessionExpiresAt } = findLocalState(account, tiss);
    phone.clock.offsetMs = 10 * MINUTE_MS;

    await importPortals(account, [tiss]);

    expect(findLocalState(account, tiss).sessionExpiresAt).toBe(sessionExpiresAt);
  });
});

describe('expiry', () => {
  it('tries single sign-on only once', async () => {
    const { account, simulators, tiss } = await createConnectedAccount();
    simulators.tiss.expireSessions();
    simulators.identityProvider.expireSessions();
    simulators.identityProvider.requests.length = 0;

    await verifyPortalSession(account, tiss);
    const result = await verifyPortalSession(account, tiss);

    expect(result).toEqual({ ok: false, failure: 'session_expired' });
    expect(simulators.identityProvider.requests).toHaveLength(1);
  });

  it('sends one push when both portals time out', async () => {
    const { account, phone, simulators, tiss, moodle } = await createConnectedAccount();
    for (const name of ['tiss', 'moodle', 'identityProvider']) simulators[name].expireSessions();
    phone.clock.offsetMs = 9 * HOUR_MS;

    await Promise.all([renewTimedOutSession(account, tiss), renewTimedOutSession(account, moodle)]);

    expect(phone.localNotifications.presented).toMatchObject([
      {
        title: 'Test University',
        body: 'Your university session has expired. Reconnect to stay up to date.',
      },
    ]);
  });
});

describe('handOverSession', () => {
  it('leaves the server and the phone with separate sessions', async () => {
    const { account, connection, tiss } = await createConnectedAccount();
    await sendOutbox(account);
    const transferredToken = await readTissToken(account, tiss);

    await handOverSession(account, tiss);

    expect(await readDocument(`connections/${connection.id}`)).toMatchObject({
      serverAuthorized: true,
    });
    expect(await verifyPortalSession(account, tiss)).toMatchObject({ ok: true });
    expect(await readTissToken(account, tiss)).not.toBe(transferredToken);
  });
});

describe('removeConnection', () => {
  const WITHOUT_REGISTRATION = {
    connectorSupports: { timetable: true, coursework: true, registration: false },
  };

  it('deletes the session that the server holds', async () => {
    const { account, connection, tiss } = await createConnectedAccount();
    await sendOutbox(account);
    expect(await handOverSession(account, tiss)).toEqual({ ok: true });

    await removeConnection(account, connection);

    expect(await readDocument(`connectionSecrets/${connection.id}`)).toBeUndefined();
  });

  it('keeps the connection when server access cannot be revoked', async () => {
    const { account, phone, connection } = await createConnectedAccount();
    await phone.setOnline(false);

    await expect(removeConnection(account, connection)).rejects.toThrow('No network');

    expect(listConnections(account)).toHaveLength(1);
  });

  it('removes the imported records and the session', async () => {
    const { account, connection, moodle } = await createConnectedAccount(WITHOUT_REGISTRATION);
    startBackgroundTasks(account);
    await importPortals(account, [moodle]);

    await removeConnection(account, connection);

    expect(listRecords(getCourseCollection(account))).toEqual([]);
    expect(listRecords(getEventCollection(account))).toEqual([]);
    expect(listRecords(getCourseworkCollection(account))).toEqual([]);
    expect(await readPortalSession(account, moodle)).toBeNull();
  });

  it('brings back a note when the university is connected again', async () => {
    const { account, connection, moodle } = await createConnectedAccount(WITHOUT_REGISTRATION);
    const coursework = getCourseworkCollection(account);
    await importPortals(account, [moodle]);
    const [{ id }] = listRecords(coursework);
    coursework.update(id, { note: 'Chapter 7' });
    await removeConnection(account, connection);

    await signInToPortal(account, moodle);
    await importPortals(account, [moodle]);

    expect(coursework.find(id)).toMatchObject({ deleted: false, note: 'Chapter 7' });
  });
});
