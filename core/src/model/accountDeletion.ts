import { z } from 'zod';

import { documentIdSchema } from './primitives';
import { createRefusableSchema } from './refusable';

/** Succeeds once the account has lost all access. Its other data is removed in the background. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: z.null(),
  responseSchema: createRefusableSchema(['recent_sign_in_required']),
};
export type DeleteAccountResponse = z.infer<typeof deleteAccountContract.responseSchema>;

/** Needs no sign-in: Firebase Auth gives a deleted account and a revoked token the same error. */
export const checkAccountDeletionContract = {
  name: 'checkAccountDeletion',
  requestSchema: z.object({ userId: documentIdSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
};
