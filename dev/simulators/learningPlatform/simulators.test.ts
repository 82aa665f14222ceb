import { canvasConnector } from '@belfry/core/connectors/canvas/canvasConnector';
import { moodleConnector } from '@belfry/core/connectors/moodle/moodleConnector';
import { createPortalContext } from '@belfry/core/connectors/portalContext';
import { getImportRange } from '@belfry/core/import/getImportRange';
import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import { systemClock } from '@belfry/core/time/clock';
import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';
import { parse } from 'node-html-parser';
import { describe, expect, it, onTestFinished } from 'vitest';

import { PORTAL_LOGIN } from '../../testLogins';
import { DEMO_COURSES as BANNER_COURSES } from '../banner/demoCourses';
import { startCanvasSimulator } from '../canvas/startCanvasSimulator';
import { DEMO_COURSES as TISS_COURSES } from '../demoCourses';
import { portalTotp, startIdentityProvider } from '../identityProvider';
import { startMoodleSimulator } from '../moodle/startMoodleSimulator';

const USERNAME = PORTAL_LOGIN.username;
const DUE_AT = (Math.floor(Date.now() / DAY_MS) + 5) * DAY_MS;
const MOODLE = {
  name: 'Moodle',
  startSimulator: startMoodleSimulator,
  connector: moodleConnector,
  timeZone: 'Europe/Vienna',
  courses: TISS_COURSES,
  eventTitles: ['Hackathon', 'Project Q&A', 'Study group'],
  idleTimeoutMs: 8 * HOUR_MS,
};
const CANVAS = {
  name: 'Canvas',
  startSimulator: startCanvasSimulator,
  connector: canvasConnector,
  timeZone: 'America/Chicago',
  courses: BANNER_COURSES,
  eventTitles: ['Advising appointment', 'Field trip', 'Midterm review'],
  idleTimeoutMs: 24 * HOUR_MS,
};

async function startPortal({ startSimulator, connector, timeZone }) {
  const identityProvider = await startIdentityProvider();
  onTestFinished(identityProvider.stop);
  const simulator = await startSimulator({ identityProvider });
  onTestFinished(simulator.stop);
  const context = createPortalContext({
    portal: simulator.portal,
    timeZone,
    language: 'en',
    clock: systemClock,
    transport: createFetchTransport(fetch),
    session: { cookies: simulator.createSessionCookies(USERNAME), values: {} },
  });
  const fetchSnapshot = () => connector.fetchSnapshot(context, getImportRange(Date.now()));
  return {
    simulator,
    fetchSnapshot,
    fetchPage: (url) => context.client.send({ url }),
    fetchActivity: async (title) =>
      (await fetchSnapshot()).coursework.find((item) => item.title === title),
    verifySession: () => connector.signIn.verifySession(context),
  };
}

async function submitForm(page, fields) {
  const form = parse(await page.text()).querySelector('form');
  const body = new URLSearchParams(fields);
  for (const { attributes } of form.querySelectorAll('[type=hidden]')) {
    body.set(attributes.name, attributes.value);
  }
  return fetch(new URL(form.attributes.action, page.url), {
    method: 'POST',
    body,
    redirect: 'manual',
  });
}

/** Returns the URL that the identity provider redirects to. */
async function completeSingleSignOn(url) {
  const codePage = await submitForm(await fetch(url), {
    username: USERNAME,
    password: PORTAL_LOGIN.password,
  });
  const response = await submitForm(codePage, { code: portalTotp.generate() });
  return response.headers.get('location');
}

describe.each([MOODLE, CANVAS])('$name', (platform) => {
  const { signIn } = platform.connector;
  const activity = {
    courseCode: platform.courses[0].code,
    kind: 'assignment',
    title: 'Q&A <1>',
    dueAt: DUE_AT,
  };

  it('signs in through the identity provider', async () => {
    const { simulator, fetchPage, verifySession } = await startPortal(platform);
    simulator.expireSessions();

    const { redirectUrl } = await fetchPage(signIn.getEntryUrl(simulator.portal));
    const landingPage = await fetchPage(await completeSingleSignOn(redirectUrl));

    expect(signIn.isLandingUrl(simulator.portal, landingPage.url)).toBe(true);
    expect(await verifySession()).toEqual({ idleTimeoutMs: platform.idleTimeoutMs });
  });

  it('does not accept the cookie of an unfinished sign-in', async () => {
    const { simulator, fetchPage, verifySession } = await startPortal(platform);
    simulator.expireSessions();

    await fetchPage(signIn.getEntryUrl(simulator.portal));

    await expect(verifySession()).rejects.toMatchObject({ failure: 'session_expired' });
  });

  it('expires an idle session', async () => {
    const { simulator, fetchSnapshot } = await startPortal(platform);
    await fetchSnapshot();

    simulator.conditions.clockOffsetMs = platform.idleTimeoutMs + HOUR_MS;

    await expect(fetchSnapshot()).rejects.toMatchObject({ failure: 'session_expired' });
  });

  it('restarts the idle timer when the session is verified', async () => {
    const { simulator, fetchSnapshot, verifySession } = await startPortal(platform);
    simulator.conditions.clockOffsetMs = platform.idleTimeoutMs - HOUR_MS;
    await verifySession();

    simulator.conditions.clockOffsetMs = platform.idleTimeoutMs + HOUR_MS;

    expect((await fetchSnapshot()).isComplete).toBe(true);
  });

  it("has the codes and titles of the registration portal's courses", async () => {
    const { fetchSnapshot } = await startPortal(platform);

    expect((await fetchSnapshot()).courses).toMatchObject(platform.courses);
  });

  it('has each calendar event once', async () => {
    const { fetchSnapshot } = await startPortal(platform);

    const { events } = await fetchSnapshot();

    expect(events.map(({ title }) => title).sort()).toEqual(platform.eventTitles);
  });

  it('serves the page that an activity links to', async () => {
    const { simulator, fetchActivity, fetchPage } = await startPortal(platform);
    simulator.addActivity(activity);

    const page = await fetchPage((await fetchActivity(activity.title)).sourceUrl);

    expect(parse(page.body).querySelector('h1').text).toBe('Q&A <1>');
  });

  it('keeps the id of an activity whose deadline moves', async () => {
    const { simulator, fetchActivity } = await startPortal(platform);
    simulator.addActivity(activity);
    const { externalId } = await fetchActivity(activity.title);

    simulator.moveDeadline(activity.title, DUE_AT + DAY_MS);

    expect(await fetchActivity(activity.title)).toMatchObject({
      externalId,
      dueAt: DUE_AT + DAY_MS,
    });
  });

  it.each([{}, { kind: 'quiz' }, { dueAt: null }])(
    'marks a submitted activity %j as done',
    async (fields) => {
      const { simulator, fetchActivity } = await startPortal(platform);
      simulator.addActivity({ ...activity, ...fields });
      expect((await fetchActivity(activity.title)).done).toBe(false);

      simulator.submitActivity(activity.title, USERNAME);

      expect((await fetchActivity(activity.title)).done).toBe(true);
    },
  );

  it('omits a removed activity', async () => {
    const { simulator, fetchActivity } = await startPortal(platform);
    simulator.addActivity(activity);

    simulator.removeActivity(activity.title);

    expect(await fetchActivity(activity.title)).toBeUndefined();
  });

  it('keeps the other calendars when access to a course is denied', async () => {
    const { simulator, fetchSnapshot } = await startPortal(platform);

    simulator.denyCourseAccess(platform.courses[3].code);

    expect(await fetchSnapshot()).toMatchObject({ isComplete: false, events: { length: 3 } });
  });

  it('reports maintenance', async () => {
    const { simulator, fetchSnapshot } = await startPortal(platform);
    await fetchSnapshot();

    simulator.setMaintenance(true);

    await expect(fetchSnapshot()).rejects.toMatchObject({ failure: 'maintenance' });
  });
});

it('imports the same Canvas data from pages of two items', async () => {
  const { simulator, fetchSnapshot } = await startPortal(CANVAS);
  const expectedSnapshot = await fetchSnapshot();

  simulator.setMaxPageSize(2);

  expect(await fetchSnapshot()).toEqual(expectedSnapshot);
});

it('reports a Moodle site policy that the student has not accepted', async () => {
  const { simulator, fetchSnapshot } = await startPortal(MOODLE);

  simulator.requirePolicyAcceptance();

  await expect(fetchSnapshot()).rejects.toMatchObject({ failure: 'action_required' });
});
