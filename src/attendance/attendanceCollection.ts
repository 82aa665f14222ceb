import { attendanceRecordSchema } from '@belfry/core/model/attendance';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { SyncedCollection } from '../sync/SyncedCollection';

export const getAttendanceCollection = memoizeByScope(
  (account: AccountScope) =>
    new SyncedCollection(account, {
      name: 'attendance',
      schema: attendanceRecordSchema,
      // An id ends in a hexadecimal digit, which gives 16 partitions.
      getPartition: (record) => record.id.slice(-1),
    }),
);
