import { randomUUID } from 'node:crypto';

import { createDevServerServices } from '../../dev/functions/createDevServerServices';
import { createAccount } from '../../dev/seed/createAccount';

/** The server's services on the emulators, for Vitest. Tests share them and never clear them. */
export const serverServices = createDevServerServices();

export async function createStudent(options = {}) {
  const login = { email: `${randomUUID()}@belfry.test`, password: 'test-password' };
  const userId = await createAccount(serverServices, {
    displayName: 'Student',
    ...login,
    ...options,
  });
  return { userId, ...login };
}

export async function readDocument(path) {
  return (await serverServices.firestore.doc(path).get()).data();
}
