import type { AttendanceRecord } from '@belfry/core/model/attendance';
import { useStore } from 'zustand';

import { useAccount, type AccountScope } from '../services/scopes';
import { getAttendanceCollection } from './attendanceCollection';

type Attendance = Pick<AttendanceRecord, 'state' | 'note'>;

const UNMARKED: Attendance = { state: null, note: '' };

export function useAttendance(eventId: string): Attendance {
  const { store } = getAttendanceCollection(useAccount());
  return useStore(store, ({ records }) => records.get(eventId) ?? UNMARKED);
}

export function updateAttendance(
  account: AccountScope,
  eventId: string,
  patch: Partial<Attendance>,
): void {
  const collection = getAttendanceCollection(account);
  if (collection.find(eventId) === undefined) {
    collection.create({ id: eventId, userId: account.userId, deleted: false, ...UNMARKED });
  }
  // The server ignores the create if another phone made the record first, but applies the patch.
  collection.update(eventId, patch);
}
