import { describe, expect, it } from 'vitest';

import { TERM_BREAK } from '../../../test/support/calendarData';
import { createI18n } from '../../i18n/createI18n';
import { createBlankFields, createEventFormSchema, toFormValues } from './eventForm';
import { setEndTime, toEventTimes, toTimeFields } from './eventTimes';

const VALUES = {
  ...toFormValues(createBlankFields(Date.parse('2027-01-12T22:00Z'), null), 'UTC'),
  title: 'Lab',
};

describe('createEventFormSchema', () => {
  function listErrors(values, allowsUntitled = false) {
    const schema = createEventFormSchema(createI18n('en').t, { allowsUntitled });
    const { error } = schema.safeParse({ ...VALUES, ...values });
    return error?.issues.map(({ message }) => message) ?? [];
  }

  it.each([
    ['Enter a title or pick a course.', { title: '  ' }],
    ['Use at most 500 characters.', { room: 'x'.repeat(501) }],
    ['The event can’t end before it starts.', { times: { ...VALUES.times, endMs: 0 } }],
    ['Pick a later date, or the event won’t repeat.', { repeat: 'weekly', repeatUntilMs: 0 }],
    [
      'An event can repeat for up to a year.',
      { repeat: 'weekly', repeatUntilMs: Date.parse('2028-02-01') },
    ],
  ])('reports "%s"', (message, values) => {
    expect(listErrors(values)).toEqual([message]);
  });

  it('accepts a course in place of a title', () => {
    expect(listErrors({ title: '', courseId: 'course' })).toEqual([]);
  });

  it('lets an imported event stay untitled', () => {
    expect(listErrors({ title: '' }, true)).toEqual([]);
  });
});

describe('setEndTime', () => {
  it('moves an end time before the start to the next day', () => {
    const { endMs } = setEndTime(VALUES.times, Date.parse('2027-01-12T02:00Z'));

    expect(endMs).toBe(Date.parse('2027-01-13T02:00Z'));
  });

  it('returns an overnight event to one day when the end time is after the start', () => {
    const overnightTimes = { ...VALUES.times, endMs: Date.parse('2027-01-13T02:00Z') };

    const { endMs } = setEndTime(overnightTimes, Date.parse('2027-01-13T23:30Z'));

    expect(endMs).toBe(Date.parse('2027-01-12T23:30Z'));
  });
});

describe('toEventTimes', () => {
  it('round-trips the days of an all-day event', () => {
    const times = toEventTimes(TERM_BREAK, 'Europe/Vienna');

    expect(TERM_BREAK).toMatchObject(toTimeFields(times, 'Europe/Vienna'));
  });
});
