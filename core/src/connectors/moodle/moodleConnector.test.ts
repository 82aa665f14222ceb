import { readFileSync } from 'node:fs';

import { dequal } from 'dequal';
import { describe, expect, it } from 'vitest';

import { getImportRange } from '../../import/getImportRange';
import { PortalError } from '../../portal/PortalError';
import { createPortalContext } from '../portalContext';
import { moodleConnector } from './moodleConnector';

function readFixture(name) {
  return JSON.parse(readFileSync(new URL(`fixtures/${name}.json`, import.meta.url), 'utf8'));
}

const EXPECTED = readFixture('expected');
const NOW_MS = EXPECTED.referenceTime * 1000;
const PORTAL = { kind: 'moodle', baseUrl: EXPECTED.baseUrl };
const EMPTY_MONTH = { error: false, data: { weeks: [] } };
const RECORDED_PAGES = [
  'import-1-page-config',
  ...[7, 8, 20, 21, 22].map((id) => `import-4-assign-view-${id}`),
].map(readFixture);
const RECORDED_CALLS = [
  'session-time-remaining',
  'import-2-courses-and-months',
  'import-3-state-and-updates',
]
  .map(readFixture)
  .flatMap(({ request, response }) =>
    request.json.map((call) => ({ ...call, result: response.json[call.index] })),
  );

function createResponse({ status = 200, headers = [], json, bodyExcerpts = [] }) {
  return {
    status,
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
    setCookies: [],
    body: json ? JSON.stringify(json) : bodyExcerpts.join('\n'),
  };
}

/** The recording has only the months with events. */
function replayCall({ methodname, args }) {
  const recordedCall = RECORDED_CALLS.find(
    (call) => call.methodname === methodname && dequal(call.args, args),
  );
  return recordedCall?.result ?? EMPTY_MONTH;
}

function replayRequest({ url, body }) {
  if (body) return { json: JSON.parse(body).map(replayCall) };
  return RECORDED_PAGES.find(({ request }) => PORTAL.baseUrl + request.path === url).response;
}

/** `overrideResponse` returns a falsy value to use the recorded response. */
function createReplay(overrideResponse = () => undefined, values = {}) {
  const requests = [];
  const context = createPortalContext({
    portal: PORTAL,
    timeZone: 'Europe/Vienna',
    language: 'en',
    clock: { getNowMs: () => NOW_MS },
    session: { cookies: [], values },
    transport: async (request) => {
      requests.push(request);
      return createResponse(overrideResponse(request) || replayRequest(request));
    },
  });
  const fetchSnapshot = (range = getImportRange(NOW_MS)) =>
    moodleConnector.fetchSnapshot(context, range);
  return { context, requests, fetchSnapshot };
}

function findCoursework(snapshot, externalId) {
  return snapshot.coursework.find((item) => item.externalId === externalId);
}

describe('the recorded import', () => {
  it('returns exactly the 87 visible activities', async () => {
    const { coursework } = await createReplay().fetchSnapshot();

    expect(coursework).toHaveLength(87);
    expect(coursework.sort((left, right) => left.externalId - right.externalId)).toEqual(
      EXPECTED.activities
        .filter((activity) => activity.visibleToStudent)
        .map((activity) => ({
          externalId: String(activity.cmid),
          courseExternalId: String(activity.courseId),
          kind: activity.module === 'quiz' ? 'quiz' : 'assignment',
          title: activity.title,
          dueAt: activity.dueAt && activity.dueAt * 1000,
          sourceUrl: EXPECTED.baseUrl + activity.url,
          done: activity.done,
        })),
    );
  });

  it('takes at most 10 requests', async () => {
    const { requests, fetchSnapshot } = createReplay();

    await fetchSnapshot();

    expect(requests.length).toBeLessThanOrEqual(10);
  });

  it('returns the courses with their catalogue codes', async () => {
    const { courses } = await createReplay().fetchSnapshot();

    expect(courses).toEqual([
      { externalId: '4', code: null, title: 'Past course', termId: '2026S' },
      { externalId: '3', code: null, title: 'Mathematics 1', termId: '2026W' },
      { externalId: '2', code: '186.866', title: 'Algorithms & Data Structures', termId: '2026W' },
    ]);
  });

  it('returns each calendar event once', async () => {
    const { events } = await createReplay().fetchSnapshot();

    const lecture = { title: 'Lecture: Graphs & Trees', room: 'HS 1 & 2', seriesKey: '96' };
    expect(events).toMatchObject([
      { ...lecture, kind: 'class', startsAt: 1799744400000, endsAt: 1799749800000 },
      { title: 'Lab', subtitle: 'Group A', courseExternalId: '2' },
      { title: 'Dentist', kind: 'other', room: null, courseExternalId: null },
      { ...lecture, startsAt: 1800349200000 },
      { title: 'Open days', startsAt: 1801299600000, endsAt: 1801558800000 },
    ]);
  });

  it('finds the deadlines outside the requested range', async () => {
    const snapshot = await createReplay().fetchSnapshot({ startsAt: NOW_MS, endsAt: NOW_MS + 1 });

    expect(findCoursework(snapshot, '35').dueAt).toBe(1804201140000);
  });

  it('reads neither the sesskey nor a done assignment again', async () => {
    const { requests, fetchSnapshot } = createReplay();
    const firstSnapshot = await fetchSnapshot();
    requests.length = 0;

    expect(await fetchSnapshot()).toEqual(firstSnapshot);
    const pageRequests = requests.filter(({ method }) => method === 'GET');
    expect(pageRequests.map(({ url }) => new URL(url).search)).toEqual([
      '?id=22',
      '?id=21',
      '?id=7',
    ]);
  });
});

describe('failures', () => {
  it.each([
    ['expired-first-call', 'session_expired'],
    ['expired-time-remaining', 'session_expired'],
    ['expired-page', 'session_expired'],
    ['error-no-cookie', 'session_expired'],
    ['guest-session', 'session_expired'],
    ['maintenance-cli-ajax', 'maintenance'],
    ['maintenance-cli-page', 'maintenance'],
    ['maintenance-web-ajax', 'maintenance'],
    ['maintenance-web-page', 'maintenance'],
    ['error-policy-not-agreed', 'action_required'],
    ['policy-page', 'action_required'],
    ['error-invalid-json', 'unrecognized'],
    ['error-limit-51', 'unrecognized'],
    ['error-missing-sesskey', 'unrecognized'],
    ['error-not-ajax-enabled', 'unrecognized'],
    ['error-unknown-argument', 'unrecognized'],
    ['error-unknown-function', 'unrecognized'],
    ['error-wrong-sesskey', 'unrecognized'],
  ])('maps %s to %s', async (name, failure) => {
    const { request, response } = readFixture(name);

    const { fetchSnapshot } = createReplay(({ method }) => method === request.method && response);

    await expect(fetchSnapshot()).rejects.toMatchObject({ failure });
  });

  it('does not recognize a site that is no Moodle', async () => {
    const { fetchSnapshot } = createReplay(() => ({ bodyExcerpts: ['<h1>Campus Wi-Fi</h1>'] }));

    await expect(fetchSnapshot()).rejects.toMatchObject({ failure: 'unrecognized' });
  });

  it('replaces a stored sesskey that Moodle rejects', async () => {
    const { context, fetchSnapshot } = createReplay(
      ({ url }) => url.includes('WRONGKEY00') && readFixture('error-wrong-sesskey').response,
      { sesskey: 'WRONGKEY00' },
    );

    await fetchSnapshot();

    expect(context.sessionValues.sesskey).toBe('SESSKEY000');
  });

  it('imports the courses after an inaccessible one as an incomplete snapshot', async () => {
    const { fetchSnapshot } = createReplay(
      ({ body }) =>
        body &&
        JSON.parse(body)[0].args.courseid === 4 &&
        readFixture('error-hidden-course').response,
    );

    const snapshot = await fetchSnapshot();

    expect(snapshot.coursework).toHaveLength(86);
    expect(snapshot.isComplete).toBe(false);
  });

  it('splits a batch of months whose response is too large', async () => {
    const { fetchSnapshot } = createReplay(({ body }) => {
      if (body?.match(/monthly_view/g)?.length > 3) throw new PortalError('response_too_large', '');
    });

    expect(await fetchSnapshot()).toEqual(await createReplay().fetchSnapshot());
  });
});

describe('an assignment page', () => {
  it.each([
    ['a draft', readFixture('assign-view-6').response, false],
    [
      'a redirect to the course',
      { status: 303, headers: [['Location', '/course/view.php']] },
      null,
    ],
  ])('with %s sets the done state', async (_, response, expectedDone) => {
    const { fetchSnapshot } = createReplay(({ url }) => url.endsWith('?id=8') && response);

    expect(findCoursework(await fetchSnapshot(), '8').done).toBe(expectedDone);
  });
});

describe('sign-in', () => {
  it.each([
    ['https://example.edu/moodle/my/', true],
    ['https://example.edu/moodle?redirect=0', true],
    ['https://example.edu/moodle/login/index.php?testsession=3', false],
    ['https://example.edu/moodle/auth/shibboleth/index.php', false],
    ['https://example.edu/moodle/user/policy.php', false],
    ['https://example.edu/moodle-archive/my/', false],
    ['https://idp.example.edu/?next=https://example.edu/moodle/my/', false],
  ])('isLandingUrl of %s is %s', (url, expected) => {
    const portal = { kind: 'moodle', baseUrl: 'https://example.edu/moodle' };

    expect(moodleConnector.signIn.isLandingUrl(portal, url)).toBe(expected);
  });

  it('rejects a guest, whose preferences page has status 404', async () => {
    const { context } = createReplay(({ body }) =>
      body ? readFixture('guest-session').response : { ...RECORDED_PAGES[0].response, status: 404 },
    );

    await expect(moodleConnector.signIn.verifySession(context)).rejects.toMatchObject({
      failure: 'session_expired',
    });
  });
});
