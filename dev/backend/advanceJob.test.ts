import { SECOND_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { REGISTERED_ONCE, startWithJob } from '../../test/support/registration/connectStudent';
import { advanceJob } from './advanceJob';

it('makes the next job and its opening due for the next dispatch', async () => {
  const { services, simulator, student, dispatchAt } = await startWithJob();

  const job = await advanceJob(services, { tiss: simulator }, { leadTimeMs: 8 * SECOND_MS });
  await dispatchAt(services.clock.getNowMs());

  expect(await student.readOutcome(job)).toEqual(REGISTERED_ONCE);
});
