import type { EventRecord } from '@belfry/core/model/event';
import { resolveFields, type RecordPatch } from '@belfry/core/model/recordPatch';
import { useStore } from 'zustand';

import { useAccount, type AccountScope } from '../../services/scopes';
import { getEventCollection } from '../eventCollection';
import type { SeriesScope } from './eventForm';

/** Undefined for a deleted event. A hidden event is returned. */
export function useEventRecord(eventId: string | undefined): EventRecord | undefined {
  const { store } = getEventCollection(useAccount());
  const record = useStore(store, ({ records }) => records.get(eventId ?? ''));
  return record?.deleted ? undefined : record;
}

/** The occurrences of the series of `record` that `scope` covers. */
export function listRecordsInScope(
  account: AccountScope,
  record: EventRecord,
  scope: SeriesScope,
): EventRecord[] {
  if (scope === 'single' || record.seriesId === null) return [record];
  const minStartsAt = scope === 'following' ? resolveFields(record).startsAt : -Infinity;
  return [...getEventCollection(account).store.getState().records.values()].filter(
    (other) =>
      other.seriesId === record.seriesId &&
      !other.deleted &&
      resolveFields(other).startsAt >= minStartsAt,
  );
}

export function hasOtherOccurrences(account: AccountScope, record: EventRecord): boolean {
  return listRecordsInScope(account, record, 'series').length > 1;
}

export function updateEvents(
  account: AccountScope,
  events: { id: string }[],
  patch: RecordPatch<EventRecord>,
): void {
  getEventCollection(account).applyChanges(events.map(({ id }) => ({ kind: 'update', id, patch })));
}
