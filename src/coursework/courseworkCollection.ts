import { courseworkRecordSchema } from '@belfry/core/model/coursework';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { getMonthPartition } from '../storage/getMonthPartition';
import { SyncedCollection } from '../sync/SyncedCollection';

export const getCourseworkCollection = memoizeByScope(
  (account: AccountScope) =>
    new SyncedCollection(account, {
      name: 'coursework',
      schema: courseworkRecordSchema,
      getPartition: (item) => getMonthPartition(item.fields.dueAt),
    }),
);
