import { HOUR_MS } from '@belfry/core/time/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { PORTAL_LOGIN } from '../../../dev/testLogins';
import { getSessionStore, openAccount } from '../../../src/account/session';
import { createI18n } from '../../../src/i18n/createI18n';
import { ScopedStorage } from '../../../src/storage/ScopedStorage';
import { listConnectedPortals } from '../../../src/university/connectedPortal';
import { createConnection, saveConnection } from '../../../src/university/connections';
import { activateSession } from '../../../src/university/sessions/sessionLifecycle';
import { createStudent, readDocument } from '../backend';
import { openLink } from '../interactions';
import { createPhone, launchApp } from '../phone';
import { startUniversity } from '../university';

/** A clock whose `sleep` skips ahead instead of waiting. The clock of `simulator` skips with it. */
function createSkippingClock({ conditions }) {
  return {
    getNowMs: () => Date.now() + conditions.clockOffsetMs,
    sleep: async (durationMs) => {
      conditions.clockOffsetMs += durationMs;
    },
  };
}

/** Stores what signing in and connecting leave on the phone, without rendering their screens. */
async function storeConnectedAccount(phone, student, institution, cookies) {
  await signInWithEmailAndPassword(phone.firebase.auth, student.email, student.password);
  const storage = await ScopedStorage.open(phone, 'device/');
  const device = { services: phone, storage, i18n: createI18n('en') };
  await openAccount(device, student.userId);
  const { account } = getSessionStore(device).getState();

  const connection = createConnection(account, { institution, isListed: true });
  saveConnection(account, connection);
  await activateSession(account, listConnectedPortals(connection)[0], {
    session: { cookies, values: {} },
    cookieAttributes: [],
    idleTimeoutMs: HOUR_MS,
  });
  await Promise.all([storage.close(), account.storage.close()]);
  return connection.id;
}

/** Opens the app on the job list, connected to TISS. Importing the semester is slow. */
export async function launchBot({ credits = 1, importsTimetable = false } = {}) {
  const { simulators, institution } = await startUniversity({
    portalKind: 'tiss',
    connectorSupports: { timetable: importsTimetable, coursework: false, registration: true },
  });
  const { tiss } = simulators;
  const student = await createStudent({ credits });
  const phone = createPhone({ clock: createSkippingClock(tiss) });
  const cookies = tiss.createSessionCookies(PORTAL_LOGIN.username);
  const connectionId = await storeConnectedAccount(phone, student, institution, cookies);

  await launchApp(phone);
  await screen.findByTestId('tab-Home');
  await waitFor(async () =>
    expect(await readDocument(`connections/${connectionId}`)).toBeDefined(),
  );
  await openLink(phone, 'belfry://jobs');
  return { student, phone, tiss, connectionId };
}
