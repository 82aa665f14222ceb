import { expect, it } from 'vitest';

import { findClash } from './findClash';

function createEvent(day, startTime, endTime, title = 'Study group') {
  const toEpochMs = (time) => Date.parse(`2027-01-${day}T${time}:00Z`);
  return { title, startsAt: toEpochMs(startTime), endsAt: toEpochMs(endTime) };
}

const MEETINGS = [createEvent(14, '13:00', '15:00'), createEvent(21, '13:00', '15:00')];

it('finds no clash with an event that ends when the meeting starts', () => {
  expect(findClash(MEETINGS, [createEvent(14, '12:00', '13:00')], 'UTC')).toBeNull();
});

it('reports a clash as weekly when the same event overlaps a week later', () => {
  const events = [createEvent(14, '14:00', '16:00'), createEvent(21, '14:00', '16:00')];

  expect(findClash(MEETINGS, events, 'UTC')).toEqual({ event: events[0], isWeekly: true });
});

it('reports a single clash when the later overlap is with another event', () => {
  const events = [createEvent(14, '14:00', '16:00'), createEvent(21, '14:00', '16:00', 'Dentist')];

  expect(findClash(MEETINGS, events, 'UTC')).toEqual({ event: events[0], isWeekly: false });
});
