import type { Plan } from '@belfry/core/model/user';
import { DAY_MS } from '@belfry/core/time/durations';

import { createProfile } from '../../functions/src/account/createProfile';
import { addLedgerEntry } from '../../functions/src/billing/addLedgerEntry';
import type { ServerServices } from '../../functions/src/ServerServices';

interface AccountOptions {
  email: string;
  password: string;
  displayName: string;
  credits?: number;
  plan?: Plan;
}

/** Creates an Auth user with a profile, and returns the user id. */
export async function createAccount(
  services: ServerServices,
  { credits = 0, plan = 'free', ...login }: AccountOptions,
): Promise<string> {
  const { auth, firestore, clock } = services;
  const { uid: userId } = await auth.createUser(login);
  await createProfile(services, userId, { displayName: login.displayName, locale: 'en' });
  await firestore.runTransaction(async (transaction) => {
    const nowMs = clock.getNowMs();
    const planExpiresAt = plan === 'free' ? null : nowMs + 30 * DAY_MS;
    transaction.update(firestore.doc(`users/${userId}`), { plan, planExpiresAt });
    if (credits === 0) return;
    addLedgerEntry(firestore, transaction, {
      id: `seed_${userId}`,
      userId,
      delta: credits,
      reason: 'purchase',
      jobId: null,
      at: nowMs,
    });
  });
  return userId;
}
