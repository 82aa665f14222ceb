import { expect, it } from 'vitest';

import { createConnectionRecord } from '../../dev/seed/records';
import { createHeadlessPhone, openAccountScope } from '../../test/support/headlessPhone';
import { createStudent } from '../../test/support/server';
import { findPrimaryConnection, getConnectionCollection } from './connectionCollection';
import { saveConnection } from './connections';

it('keeps the primary university when a removed one is connected again', async () => {
  const account = await openAccountScope(await createHeadlessPhone(await createStudent()));
  const vienna = createConnectionRecord(account.userId, { id: 'vienna' });
  const chicago = createConnectionRecord(account.userId, { id: 'chicago' });
  saveConnection(account, vienna);
  saveConnection(account, chicago);
  getConnectionCollection(account).update(vienna.id, { deleted: true });

  saveConnection(account, vienna);

  expect(findPrimaryConnection(account).institutionId).toBe('chicago');
});
