import { expect, it } from 'vitest';

import { createJobRecord, createTextContext } from '../../../test/support/jobRecords';
import { buildTimeline } from './buildTimeline';

function listSteps(jobProperties, log = []) {
  const steps = buildTimeline({ ...createTextContext(), job: createJobRecord(jobProperties) }, log);
  return steps.map(({ status, title, detail }) => `${status}: ${title} (${detail})`);
}

it('shows the steps ahead of a scheduled job', () => {
  expect(listSteps({})).toEqual([
    'done: Scheduled (1 credit reserved)',
    'pending: Preparation checks (Start 15 minutes before, at 07:45)',
    'pending: Waiting for the opening (You can close the app)',
    'pending: Result (We’ll let you know)',
  ]);
});

it('shows only the latest run of a check', () => {
  const log = [
    { step: 'session_check', at: 2, failure: null },
    { step: 'session_check', at: 1, failure: 'session_expired' },
  ];

  expect(listSteps({ state: 'preparing' }, log).slice(1, -2)).toEqual([
    'done: University session is valid (Kept active until the attempt)',
  ]);
});

it('warns when the portal has moved the opening past runAt', () => {
  const target = { capacity: 24, enrolledCount: 0, opensAt: Date.parse('2027-01-13T09:00:00Z') };
  const log = [
    { step: 'target_check', at: Date.parse('2027-01-13T06:45:00Z'), failure: null, target },
  ];

  expect(listSteps({ state: 'preparing' }, log)[1]).toBe(
    'warning: Group found (24 places, opens after this attempt (Today, 10:00:00))',
  );
});

it('lists every attempt before the result and its refund', () => {
  const job = { state: 'failed', result: { reason: 'full' }, refunded: true };
  const log = [
    { step: 'attempt', at: 2, attemptNumber: 2, durationMs: 90, reason: 'full' },
    { step: 'attempt', at: 1, attemptNumber: 1, durationMs: 41, reason: 'not_open' },
  ];

  expect(listSteps(job, log).slice(1)).toEqual([
    'warning: Attempt 1 (Registration wasn’t open yet · 41 ms)',
    'warning: Attempt 2 (No places · 90 ms)',
    'failed: No places (1 credit refunded)',
  ]);
});

it('shows a corrected result instead of the logged one', () => {
  const job = { state: 'succeeded', result: { reason: 'registered' } };
  const log = [{ step: 'result', at: 1, reason: 'app_closed', refunded: true }];

  expect(listSteps(job, log).slice(1)).toEqual(['done: Registered (1 credit used)']);
});
