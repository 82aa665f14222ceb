import { expect, it } from 'vitest';

import { canCancelJob, getServerAccessFailure, isSessionReserved } from './jobStates';

it.each([
  ['scheduled', -900_001, true],
  ['scheduled', -900_000, false],
  ['preparing', -900_001, false],
])('canCancelJob for a %s job at %i ms is %s', (state, nowMs, expected) => {
  expect(canCancelJob({ state, runAt: 0 }, nowMs)).toBe(expected);
});

it.each([
  ['preparing', -120_001, false],
  ['preparing', -120_000, true],
  ['running', 1000, true],
  ['succeeded', 1000, false],
  ['running', 300_000, false],
])('isSessionReserved for a %s job at %i ms is %s', (state, nowMs, expected) => {
  expect(isSessionReserved({ state, runAt: 0 }, nowMs)).toBe(expected);
});

it.each([
  ['access_not_ready', false, null],
  ['session_expired', true, { status: 'expired', sessionExpiresAt: 2000 }],
  ['session_expired', true, { status: 'active', sessionExpiresAt: 1000 }],
  [null, true, { status: 'active', sessionExpiresAt: 2000 }],
])('getServerAccessFailure is %s', (expected, serverAuthorized, serverSession) => {
  expect(getServerAccessFailure({ serverAuthorized, serverSession }, 1000)).toBe(expected);
});
