import { expect, it } from 'vitest';

import { listInstants, toEpochMs, toWallTimeMs } from './wallTime';

const parseWallTime = (text) => Date.parse(`${text}Z`);

it('converts an instant to the wall time of the zone', () => {
  const wallTimeMs = toWallTimeMs(Date.parse('2027-07-01T06:00:00Z'), 'Europe/Vienna');

  expect(wallTimeMs).toBe(parseWallTime('2027-07-01T08:00'));
});

it('lists no instant for a time that daylight saving skips', () => {
  expect(listInstants(parseWallTime('2027-03-28T02:30'), 'Europe/Vienna')).toEqual([]);
});

it('lists two instants for a time that daylight saving repeats', () => {
  expect(listInstants(parseWallTime('2027-10-31T02:30'), 'Europe/Vienna')).toEqual([
    Date.parse('2027-10-31T00:30:00Z'),
    Date.parse('2027-10-31T01:30:00Z'),
  ]);
});

it('resolves a skipped time with the offset before the transition', () => {
  const epochMs = toEpochMs(parseWallTime('2027-03-14T02:30'), 'America/New_York');

  expect(epochMs).toBe(Date.parse('2027-03-14T07:30:00Z'));
});

it('uses the new offset later on the day of a transition', () => {
  const epochMs = toEpochMs(parseWallTime('2027-03-28T09:00'), 'Europe/Vienna');

  expect(epochMs).toBe(Date.parse('2027-03-28T07:00:00Z'));
});
