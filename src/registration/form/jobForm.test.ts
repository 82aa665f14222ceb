import { describe, expect, it } from 'vitest';

import { createTarget, createTextContext } from '../../../test/support/jobRecords';
import { applyTarget, createJobFormSchema } from './jobForm';

const NOW_MS = Date.parse('2027-01-12T09:00:00Z');
const VALUES = {
  connectionId: 'connection',
  timeZone: 'Europe/Vienna',
  kind: 'group',
  target: createTarget(),
  time: { date: '2027-01-12', hours: '10', minutes: '10', seconds: '00', occurrenceIndex: null },
  mode: 'server',
  studyCode: '',
  slotStartsAt: null,
  pin: '',
};
const SLOTS = [
  { startsAt: 1000, endsAt: 2000 },
  { startsAt: 2000, endsAt: 3000 },
];

const schema = createJobFormSchema(createTextContext().t, { getNowMs: () => NOW_MS });
const parseValues = (changes) => schema.safeParse({ ...VALUES, ...changes });
const listErrors = (changes) => parseValues(changes).error.issues.map(({ message }) => message);

describe('createJobFormSchema', () => {
  it('accepts a time exactly 10 minutes ahead', () => {
    expect(parseValues({}).data.runAt).toBe(Date.parse('2027-01-12T09:10:00Z'));
  });

  it('rejects a time less than 10 minutes ahead', () => {
    const time = { ...VALUES.time, minutes: '09', seconds: '59' };

    expect(listErrors({ time })).toEqual(['Pick a time at least 10 minutes from now.']);
  });

  it('requires a target', () => {
    expect(listErrors({ target: null })).toEqual(['Choose what to register for.']);
  });

  it('requires a slot for an exam that has slots', () => {
    expect(listErrors({ target: createTarget({ slots: SLOTS }) })).toEqual([
      'Choose an exam slot.',
    ]);
  });

  it('requires a PIN that is more than spaces where the portal asks for one', () => {
    const target = createTarget({ requiresPin: true });

    expect(listErrors({ target, pin: ' ' })).toEqual(['Enter your registration PIN.']);
  });

  it.each(['033534', 'UE 033 534', '033.534'])('accepts the study code %s', (studyCode) => {
    expect(parseValues({ studyCode }).success).toBe(true);
  });

  it.each(['33 534', 'Informatik', '0335344'])('rejects the study code %s', (studyCode) => {
    expect(listErrors({ studyCode })).toEqual([
      'Enter the six digits of your programme, for example 033 534.',
    ]);
  });

  it('omits a PIN that was typed for another target', () => {
    expect(parseValues({ pin: '123456' }).data.pin).toBeNull();
  });
});

describe('applyTarget', () => {
  it('fills in a future opening', () => {
    const { time } = applyTarget(VALUES, createTarget(), NOW_MS);

    expect(time).toMatchObject({ date: '2027-01-13', hours: '08', minutes: '00', seconds: '00' });
  });

  it('keeps the typed time when the opening has passed', () => {
    const { time } = applyTarget(VALUES, createTarget({ opensAt: NOW_MS - 1 }), NOW_MS);

    expect(time).toMatchObject({ date: '2027-01-12', hours: '10', minutes: '10' });
  });

  it('clears a slot that the new target does not have', () => {
    const values = { ...VALUES, slotStartsAt: 5000 };

    expect(applyTarget(values, createTarget({ slots: SLOTS }), NOW_MS).slotStartsAt).toBeNull();
  });

  it('selects the only slot', () => {
    expect(applyTarget(VALUES, createTarget({ slots: [SLOTS[1]] }), NOW_MS).slotStartsAt).toBe(
      2000,
    );
  });
});
