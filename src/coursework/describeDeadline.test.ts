import { describe, expect, it } from 'vitest';

import { createTextContext, parseJanuaryTime } from '../../test/support/courseworkViews';
import { describeChange, describeDeadline, describeProgress } from './describeDeadline';

const context = { ...createTextContext(), nowMs: parseJanuaryTime('12T10:42') };
const createItem = (dueTime) => ({ dueAt: parseJanuaryTime(dueTime), done: false, change: null });

it.each([
  ['10T09:00', '2 days late', 'danger'],
  ['11T23:59', '10 h late', 'danger'],
  ['12T10:42', '1 min late', 'danger'],
  ['12T23:59', 'Today 23:59', 'danger'],
  ['13T18:00', 'Tomorrow', 'warning'],
  ['15T18:00', 'Fri 18:00', null],
  ['19T09:00', '19 Jan', null],
])('labels a deadline at %s as "%s"', (dueTime, text, tone) => {
  expect(describeDeadline(createItem(dueTime), context)).toMatchObject({ text, tone });
});

it('does not call a done item late', () => {
  const item = { ...createItem('10T09:00'), done: true };
  expect(describeDeadline(item, context)).toEqual({ text: '10 Jan', tone: null });
});

it.each([
  ['12T11:00', '18 min left'],
  ['12T23:59', '13 h left'],
  ['15T18:00', '3 days left'],
])('counts down to %s as "%s"', (dueTime, expectedLabel) => {
  expect(describeProgress(createItem(dueTime), context).label).toBe(expectedLabel);
});

describe('a moved deadline', () => {
  function createMovedItem(detectionTime) {
    const change = {
      kind: 'moved',
      detectedAt: parseJanuaryTime(detectionTime),
      previousDueAt: parseJanuaryTime('14T12:00'),
    };
    return { ...createItem('15T18:00'), change };
  }

  it('names the previous deadline', () => {
    expect(describeChange(createMovedItem('12T08:00'), context)).toBe(
      'Moved from Thu 14 Jan, 12:00',
    );
  });

  it('loses its mark after three days', () => {
    expect(describeChange(createMovedItem('09T10:42'), context)).toBeNull();
  });
});
