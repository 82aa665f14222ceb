import { DEFAULT_PREFERENCES } from '@belfry/core/model/user';
import { describe, expect, it } from 'vitest';

import {
  createCourseRecord,
  createCourseworkRecord,
  createEventRecord,
} from '../../dev/seed/records';
import {
  createTextContext,
  parseJanuaryTime,
  resolveRecords,
} from '../../test/support/courseworkViews';
import { planReminders } from './planReminders';
import { isObsoleteReminder, listReminderCauses } from './reminderCauses';

const NOW_MS = parseJanuaryTime('12T10:42');

const createCourse = (properties) =>
  createCourseRecord('user', {}, { id: 'course', ...properties });

function createDeadline(dueTime, properties) {
  const fields = { courseId: 'course', dueAt: parseJanuaryTime(dueTime) };
  return createCourseworkRecord('user', fields, { id: 'item', ...properties });
}

function createEvent(startTime, fields, properties) {
  const allFields = { courseId: 'course', startsAt: parseJanuaryTime(startTime), ...fields };
  return createEventRecord('user', allFields, { id: 'event', ...properties });
}

function listCauses({ preferences, ...records }) {
  const allPreferences = { ...DEFAULT_PREFERENCES.notifications, ...preferences };
  return listReminderCauses({ ...resolveRecords(records), preferences: allPreferences }, NOW_MS);
}

function listReminders(data, textOptions) {
  const context = { ...createTextContext(textOptions), courses: resolveRecords(data).courses };
  return Object.values(planReminders(listCauses(data), context, NOW_MS)).flat();
}

const listTimes = (data, textOptions) =>
  listReminders(data, textOptions).map(({ firesAt }) => firesAt);

describe('deadlines', () => {
  it.each([
    ['15T18:00', ['14T18:00', '15T15:00']],
    ['15T23:59', ['14T20:00', '15T20:59']],
    ['15T09:00', ['14T09:00', '14T20:00']],
    ['12T18:00', ['12T15:00']],
    ['11T18:00', []],
  ])('reminds of a deadline at %s at %j', (dueTime, expectedTimes) => {
    expect(listTimes({ coursework: [createDeadline(dueTime)] })).toEqual(
      expectedTimes.map(parseJanuaryTime),
    );
  });

  it('names the deadline as seen at the time of the reminder, and links to the item', () => {
    const [reminder] = listReminders({
      coursework: [createDeadline('15T18:00')],
      courses: [createCourse()],
    });
    expect(reminder).toMatchObject({
      title: 'Due: Problem set',
      body: 'Tomorrow, 18:00 · Linear Algebra',
      link: 'belfry://coursework/item',
    });
  });

  it("keeps the quiet hours of the phone's zone while abroad", () => {
    const times = listTimes(
      { coursework: [createDeadline('15T18:00')] },
      { deviceTimeZone: 'Asia/Tokyo' },
    );
    expect(times).toEqual([
      Date.parse('2027-01-14T20:00+09:00'),
      Date.parse('2027-01-15T20:00+09:00'),
    ]);
  });

  it("labels the university's zone while abroad", () => {
    const [reminder] = listReminders(
      { coursework: [createDeadline('15T18:00')] },
      { deviceTimeZone: 'Asia/Tokyo' },
    );
    expect(reminder.body).toBe('Tomorrow, 18:00 (Vienna time)');
  });

  it.each([
    ['done', { coursework: [createDeadline('15T18:00', { done: true })] }],
    ['deleted', { coursework: [createDeadline('15T18:00', { deleted: true })] }],
    ['in a hidden course', { courses: [createCourse({ hidden: true })] }],
    ['switched off', { preferences: { deadlines: false } }],
  ])('skips a deadline that is %s', (_description, data) => {
    expect(listReminders({ coursework: [createDeadline('15T18:00')], ...data })).toEqual([]);
  });
});

describe('exams', () => {
  const exam = createEvent('22T09:00', { kind: 'exam' });

  it('reminds a week before, the evening before and an hour before', () => {
    expect(listTimes({ events: [exam] })).toEqual(
      ['15T18:00', '21T18:00', '22T08:00'].map(parseJanuaryTime),
    );
  });

  it('does not remind at 23:00 before an all-day exam', () => {
    const events = [createEvent('22T00:00', { kind: 'exam', allDay: true })];
    expect(listTimes({ events })).toEqual(['15T18:00', '21T18:00'].map(parseJanuaryTime));
  });

  it('keeps 18:00 across a daylight-saving change', () => {
    const startsAt = Date.parse('2027-03-30T09:00+02:00');
    const events = [createEventRecord('user', { kind: 'exam', startsAt })];
    expect(listTimes({ events })[0]).toBe(Date.parse('2027-03-23T18:00+01:00'));
  });

  it.each([
    ['cancelled', { events: [createEvent('22T09:00', { kind: 'exam', cancelled: true })] }],
    ['hidden', { events: [{ ...exam, hidden: true }] }],
    ['switched off', { events: [exam], preferences: { exams: false } }],
  ])('skips an exam that is %s', (_description, data) => {
    expect(listReminders(data)).toEqual([]);
  });
});

describe('classes', () => {
  it.each([
    { classes: false, classReminders: null, expectedTimes: [] },
    { classes: true, classReminders: null, expectedTimes: ['13T10:00'] },
    { classes: true, classReminders: false, expectedTimes: [] },
    { classes: false, classReminders: true, expectedTimes: ['13T10:00'] },
  ])(
    'reminds at $expectedTimes with the setting $classes and the course exception $classReminders',
    ({ classes, classReminders, expectedTimes }) => {
      const data = {
        events: [createEvent('13T10:15')],
        courses: [createCourse({ classReminders })],
        preferences: { classes },
      };
      expect(listTimes(data)).toEqual(expectedTimes.map(parseJanuaryTime));
    },
  );

  it('skips a cancelled class', () => {
    const events = [createEvent('13T10:15', { cancelled: true })];
    expect(listTimes({ events, preferences: { classes: true } })).toEqual([]);
  });
});

describe('simultaneous reminders', () => {
  it('merges two deadlines', () => {
    const coursework = [createDeadline('12T18:00'), createDeadline('13T15:00', { id: 'other' })];
    expect(listReminders({ coursework })[0]).toMatchObject({
      title: '2 deadlines coming up',
      body: 'Due: Problem set · Today, 18:00\nDue: Problem set · Tomorrow, 15:00',
      link: 'belfry://home',
    });
  });

  it('merges an exam with a deadline', () => {
    const data = {
      events: [createEvent('12T16:00', { kind: 'exam' })],
      coursework: [createDeadline('12T18:00')],
    };
    expect(listReminders(data).map(({ body }) => body)).toEqual([
      'Exam: Linear Algebra · Today, 16:00\nDue: Problem set · Today, 18:00',
    ]);
  });
});

describe('delivered reminders', () => {
  const [{ id }] = listReminders({ coursework: [createDeadline('15T18:00')] });

  it.each([
    ['unchanged', false, createDeadline('15T18:00')],
    ['done', true, createDeadline('15T18:00', { done: true })],
    ['moved', true, createDeadline('18T18:00')],
  ])('for an item that is %s, obsolete is %s', (_description, expected, item) => {
    expect(isObsoleteReminder(id, listCauses({ coursework: [item] }))).toBe(expected);
  });

  it('keeps a merged reminder while one of its items is open', () => {
    const coursework = [createDeadline('15T18:00'), createDeadline('15T18:00', { id: 'other' })];
    const [merged] = listReminders({ coursework });
    expect(isObsoleteReminder(merged.id, listCauses({ coursework: coursework.slice(1) }))).toBe(
      false,
    );
  });

  it('keeps a notification of another feature', () => {
    expect(isObsoleteReminder('job-result', [])).toBe(false);
  });
});
