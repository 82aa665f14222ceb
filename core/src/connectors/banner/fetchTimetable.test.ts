import { expect } from 'vitest';

import { it } from '../../../../dev/simulators/banner/testFixtures';
import { createHtmlResponse, createJsonResponse } from '../../../../dev/simulators/http';
import { fetchTimetable } from './fetchTimetable';
import savedResponse from './fixtures/activeRegistrations.json';

const UNBOUNDED_RANGE = { startsAt: 0, endsAt: Infinity };

function importResponse(banner, context, response, range = UNBOUNDED_RANGE) {
  const matchesRequest = ({ url }) => url.pathname.endsWith('/renderActiveRegistrations');
  banner.faults.push({ matchesRequest, response });
  return fetchTimetable(context, range);
}

/** `editLectureMeetings` receives the weekly class and the final exam of GEOL 210. */
function createSavedResponse(editLectureMeetings = () => {}) {
  const body = structuredClone(savedResponse);
  editLectureMeetings(body.data.registrations[1].meetingTimes);
  return createJsonResponse(body);
}

it("imports every class and exam of the simulator's term", async ({ context }) => {
  const { events } = await fetchTimetable(context, UNBOUNDED_RANGE);

  expect(new Set(events.map((event) => event.externalId)).size).toBe(214);
});

it('lists one course for the sections in which the student has a seat', async ({
  banner,
  context,
}) => {
  const { courses } = await importResponse(banner, context, createSavedResponse());

  expect(courses).toEqual([
    { externalId: '202720:GEOL:210', code: 'GEOL 210', title: 'Rocks & Rivers', termId: '202720' },
    {
      externalId: '202720:MUS:120',
      code: 'MUS 120',
      title: 'Introducción al Jazz',
      termId: '202720',
    },
  ]);
});

it('expands meetings in campus time across a daylight saving change', async ({
  banner,
  context,
}) => {
  const { events } = await importResponse(banner, context, createSavedResponse());

  expect(
    events.map(({ kind, format, room, startsAt }) => [
      kind,
      format,
      room,
      new Date(startsAt).toISOString(),
    ]),
  ).toEqual([
    ['class', 'lab', 'SCI 022', '2027-03-17T19:00:00.000Z'],
    ['class', 'lecture', 'SCI 114', '2027-03-11T15:30:00.000Z'],
    ['class', 'lecture', 'SCI 114', '2027-03-16T14:30:00.000Z'],
    ['exam', null, 'SCI 100', '2027-05-11T13:00:00.000Z'],
  ]);
});

it('keeps only the events that overlap the range', async ({ banner, context }) => {
  const range = {
    startsAt: Date.parse('2027-03-11T16:00Z'),
    endsAt: Date.parse('2027-03-16T14:30Z'),
  };

  const { events } = await importResponse(banner, context, createSavedResponse(), range);

  expect(events).toMatchObject([{ endsAt: Date.parse('2027-03-11T16:45Z') }]);
});

it.for([
  [
    'a class has a new time and room',
    ([weekly]) => Object.assign(weekly, { beginTime: '1000', room: '200' }),
  ],
  [
    'the exam has a new date',
    ([, exam]) => Object.assign(exam, { startDate: '05/13/2027', endDate: '05/13/2027' }),
  ],
  ['a meeting is listed twice', (meetings) => meetings.push(meetings[0])],
])('keeps the event ids when %s', async ([, editMeetings], { banner, context }) => {
  const { events } = await importResponse(banner, context, createSavedResponse(editMeetings));

  expect(events.map((event) => event.externalId)).toEqual([
    '202720:GEOL:210:40119:2027-03-17:1',
    '202720:GEOL:210:40117:2027-03-11:1',
    '202720:GEOL:210:40117:2027-03-16:1',
    '202720:GEOL:210:40117:exam:1',
  ]);
});

it.for([
  ['HTML', 'session_expired', createHtmlResponse('<html>Sign in</html>')],
  ['truncated JSON', 'unrecognized', { status: 200, body: '{"data":{"registrations":[' }],
  ['another shape', 'unrecognized', createJsonResponse({ data: {} })],
  [
    'an impossible date',
    'unrecognized',
    createSavedResponse(([weekly]) => (weekly.endDate = '16/03/2027')),
  ],
  [
    'a meeting without an end',
    'too_many_events',
    createSavedResponse(([weekly]) => (weekly.endDate = '12/31/2099')),
  ],
])('rejects %s as %s', async ([, failure, response], { banner, context }) => {
  await expect(importResponse(banner, context, response)).rejects.toMatchObject({ failure });
});
