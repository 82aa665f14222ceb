import { randomUUID } from 'node:crypto';

import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import { systemClock } from '@belfry/core/time/clock';
import { onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/environment';
import { FakeBrowser } from '../../dev/fakes/university/FakeBrowser';
import { restrictToHost } from '../../dev/restrictToHost';
import { createDemoInstitutions } from '../../dev/seed/demoInstitutions';
import { portalTotp } from '../../dev/simulators/identityProvider';
import { startSimulators } from '../../dev/simulators/startSimulators';
import { PORTAL_LOGIN } from '../../dev/testLogins';
import { getEventCollection } from '../../src/calendar/eventCollection';
import { getCourseCollection } from '../../src/courses/courseCollection';
import { getCourseworkCollection } from '../../src/coursework/courseworkCollection';
import { listConnectedPortals } from '../../src/university/connectedPortal';
import { getConnectionCollection } from '../../src/university/connectionCollection';
import { createConnection, saveConnection } from '../../src/university/connections';
import {
  createEntryUrl,
  verifyBrowserSession,
} from '../../src/university/sessions/browserSessions';
import { activateSession } from '../../src/university/sessions/sessionLifecycle';
import { getSilentSignInStore, SESSION_EXPIRED } from '../../src/university/sessions/silentSignIn';
import { createHeadlessPhone, openAccountScope } from './headlessPhone';
import { createStudent, serverServices } from './server';

const COLLECTION_GETTERS = [
  getConnectionCollection,
  getCourseCollection,
  getEventCollection,
  getCourseworkCollection,
];

function hasPasswordField(page) {
  return page.document.querySelector('input[type="password"]') !== null;
}

function submitForm(browser, page, fields) {
  const url = new URL(page.document.querySelector('form').getAttribute('action'), page.url).href;
  return browser.loadPage({ url, formBody: new URLSearchParams(fields).toString() });
}

/** Does what the student and the sign-in screen do. */
export async function signInToPortal(account, target) {
  const { browser } = account.services;
  const page = await browser.loadPage({ url: createEntryUrl(target.portal) });
  if (hasPasswordField(page)) {
    const { username, password } = PORTAL_LOGIN;
    const codePage = await submitForm(browser, page, { username, password });
    const challenge = codePage.document.querySelector('[name="challenge"]').getAttribute('value');
    await submitForm(browser, codePage, { challenge, code: portalTotp.generate() });
  }
  saveConnection(account, target.connection);
  await activateSession(account, target, (await verifyBrowserSession(account, target)).value);
}

/** Stands in for `SilentSignInHost`, which needs React Native. */
function answerSilentSignIns(account) {
  getSilentSignInStore(account).subscribe(async ({ request }) => {
    if (request === null) return;
    const page = await account.services.browser.loadPage({ url: request.entryUrl });
    request.finish(
      hasPasswordField(page)
        ? SESSION_EXPIRED
        : await verifyBrowserSession(account, request.target),
    );
  });
}

async function openPullingAccount() {
  const transport = restrictToHost(createFetchTransport(fetch), LOOPBACK_HOST);
  const browser = new FakeBrowser(transport);
  const clock = { ...systemClock, offsetMs: 0, getNowMs: () => Date.now() + clock.offsetMs };
  const services = { transport, browser, browserCookies: browser.cookies, clock };
  const account = await openAccountScope(
    await createHeadlessPhone(await createStudent(), services),
  );
  for (const getCollection of COLLECTION_GETTERS)
    onTestFinished(getCollection(account).startSync());
  answerSilentSignIns(account);
  return account;
}

/** For Vitest: an account that is signed in to TISS and Moodle. Its outbox and tasks are not started. */
export async function createConnectedAccount(institutionOverrides = {}) {
  const simulators = await startSimulators();
  onTestFinished(simulators.stop);
  const { vienna } = createDemoInstitutions(simulators);
  const institution = {
    ...vienna,
    id: randomUUID(),
    name: 'Test University',
    ...institutionOverrides,
  };
  await serverServices.firestore.doc(`institutions/${institution.id}`).set(institution);

  const account = await openPullingAccount();
  const connection = createConnection(account, { institution, isListed: true });
  const [tiss, moodle] = listConnectedPortals(connection);
  await signInToPortal(account, tiss);
  await signInToPortal(account, moodle);
  return { account, phone: account.services, simulators, connection, tiss, moodle };
}

export function listRecords(collection) {
  return [...collection.store.getState().records.values()].filter((record) => !record.deleted);
}
