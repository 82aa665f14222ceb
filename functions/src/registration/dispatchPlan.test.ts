import { MINUTE_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { getDispatchAction, splitIntoBatches } from './dispatchPlan';

it.each([
  ['server', 'scheduled', 'missing', -16, { type: 'none' }],
  ['server', 'scheduled', 'missing', -15, { type: 'fail', reason: 'access_not_ready' }],
  ['server', 'scheduled', 'available', -15, { type: 'enqueue' }],
  ['server', 'preparing', 'available', -5, { type: 'none' }],
  ['server', 'preparing', 'available', -4, { type: 'enqueue' }],
  ['server', 'preparing', 'leased', -3, { type: 'none' }],
  ['server', 'running', 'missing', 1, { type: 'fail', reason: 'result_unknown' }],
  ['server', 'running', 'available', 6, { type: 'enqueue' }],
  ['server', 'running', 'available', 10, { type: 'fail', reason: 'result_unknown' }],
  ['local', 'scheduled', 'missing', -15, { type: 'prepare' }],
  ['local', 'preparing', 'missing', 1, { type: 'none' }],
  ['local', 'running', 'missing', 5, { type: 'fail', reason: 'app_closed' }],
])(
  'for a %s job that is %s, session %s, at %i min: %o',
  (mode, state, session, minutes, expected) => {
    expect(getDispatchAction({ mode, state, runAt: 0 }, session, minutes * MINUTE_MS)).toEqual(
      expected,
    );
  },
);

it('starts a new batch instead of splitting the jobs of a connection', () => {
  const singleJobs = Array.from({ length: 99 }, (_, index) => ({
    connectionId: `single-${index}`,
  }));

  const batches = splitIntoBatches([
    ...singleJobs,
    { connectionId: 'pair' },
    { connectionId: 'pair' },
  ]);

  expect(batches.map((batch) => batch.length)).toEqual([99, 1]);
});
