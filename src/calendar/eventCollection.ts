import { eventRecordSchema } from '@belfry/core/model/event';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { getMonthPartition } from '../storage/getMonthPartition';
import { SyncedCollection } from '../sync/SyncedCollection';

export const getEventCollection = memoizeByScope(
  (account: AccountScope) =>
    new SyncedCollection(account, {
      name: 'events',
      schema: eventRecordSchema,
      getPartition: (event) => getMonthPartition(event.fields.startsAt),
    }),
);
