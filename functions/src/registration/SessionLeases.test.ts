import { SECOND_MS } from '@belfry/core/time/durations';
import { expect, it } from 'vitest';

import { connectStudent } from '../../../test/support/registration/connectStudent';
import { startBackend } from '../../../test/support/registration/startBackend';
import { revokeServerAccess } from '../university/revokeServerAccess';
import { SessionLeases } from './SessionLeases';

async function startWithLease() {
  const backend = await startBackend();
  const { services } = backend;
  const student = await connectStudent(backend);
  const leases = new SessionLeases(services);
  await leases.acquireLeases([student.connectionId]);
  const acquireInOtherWorker = () =>
    new SessionLeases(services).acquireLeases([student.connectionId]);
  return { services, student, leases, acquireInOtherWorker };
}

it('keeps a renewed lease from another worker', async () => {
  const { services, leases, acquireInOtherWorker } = await startWithLease();
  await services.clock.sleep(25 * SECOND_MS);

  await leases.renewLeases();
  await services.clock.sleep(10 * SECOND_MS);

  expect(await acquireInOtherWorker()).toEqual([]);
});

it('keeps the lease when the student authorizes again', async () => {
  const { student, acquireInOtherWorker } = await startWithLease();

  await student.authorizeAccess();

  expect(await acquireInOtherWorker()).toEqual([]);
});

it('loses a lapsed lease that another worker acquired', async () => {
  const { services, student, leases, acquireInOtherWorker } = await startWithLease();
  await services.clock.sleep(30 * SECOND_MS);
  await acquireInOtherWorker();

  await leases.renewLeases();

  expect(leases.hasLease(student.connectionId)).toBe(false);
});

it('loses the lease of a revoked session', async () => {
  const { services, student, leases } = await startWithLease();
  await revokeServerAccess(services, student.userId, student);

  await leases.renewLeases();

  expect(leases.hasLease(student.connectionId)).toBe(false);
});
