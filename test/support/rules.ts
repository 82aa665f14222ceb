import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createInitialUser } from '@belfry/core/model/user';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

// The SDK logs each denied write.
setLogLevel('silent');

/** Each test file has its own project, in which no Cloud Function is triggered. */
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

export const signedOutFirestore = environment.unauthenticatedContext().firestore();

/** Writes as the server does, without the rules. */
export function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

/** A valid token without `users/{uid}`, as after account deletion. */
export function createDeletedUser() {
  const userId = randomUUID();
  return { userId, firestore: environment.authenticatedContext(userId).firestore() };
}

export async function createUser(displayName = 'Student') {
  const user = createDeletedUser();
  await seedDocument(
    `users/${user.userId}`,
    createInitialUser(user.userId, { email: `${user.userId}@belfry.test`, displayName }),
  );
  return user;
}
