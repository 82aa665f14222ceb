import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createHtmlResponse } from '../../../../dev/simulators/http';
import { DEMO_SEMESTER } from '../../../../dev/simulators/tiss/demoCalendar';
import { TISS_DEMO_TARGETS as TARGETS } from '../../../../dev/simulators/tiss/demoTargets';
import { startTissTest } from '../../../../dev/simulators/tiss/startTissTest';
import { findTarget, listTargets, readEnrolment } from './targets';

const GROUP_LIST_HTML = readFileSync(new URL('fixtures/groupList.html', import.meta.url), 'utf8');

async function listSavedTargets() {
  const { simulator, context } = await startTissTest();
  simulator.faults.push({
    matchesRequest: () => true,
    response: createHtmlResponse(GROUP_LIST_HTML),
  });
  return listTargets(context, { externalId: '023A45/2027S' }, 'group');
}

describe('a saved page', () => {
  it('reads the seat counts, the dates and the opening in Vienna time', async () => {
    const [target] = await listSavedTargets();

    expect(target).toMatchObject({
      course: { code: '023.A45', title: 'Rätsel & Captchas', termName: '2027S' },
      capacity: 24,
      enrolledCount: 7,
      opensAt: Date.parse('2027-03-03T07:00Z'),
      closesAt: Date.parse('2027-04-01T21:59Z'),
      meetings: [
        {
          startsAt: Date.parse('2027-04-09T07:15Z'),
          endsAt: Date.parse('2027-04-09T08:45Z'),
          room: 'Seminarraum 9',
        },
      ],
    });
  });

  it('gives groups with one name different ids', async () => {
    const targets = await listSavedTargets();

    expect(targets.map(({ externalId }) => externalId)).toEqual([
      'group/023A45/2027S/%C3%9Cbung/Labor%20C',
      'group/023A45/2027S/%C3%9Cbung/Labor%20C#2',
      'group/023A45/2027S/Abgabe/Labor%20C',
    ]);
  });

  it('adds the block to a name that another block also has', async () => {
    const targets = await listSavedTargets();

    expect(targets[2].name).toBe('Labor C (Abgabe)');
  });

  it('reads both notations of an unlimited capacity', async () => {
    const targets = await listSavedTargets();

    expect(targets.slice(1)).toMatchObject([
      { capacity: null, enrolledCount: 0 },
      { capacity: null, enrolledCount: 3 },
    ]);
  });

  it('takes the enrolment from the status, in any letter case', async () => {
    const targets = await listSavedTargets();

    expect(targets.map(({ enrolment }) => enrolment)).toEqual(['none', 'none', 'registered']);
  });
});

describe('listTargets', () => {
  it('expands a shortened exam list', async () => {
    const { context } = await startTissTest();

    const targets = await listTargets(context, { externalId: `104218/${DEMO_SEMESTER}` }, 'exam');

    expect(targets).toHaveLength(4);
  });

  it('omits an exam that took place', async () => {
    const { simulator, context } = await startTissTest();
    const startsAt = Date.parse('2020-02-18T09:00Z');
    simulator.updateTarget(TARGETS.hiddenExam, {
      meetings: [{ startsAt, endsAt: startsAt, room: '' }],
    });

    const targets = await listTargets(context, { externalId: `104218/${DEMO_SEMESTER}` }, 'exam');

    expect(targets).toHaveLength(3);
  });

  it('is empty for a course without groups', async () => {
    const { context } = await startTissTest();

    expect(await listTargets(context, { externalId: `104218/${DEMO_SEMESTER}` }, 'group')).toEqual(
      [],
    );
  });
});

describe('findTarget', () => {
  it('separates the slots of an exam from its date', async () => {
    const { context } = await startTissTest();

    const { meetings, slots } = await findTarget(context, TARGETS.slotExam);

    expect([meetings.length, slots.length]).toEqual([1, 4]);
  });

  it.each([
    ['an unknown course', `course/999999/${DEMO_SEMESTER}`],
    ['a semester that the portal replaces with another', 'course/184702/2001W'],
    ["another connector's id", '202620:22445'],
  ])('is null for %s', async (_, targetExternalId) => {
    const { context } = await startTissTest();

    expect(await findTarget(context, targetExternalId)).toBeNull();
  });

  it('is null for a cancelled course', async () => {
    const { simulator, context } = await startTissTest();
    simulator.cancelCourse('184.702');

    expect(await findTarget(context, TARGETS.course)).toBeNull();
  });
});

describe('readEnrolment', () => {
  it.each([
    ['registered', 'registered'],
    ['waiting_list', 'waiting_list'],
    ['pre_registered', 'none'],
    [undefined, 'none'],
  ])('reads the status %s as %s', async (status, expected) => {
    const { simulator, context } = await startTissTest();
    simulator.updateTarget(TARGETS.openGroup, { enrolments: new Map([['student', status]]) });

    expect(await readEnrolment(context, { targetExternalId: TARGETS.openGroup })).toBe(expected);
  });
});
