import { z } from 'zod';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { createValueStore } from '../storage/createValueStore';

/**
 * The public keys that this phone scanned, by browser id. Codes are sealed only with these, never
 * with the server's copy, which the server could replace with a key of its own.
 */
export const getPinnedKeyStore = memoizeByScope((account: AccountScope) =>
  createValueStore(account.storage, {
    key: 'pinnedBrowserKeys',
    schema: z.record(z.string(), z.string()),
    initialState: {},
  }),
);
