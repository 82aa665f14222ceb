import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';

import { startCalendarFeedSimulator } from '../../../../dev/simulators/calendarFeed/startCalendarFeedSimulator';
import { createHtmlResponse, createRedirect } from '../../../../dev/simulators/http';
import { getImportRange } from '../../import/getImportRange';
import { createFetchTransport } from '../../portal/createFetchTransport';
import { createPortalContext } from '../portalContext';
import { renderEvent, renderFeed } from './fixtures/feedText';
import { icalendarConnector } from './icalendarConnector';

let simulator;

beforeEach(async () => {
  simulator = await startCalendarFeedSimulator();
});
afterEach(() => simulator.stop());

function fetchSnapshot(values = { feedUrl: simulator.feedUrl }) {
  const context = createPortalContext({
    transport: createFetchTransport(fetch),
    session: { cookies: [], values },
    portal: { kind: 'icalendar', baseUrl: simulator.origin },
    timeZone: 'Europe/Vienna',
  });
  return icalendarConnector.fetchSnapshot(context, getImportRange(Date.now()));
}

const replaceResponse = (response) =>
  simulator.faults.push({ matchesRequest: () => true, response });

it('imports the semester of a feed', async () => {
  const { courses, events, isComplete } = await fetchSnapshot();

  expect(courses.map((course) => course.title)).toEqual([
    'Genetics',
    'Organic Chemistry',
    'Biostatistics',
    'Bioethics',
  ]);
  expect(events.filter((event) => event.kind === 'class')).toHaveLength(84);
  expect(events.filter((event) => event.kind === 'exam')).toHaveLength(2);
  expect(isComplete).toBe(true);
});

it('follows a redirect to another origin without cookies', async () => {
  const otherOrigin = await startCalendarFeedSimulator();
  onTestFinished(() => otherOrigin.stop());
  replaceResponse(createRedirect(otherOrigin.feedUrl, ['session=secret']));

  await fetchSnapshot();

  expect(otherOrigin.requests.map((request) => request.cookies.size)).toEqual([0]);
});

it.each([
  ['a sign-in page', createHtmlResponse('<html>Sign in</html>'), 'unrecognized'],
  ['status 403', { status: 403 }, 'session_expired'],
  ['status 404', { status: 404 }, 'unrecognized'],
  ['status 500', { status: 500 }, 'unreachable'],
  ['status 503', { status: 503 }, 'maintenance'],
  ['a reset connection', 'reset', 'unreachable'],
  ['more than 5 MB', { status: 200, body: 'a'.repeat(5 * 1024 * 1024 + 1) }, 'feed_too_large'],
])('reports %s', async (_, response, failure) => {
  replaceResponse(response);

  await expect(fetchSnapshot()).rejects.toMatchObject({ failure });
});

it('reports too many events', async () => {
  simulator.setFeedText(renderFeed(renderEvent('DTSTART:20200101T000000Z', 'RRULE:FREQ=MINUTELY')));

  await expect(fetchSnapshot()).rejects.toMatchObject({ failure: 'too_many_events' });
});

it('asks for the link again on a phone that does not have it', async () => {
  await expect(fetchSnapshot({})).rejects.toMatchObject({ failure: 'session_expired' });
});
