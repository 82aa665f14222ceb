import { describe, expect, it } from 'vitest';

import { createEventRecord } from '../../../dev/seed/records';
import { getJanuaryTimes, parseTimes } from '../../../test/support/calendarData';
import { planEventCreation, planEventEdit } from './eventChanges';
import { createBlankFields, toFormValues } from './eventForm';

const TIME_ZONE = 'Europe/Vienna';

function createWallTimes(start, end, allDay = false) {
  return { allDay, startMs: Date.parse(`${start}Z`), endMs: Date.parse(`${end}Z`) };
}

function listCreatedFields(values) {
  const blankValues = toFormValues(createBlankFields(0, null), TIME_ZONE);
  const changes = planEventCreation('user', { ...blankValues, ...values }, TIME_ZONE);
  return changes.map(({ record }) => record.fields);
}

function listCreatedStarts(values) {
  return listCreatedFields(values).map(({ startsAt }) => new Date(startsAt).toISOString());
}

/** The form is opened for the first of `records`. */
function listPatches(records, editedValues) {
  const initialValues = toFormValues(records[0].fields, TIME_ZONE);
  const edit = {
    initialValues,
    values: { ...initialValues, ...editedValues },
    timeZone: TIME_ZONE,
  };
  return planEventEdit(records, edit).map(({ patch }) => patch);
}

describe('planEventCreation', () => {
  it('keeps the wall time of a weekly event across daylight saving', () => {
    const starts = listCreatedStarts({
      times: createWallTimes('2027-03-22T09:00', '2027-03-22T10:00'),
      repeat: 'weekly',
      repeatUntilMs: Date.parse('2027-03-29'),
    });

    expect(starts).toEqual(['2027-03-22T08:00:00.000Z', '2027-03-29T07:00:00.000Z']);
  });

  it('skips every other week of a fortnightly event', () => {
    const starts = listCreatedStarts({
      times: createWallTimes('2027-01-11T09:00', '2027-01-11T10:00'),
      repeat: 'fortnightly',
      repeatUntilMs: Date.parse('2027-02-07'),
    });

    expect(starts).toEqual(['2027-01-11T08:00:00.000Z', '2027-01-25T08:00:00.000Z']);
  });

  it('ends an all-day event at the midnight after its last day', () => {
    const times = createWallTimes('2027-03-27T09:00', '2027-03-28T10:00', true);

    expect(listCreatedFields({ times })).toMatchObject([
      parseTimes('2027-03-27T00:00+01:00', '2027-03-29T00:00+02:00'),
    ]);
  });
});

describe('planEventEdit', () => {
  it('overrides only the edited field of an imported event', () => {
    const record = createEventRecord('user', {}, { source: 'imported' });

    expect(listPatches([record], { room: 'HS 1' })).toEqual([{ 'overrides.room': 'HS 1' }]);
  });

  it('stores an emptied room of a manual event as null', () => {
    expect(listPatches([createEventRecord('user')], { room: '' })).toEqual([
      { 'fields.room': null },
    ]);
  });

  it('writes nothing when nothing was edited', () => {
    expect(listPatches([createEventRecord('user')], {})).toEqual([]);
  });

  it('moves a series to the edited weekday and wall time across daylight saving', () => {
    const records = [
      createEventRecord('user', getJanuaryTimes(11, '09:00', '10:00')),
      createEventRecord('user', parseTimes('2027-04-05T09:00+02:00', '2027-04-05T10:00+02:00')),
    ];
    const times = createWallTimes('2027-01-12T14:00', '2027-01-12T16:00');

    expect(listPatches(records, { times })[1]).toEqual({
      'fields.allDay': false,
      'fields.startsAt': Date.parse('2027-04-06T14:00+02:00'),
      'fields.endsAt': Date.parse('2027-04-06T16:00+02:00'),
    });
  });
});
