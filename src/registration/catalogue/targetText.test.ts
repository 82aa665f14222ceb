import { expect, it } from 'vitest';

import { createTarget, createTextContext } from '../../../test/support/jobRecords';
import { formatTargetSummary, getTargetStatus } from './targetText';

const { t, formatter } = createTextContext();
const createMeeting = (day) => ({
  startsAt: Date.parse(`2027-01-${day}T13:00:00Z`),
  endsAt: Date.parse(`2027-01-${day}T15:00:00Z`),
});

it.each([
  ['Thu 14:00 – 16:00 · 24 places', { meetings: [14, 21].map(createMeeting) }],
  ['Mon, Wed 14:00 – 16:00', { meetings: [11, 13, 18, 20].map(createMeeting), capacity: null }],
  ['Thu 14 Jan, 14:00 – 16:00 · 1 place', { meetings: [createMeeting(14)], capacity: 1 }],
  ['4 of 24 places free', { enrolledCount: 20 }],
  ['0 of 24 places free', { enrolledCount: 26 }],
])('formatTargetSummary gives "%s"', (expected, properties) => {
  expect(formatTargetSummary(t, formatter, createTarget(properties))).toBe(expected);
});

it('formatTargetSummary leaves a final exam out of the weekly pattern', () => {
  const exam = {
    startsAt: Date.parse('2027-01-26T07:00:00Z'),
    endsAt: Date.parse('2027-01-26T09:00:00Z'),
  };
  const target = createTarget({ meetings: [createMeeting(14), createMeeting(21), exam] });

  expect(formatTargetSummary(t, formatter, target)).toBe('Thu 14:00 – 16:00 · 24 places');
});

it.each([
  [null, { opensAt: 1001 }],
  ['open', { opensAt: 1000 }],
  ['full', { opensAt: 0, enrolledCount: 24 }],
  ['closed', { opensAt: 0, closesAt: 1000, enrolledCount: 24 }],
  ['registered', { closesAt: 1000, enrolment: 'registered' }],
])('getTargetStatus is %s for %o at 1000', (expected, properties) => {
  expect(getTargetStatus(createTarget(properties), 1000)).toBe(expected);
});
