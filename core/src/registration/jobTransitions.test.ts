import { expect, it } from 'vitest';

import { getNextStatus } from './jobTransitions';

const RUNNING_JOB = { state: 'running', result: null, refunded: false, runAt: 0, creditCost: 1 };
const CLOSED_JOB = {
  ...RUNNING_JOB,
  state: 'failed',
  result: { reason: 'app_closed' },
  refunded: true,
};

function applyResult(job, type, reason, credits = 1) {
  return getNextStatus(
    job,
    { type, result: { reason, portalMessage: null } },
    { nowMs: 0, credits },
  );
}

it.each([
  ['registered', 'succeeded', false],
  ['already_registered', 'succeeded', false],
  ['pre_registered', 'succeeded', false],
  ['not_eligible', 'failed', false],
  ['full', 'failed', true],
  ['waiting_list', 'failed', true],
  ['not_open', 'failed', true],
  ['portal_unavailable', 'failed', true],
  ['session_expired', 'failed', true],
  ['target_missing', 'failed', true],
  ['result_unknown', 'failed', true],
  ['access_not_ready', 'failed', true],
  ['app_closed', 'failed', true],
])('ends a job with %s as %s, refunded: %s', (reason, state, refunded) => {
  expect(applyResult(RUNNING_JOB, 'finish', reason)).toMatchObject({ state, refunded });
});

it('lets only a report from the phone correct a final state', () => {
  expect(applyResult(CLOSED_JOB, 'finish', 'registered')).toBeNull();
});

it('keeps the refund when a late report is a failure', () => {
  expect(applyResult(CLOSED_JOB, 'report', 'not_eligible')).toMatchObject({
    result: { reason: 'not_eligible' },
    refunded: true,
  });
});

it('does not move a running job back to preparing', () => {
  expect(getNextStatus(RUNNING_JOB, { type: 'prepare' }, { nowMs: 0, credits: 0 })).toBeNull();
});
