import { courseRecordSchema } from '@belfry/core/model/course';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { SyncedCollection } from '../sync/SyncedCollection';

export const getCourseCollection = memoizeByScope(
  (account: AccountScope) =>
    new SyncedCollection(account, {
      name: 'courses',
      path: `users/${account.userId}/courses`,
      schema: courseRecordSchema,
    }),
);
