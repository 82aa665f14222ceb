import type { Unsubscribe } from '@belfry/core/model/primitives';
import { applyPatch, type RecordChange, type RecordPatch } from '@belfry/core/model/recordPatch';
import type { SyncedRecord } from '@belfry/core/model/syncedRecord';
import { MINUTE_MS } from '@belfry/core/time/durations';
import { dequal } from 'dequal';
import {
  collection,
  orderBy,
  query,
  Timestamp,
  where,
  type CollectionReference,
  type QuerySnapshot,
} from 'firebase/firestore';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { combineUnsubscribes } from '../services/combineUnsubscribes';
import type { AccountScope } from '../services/scopes';
import {
  createRecordStore,
  type RecordStore,
  type RecordStoreOptions,
} from '../storage/createRecordStore';
import { createValueStore } from '../storage/createValueStore';
import { createRecordHandler, recordWriteSchema, type RecordWrite } from './createRecordHandler';
import { listenToQuery } from './listeners';
import { pauseDuringBacklog } from './pauseDuringBacklog';
import { waitForState } from './waitForState';

/** `updatedAt` is the time of the request, so concurrent writes can commit in another order. */
const MAX_COMMIT_DELAY_MS = MINUTE_MS;

/** Every document with `updatedAt <= cursorMs` has been pulled. Null before the first pull. */
const pullStateSchema = z.object({ cursorMs: z.number().nullable() });

interface SyncedCollectionOptions<Value> extends RecordStoreOptions<Value> {
  /** The Firestore path, whose last segment is `name`. The default is `name`. */
  path?: string;
}

/** A student's records: stored on the phone, sent through the outbox and pulled from Firestore. */
export class SyncedCollection<Value extends SyncedRecord> {
  /** Includes tombstones. */
  readonly store: RecordStore<Value>;
  readonly listenerState = createStore(() => ({ isCurrent: false, isFirstPullPending: false }));
  private readonly pullState: StoreApi<z.infer<typeof pullStateSchema>>;
  private newestUpdatedAt: number;

  constructor(
    private readonly account: AccountScope,
    private readonly options: SyncedCollectionOptions<Value>,
  ) {
    this.store = createRecordStore(account.storage, options);
    this.pullState = createValueStore(account.storage, {
      key: `pullState/${options.name}`,
      schema: pullStateSchema,
      initialState: { cursorMs: null },
    });
    if (this.store.hasQuarantinedPartition) this.pullState.setState({ cursorMs: null });
    const { cursorMs } = this.pullState.getState();
    this.newestUpdatedAt = cursorMs ?? 0;
    this.listenerState.setState({ isFirstPullPending: cursorMs === null });
  }

  find(id: string): Value | undefined {
    return this.store.getState().records.get(id);
  }

  /** The `documentKey` of the record's outbox entries. */
  getDocumentKey(id: string): string {
    return `${this.options.name}/${id}`;
  }

  create(record: Value): void {
    this.applyChanges([{ kind: 'create', record }]);
  }

  update(id: string, patch: RecordPatch<Value>): void {
    this.applyChanges([{ kind: 'update', id, patch }]);
  }

  applyChanges(changes: RecordChange<Value>[]): void {
    const changedRecords = new Map<string, Value>();
    const writes = changes.map((change): RecordWrite => {
      if (change.kind === 'create') {
        changedRecords.set(change.record.id, change.record);
        return { id: change.record.id, patch: null };
      }
      const record = changedRecords.get(change.id) ?? this.find(change.id);
      if (record === undefined) throw new Error(`${this.getDocumentKey(change.id)} does not exist`);
      changedRecords.set(change.id, applyPatch(record, change.patch));
      return { id: change.id, patch: change.patch };
    });
    this.store.putRecords([...changedRecords.values()]);
    this.account.outbox.enqueue(
      writes.map((write) => ({
        kind: this.options.name,
        documentKey: this.getDocumentKey(write.id),
        payload: write,
      })),
    );
  }

  startSync(): Unsubscribe {
    const { services, outbox } = this.account;
    const { name, path = name } = this.options;
    const reference = collection(services.firebase.firestore, path);
    return combineUnsubscribes([
      outbox.registerHandler(createRecordHandler(reference, (id) => this.find(id))),
      pauseDuringBacklog(outbox, name, () => this.listenToChanges(reference)),
    ]);
  }

  /** Resolves once this phone has pulled the collection, in this run or an earlier one. */
  waitForFirstPull(): Promise<void> {
    return waitForState(this.pullState, ({ cursorMs }) => cursorMs !== null);
  }

  /** Resolves when the listener has caught up with the server, or after `timeoutMs`. */
  waitUntilCurrent(timeoutMs: number): Promise<void> {
    return waitForState(this.listenerState, ({ isCurrent }) => isCurrent, timeoutMs);
  }

  private listenToChanges(reference: CollectionReference): Unsubscribe {
    const { userId, services } = this.account;
    const changesQuery = query(
      reference,
      where('userId', '==', userId),
      where('updatedAt', '>', Timestamp.fromMillis(this.pullState.getState().cursorMs ?? 0)),
      orderBy('updatedAt'),
    );
    return listenToQuery(changesQuery, {
      next: (snapshot) => this.applySnapshot(snapshot),
      error: (error) => {
        this.listenerState.setState({ isFirstPullPending: false });
        services.logger.logError(`Pulling ${this.options.name} failed`, error);
      },
    });
  }

  private applySnapshot(snapshot: QuerySnapshot): void {
    const pulledRecords = new Map<string, Value>();
    for (const { type, doc } of snapshot.docChanges({ includeMetadataChanges: true })) {
      if (type === 'removed' || doc.metadata.hasPendingWrites) continue;
      const updatedAt = (doc.get('updatedAt') as Timestamp).toMillis();
      this.newestUpdatedAt = Math.max(this.newestUpdatedAt, Math.floor(updatedAt));
      const result = this.options.schema.safeParse(doc.data());
      if (result.success) pulledRecords.set(doc.id, result.data);
      else this.account.services.logger.logError(`${doc.ref.path} is invalid`, result.error);
    }
    if (pulledRecords.size > 0) this.storePulledRecords(pulledRecords);
    if (!snapshot.metadata.fromCache) this.advanceCursor(snapshot);
    this.listenerState.setState({
      isCurrent: !snapshot.metadata.fromCache,
      isFirstPullPending: false,
    });
  }

  private advanceCursor({ metadata }: QuerySnapshot): void {
    const storedCursorMs = this.pullState.getState().cursorMs;
    const maxCursorMs = this.account.services.clock.getNowMs() - MAX_COMMIT_DELAY_MS;
    // A pending write hides the server's version of its document, which is therefore not pulled yet.
    const cursorMs = metadata.hasPendingWrites
      ? (storedCursorMs ?? 0)
      : Math.min(this.newestUpdatedAt, maxCursorMs);
    if (cursorMs !== storedCursorMs) this.pullState.setState({ cursorMs });
  }

  /** The phone's unsent patches stay on top of the pulled values. */
  private storePulledRecords(pulledRecords: Map<string, Value>): void {
    const documentKeys = new Set([...pulledRecords.keys()].map((id) => this.getDocumentKey(id)));
    for (const entry of this.account.outbox.listEntries(documentKeys)) {
      const { id, patch } = recordWriteSchema.parse(entry.payload);
      const record = pulledRecords.get(id);
      if (record !== undefined && patch !== null) pulledRecords.set(id, applyPatch(record, patch));
    }
    this.store.putRecords(
      [...pulledRecords.values()].filter((record) => !dequal(record, this.find(record.id))),
    );
  }
}
