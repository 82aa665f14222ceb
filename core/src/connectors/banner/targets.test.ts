import { expect } from 'vitest';

import { DEMO_TARGETS } from '../../../../dev/simulators/banner/demoTargets';
import { it, USERNAME } from '../../../../dev/simulators/banner/testFixtures';
import { createJsonResponse } from '../../../../dev/simulators/http';
import { countTakenSeats, findTarget, listTargets } from './targets';

const COURSE = { externalId: '202730:GEOL:310' };

it('lists the sections of a course with their seats', async ({ context }) => {
  expect(await listTargets(context, COURSE, 'course')).toMatchObject([
    {
      externalId: '202730:GEOL:310:40117',
      name: 'Lecture 001 (CRN 40117)',
      capacity: 28,
      enrolledCount: 16,
    },
    { externalId: '202730:GEOL:310:40118', name: 'Lecture 002 (CRN 40118)' },
  ]);
});

it('lists no exams', async ({ context }) => {
  expect(await listTargets(context, COURSE, 'exam')).toEqual([]);
});

it('expands 15 weeks of two classes and the final exam', async ({ context }) => {
  expect((await findTarget(context, DEMO_TARGETS.open)).meetings).toHaveLength(31);
});

it.for(['MM/dd/yyyy', 'dd/MM/yyyy'])(
  'reads the opening time in the format %s',
  async (dateFormat, { banner, context }) => {
    const opensAt = Date.parse('2027-04-05T12:30Z');
    banner.settings.dateFormat = dateFormat;
    banner.setOpening(DEMO_TARGETS.open, opensAt);

    expect(await findTarget(context, DEMO_TARGETS.open)).toMatchObject({ opensAt });
  },
);

it('has no opening time where the status page is forbidden', async ({ banner, context }) => {
  const matchesRequest = ({ url }) => url.pathname.endsWith('/prepareRegistration');
  banner.faults.push({ matchesRequest, response: { status: 403 } });

  expect(await findTarget(context, DEMO_TARGETS.open)).toMatchObject({ opensAt: null });
});

it.for([
  ['123456', true],
  [null, false],
])('reports the PIN %s as requiresPin %s', async ([pin, requiresPin], { banner, context }) => {
  banner.getStudent(USERNAME).pin = pin;

  expect(await findTarget(context, DEMO_TARGETS.open)).toMatchObject({ requiresPin });
});

it.for([
  ['linkedLecture', true],
  ['open', false],
])(
  'reports %s with requiresLinkedSection %s',
  async ([name, requiresLinkedSection], { context }) => {
    expect(await findTarget(context, DEMO_TARGETS[name])).toMatchObject({ requiresLinkedSection });
  },
);

it('marks a section in which the student has a seat', async ({ context }) => {
  expect(await findTarget(context, '202720:CS:240:30342')).toMatchObject({
    enrolment: 'registered',
  });
});

it.for(['202730:GEOL:310:99999', 'malformed'])(
  'finds no target for %s',
  async (externalId, { context }) => {
    expect(await findTarget(context, externalId)).toBeNull();
  },
);

it('does not report a section as missing when the search has lost its term', async ({
  banner,
  context,
}) => {
  banner.faults.push({
    matchesRequest: ({ url }) => url.pathname.endsWith('/searchResults'),
    response: createJsonResponse({ success: true, totalCount: 0, data: null }),
  });

  await expect(findTarget(context, DEMO_TARGETS.open)).rejects.toMatchObject({
    failure: 'unrecognized',
  });
});

it.for([
  ['an overfilled section', { seatsAvailable: -2 }],
  ['a full cross-listed group', { seatsAvailable: 5, crossListAvailable: 0 }],
  ['seats held for the waiting list', { seatsAvailable: 1, waitCount: 3 }],
])('counts no free seat for %s', ([, seats]) => {
  expect(countTakenSeats({ maximumEnrollment: 28, ...seats })).toBe(28);
});
