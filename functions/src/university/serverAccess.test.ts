import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';

import { connectStudent } from '../../../test/support/registration/connectStudent';
import { startBackend } from '../../../test/support/registration/startBackend';
import { revokeServerAccess } from './revokeServerAccess';

async function startWithStudent(isAuthorized) {
  const backend = await startBackend();
  const student = await connectStudent(backend, { isAuthorized });
  const readConnection = () => backend.readDocument(`connections/${student.connectionId}`);
  return { ...backend, student, readConnection };
}

it('marks an authorized connection for the phones to pull', async () => {
  const { readConnection } = await startWithStudent(true);

  expect(await readConnection()).toMatchObject({
    serverAuthorized: true,
    serverSession: { status: 'active' },
    updatedAt: expect.any(Timestamp),
  });
});

it('stores the session only in encrypted form', async () => {
  const { simulator, student, listDocuments } = await startWithStudent(false);
  const cookies = simulator.createSessionCookies(student.userId);

  await student.authorizeAccess(cookies);

  const secrets = await listDocuments('connectionSecrets');
  expect(secrets).toMatchObject([{ userId: student.userId }]);
  expect(JSON.stringify(secrets)).not.toContain(cookies[0].value);
});

it('refuses a session that the portal does not accept', async () => {
  const { student, listDocuments } = await startWithStudent(false);

  expect(await student.authorizeAccess([])).toEqual({ ok: false, refusal: 'session_expired' });
  expect(await listDocuments('connectionSecrets')).toEqual([]);
});

it('refuses a session while the portal is unavailable', async () => {
  const { simulator, student } = await startWithStudent(false);
  simulator.faults.push({ matchesRequest: () => true, response: { status: 503 } });

  expect(await student.authorizeAccess()).toEqual({ ok: false, refusal: 'portal_unavailable' });
});

it('deletes the session on revocation', async () => {
  const { services, student, listDocuments, readConnection } = await startWithStudent(true);

  await revokeServerAccess(services, student.userId, student);

  expect(await listDocuments('connectionSecrets')).toEqual([]);
  expect(await readConnection()).toMatchObject({ serverAuthorized: false, serverSession: null });
});

it('ignores a revocation by another student', async () => {
  const { services, student, listDocuments, readConnection } = await startWithStudent(true);

  await revokeServerAccess(services, 'other', student);

  expect(await listDocuments('connectionSecrets')).toHaveLength(1);
  expect(await readConnection()).toMatchObject({ serverAuthorized: true });
});
