import { describe, expect } from 'vitest';

import { DEMO_TARGETS } from '../../../../dev/simulators/banner/demoTargets';
import { createRequest, it, USERNAME } from '../../../../dev/simulators/banner/testFixtures';
import { attemptRegistration, prepareAttempt } from './attemptRegistration';

const { open, secondOpen, full, linkedLecture, linkedLab } = DEMO_TARGETS;

async function attemptTargets(context, ...targets) {
  const outcomes = await attemptRegistration(
    context,
    targets.map((target) => createRequest(target)),
  );
  return outcomes.map((outcome) => outcome.reason);
}

async function countRequests(banner, context, ...targets) {
  await prepareAttempt(
    context,
    targets.map((target) => createRequest(target)),
  );
  banner.requests.length = 0;
  await attemptTargets(context, ...targets);
  return banner.requests.length;
}

describe('before the opening', () => {
  it('reports not_open', async ({ context }) => {
    expect(await attemptTargets(context, open)).toEqual(['not_open']);
  });

  it('sends one request', async ({ banner, context }) => {
    expect(await countRequests(banner, context, open)).toBe(1);
  });

  it('registers on the retry that follows the opening', async ({ banner, context }) => {
    await attemptTargets(context, open);
    banner.setOpening(open, 0);

    expect(await attemptTargets(context, open)).toEqual(['registered']);
  });

  it('gives the sections of each term their own outcome', async ({ context }) => {
    expect(await attemptTargets(context, open, '202720:CS:240:30342')).toEqual([
      'not_open',
      'already_registered',
    ]);
  });
});

describe('after the opening', () => {
  it.beforeEach(({ banner }) => banner.setOpening(open, 0));

  it.for([
    ['open', 'registered', 'Registered'],
    ['full', 'full', 'Closed Section'],
    ['fullWithWaitlist', 'full', 'This section is closed, but has a waitlist. [WAIT1]'],
    ['missingPrerequisite', 'not_eligible', 'Prereq not met'],
    ['linkedLecture', 'not_eligible', 'Link Error'],
    ['requiresAddCode', 'input_required', null],
  ])('reports the section "%s" as %s', async ([name, reason, portalMessage], { context }) => {
    const outcomes = await attemptRegistration(context, [createRequest(DEMO_TARGETS[name])]);

    expect(outcomes).toEqual([{ reason, portalMessage }]);
  });

  it('sends four requests for several sections', async ({ banner, context }) => {
    expect(await countRequests(banner, context, open, secondOpen, full)).toBe(4);
  });

  it('returns the outcomes in the order of the requests', async ({ context }) => {
    const reasons = await attemptTargets(context, full, '202730:GEOL:310:99999', open, 'malformed');

    expect(reasons).toEqual(['full', 'target_missing', 'registered', 'target_missing']);
  });

  it('registers a section that is requested twice once', async ({ banner, context }) => {
    await attemptTargets(context, open, open);

    expect(banner.listRegisteredUsernames(open)).toEqual(['student']);
  });

  it('registers linked sections together', async ({ context }) => {
    expect(await attemptTargets(context, linkedLecture, linkedLab)).toEqual([
      'registered',
      'registered',
    ]);
  });

  it('reports a lecture as full when its linked lab is', async ({ banner, context }) => {
    banner.setFreeSeatCount(linkedLab, 0);

    expect(await attemptTargets(context, linkedLecture, linkedLab)).toEqual(['full', 'full']);
  });

  it.for(['duplicateCourse', 'timeConflict'])(
    'reports %s as not_eligible',
    async (name, { context }) => {
      await attemptTargets(context, open);

      expect(await attemptTargets(context, DEMO_TARGETS[name])).toEqual(['not_eligible']);
    },
  );

  it('does not submit a section that the student already has', async ({ banner, context }) => {
    await attemptTargets(context, open);

    expect(await attemptTargets(context, open)).toEqual(['already_registered']);
    expect(banner.requests.filter(banner.isBindingRequest)).toHaveLength(1);
  });

  it('leaves a student on the waiting list', async ({ banner, context }) => {
    const section = banner.getSection(DEMO_TARGETS.fullWithWaitlist);
    banner.getStudent(USERNAME).rows.push({ section, status: 'L', errors: [] });

    expect(await attemptTargets(context, DEMO_TARGETS.fullWithWaitlist)).toEqual(['waiting_list']);
  });

  it('submits a refused row again when a seat is free', async ({ banner, context }) => {
    await attemptTargets(context, full);
    banner.setFreeSeatCount(full, 1);

    expect(await attemptTargets(context, full)).toEqual(['registered']);
  });

  it('submits only the new row, without an action', async ({ banner, context }) => {
    await attemptTargets(context, secondOpen);
    await attemptTargets(context, open);

    expect(JSON.parse(banner.requests.findLast(banner.isBindingRequest).body)).toMatchObject({
      create: [],
      update: [{ courseReferenceNumber: '40117', selectedAction: null }],
      destroy: [],
    });
  });

  it("reports a hold in the portal's words", async ({ banner, context }) => {
    banner.getStudent(USERNAME).hasHold = true;

    expect(await attemptRegistration(context, [createRequest(open)])).toEqual([
      { reason: 'not_eligible', portalMessage: 'You have Holds which will prevent registration.' },
    ]);
  });

  it('keeps the session when the term stays closed without a refusal', async ({
    banner,
    context,
  }) => {
    banner.getStudent(USERNAME).pin = '123456';
    banner.settings.wrongPinResponse = {};
    await attemptTargets(context, open);

    expect(await attemptTargets(context, open)).toEqual(['not_open']);
  });

  it('reports closed after the time ticket has ended', async ({ banner, context }) => {
    banner.getSection(open).term.closesAt = Date.parse('2020-01-01T00:00Z');

    expect(await attemptTargets(context, open)).toEqual(['closed']);
  });
});
