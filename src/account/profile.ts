import type { Unsubscribe } from '@belfry/core/model/primitives';
import { applyPatch, type RecordPatch } from '@belfry/core/model/recordPatch';
import { createInitialUser, userSchema, type User } from '@belfry/core/model/user';
import { doc, updateDoc } from 'firebase/firestore';
import { z } from 'zod';
import { useStore } from 'zustand';

import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { createValueStore } from '../storage/createValueStore';
import { listenToDocument } from '../sync/listeners';

const OUTBOX_KIND = 'profile';
const patchSchema = z.record(z.string(), z.unknown());

export const getProfileStore = memoizeByScope((account: AccountScope) =>
  createValueStore(account.storage, {
    key: 'profile',
    schema: userSchema,
    initialState: createInitialUser(account.userId),
  }),
);

export function useProfile<Selection>(select: (profile: User) => Selection): Selection {
  return useStore(getProfileStore(useAccount()), select);
}

export function updateProfile(
  account: AccountScope,
  patch: RecordPatch<Pick<User, 'displayName' | 'locale' | 'preferences'>>,
): void {
  getProfileStore(account).setState((profile) => applyPatch(profile, patch));
  account.outbox.enqueue([{ kind: OUTBOX_KIND, documentKey: OUTBOX_KIND, payload: patch }]);
}

function applyUnsentPatches(account: AccountScope, profile: User): User {
  return account.outbox
    .listEntries()
    .filter((entry) => entry.kind === OUTBOX_KIND)
    .reduce((result, entry) => applyPatch(result, patchSchema.parse(entry.payload)), profile);
}

export function startProfileSync(account: AccountScope): Unsubscribe {
  const { firebase, logger } = account.services;
  const reference = doc(firebase.firestore, 'users', account.userId);
  return combineUnsubscribes([
    account.outbox.registerHandler<object>({
      kind: OUTBOX_KIND,
      payloadSchema: patchSchema,
      send: (patch) => updateDoc(reference, patch),
    }),
    listenToDocument(reference, {
      next: (snapshot) => {
        if (!snapshot.exists()) return;
        const profile = userSchema.parse(snapshot.data());
        getProfileStore(account).setState(applyUnsentPatches(account, profile));
      },
      error: (error) => logger.logError('Pulling the profile failed', error),
    }),
  ]);
}
