import { z } from 'zod';

import { createRefusableSchema } from './refusable';

/** Succeeds once the account has lost all access. Its other data is removed in the background. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: z.null(),
  responseSchema: createRefusableSchema(['recent_sign_in_required']),
};
export type DeleteAccountResponse = z.infer<typeof deleteAccountContract.responseSchema>;
