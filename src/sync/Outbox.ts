import type { Unsubscribe } from '@belfry/core/model/primitives';
import { MINUTE_MS } from '@belfry/core/time/durations';

import type { Services } from '../services/Services';
import { createRecordStore, type RecordStore } from '../storage/createRecordStore';
import type { ScopedStorage } from '../storage/ScopedStorage';
import { isRefusal } from './firebaseErrors';
import { getBackoffMs } from './getBackoffMs';
import {
  listSendableEntries,
  outboxEntrySchema,
  type OutboxEntry,
  type OutboxHandler,
} from './outboxEntry';

/** Per kind, so that a post does not wait for a large import. */
const MAX_IN_FLIGHT_COUNT = 200;
const ENTRIES_PER_PARTITION = 200;

interface RegisteredHandler {
  expiresAfterMs: number;
  inFlightIds: Set<string>;
  send: (payload: unknown) => Promise<void>;
}

/** The persistent queue of changes that the server has not acknowledged. */
export class Outbox {
  readonly store: RecordStore<OutboxEntry>;
  private readonly handlers = new Map<string, RegisteredHandler>();
  /** Still in `store`: removing a batch's entries together keeps a large import linear. */
  private readonly acknowledgedIds = new Set<string>();
  private nextSequence: number;
  private failureCount = 0;
  private isRunning = false;
  private timer: { handle: ReturnType<typeof setTimeout>; delayMs: number } | null = null;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'logger' | 'network'>,
    storage: ScopedStorage,
  ) {
    this.store = createRecordStore(storage, {
      name: 'outbox',
      schema: outboxEntrySchema,
      getPartition: (entry) => String(Math.floor(entry.sequence / ENTRIES_PER_PARTITION)),
    });
    this.nextSequence = (this.listEntries().at(-1)?.sequence ?? 0) + 1;
  }

  start(): Unsubscribe {
    this.isRunning = true;
    this.scheduleSending(0);
    const unsubscribe = this.services.network.subscribe(() => this.scheduleSending(0));
    return () => {
      this.isRunning = false;
      clearTimeout(this.timer?.handle);
      this.timer = null;
      unsubscribe();
    };
  }

  /** Entries of a kind wait until its handler is registered. */
  registerHandler<Payload>(handler: OutboxHandler<Payload>): Unsubscribe {
    this.handlers.set(handler.kind, {
      expiresAfterMs: handler.expiresAfterMs ?? Infinity,
      inFlightIds: new Set(),
      send: async (payload) => handler.send(handler.payloadSchema.parse(payload)),
    });
    this.scheduleSending(0);
    return () => this.handlers.delete(handler.kind);
  }

  /** The unacknowledged entries of `documentKeys`, or of all documents, in the order queued. */
  listEntries(documentKeys?: ReadonlySet<string>): OutboxEntry[] {
    return [...this.store.getState().records.values()]
      .filter(({ documentKey }) => documentKeys?.has(documentKey) ?? true)
      .filter(({ id }) => !this.acknowledgedIds.has(id))
      .sort((first, second) => first.sequence - second.sequence);
  }

  enqueue(changes: Pick<OutboxEntry, 'kind' | 'documentKey' | 'payload'>[]): void {
    const queuedAt = this.services.clock.getNowMs();
    this.store.putRecords(
      changes.map((change) => {
        const sequence = this.nextSequence++;
        return { ...change, id: String(sequence), sequence, queuedAt, state: 'pending' };
      }),
    );
    this.scheduleSending(0);
  }

  retry(entries: OutboxEntry[]): void {
    const queuedAt = this.services.clock.getNowMs();
    const queuedEntries = entries.filter(({ id }) => this.store.getState().records.has(id));
    this.store.putRecords(queuedEntries.map((entry) => ({ ...entry, queuedAt, state: 'pending' })));
    this.scheduleSending(0);
  }

  discard(entries: OutboxEntry[]): void {
    this.store.removeRecords(entries.map(({ id }) => id));
    this.scheduleSending(0);
  }

  private scheduleSending(delayMs: number): void {
    if (!this.isRunning || (this.timer !== null && this.timer.delayMs <= delayMs)) return;
    clearTimeout(this.timer?.handle);
    this.timer = { handle: setTimeout(() => this.sendEntries(), delayMs), delayMs };
  }

  private sendEntries(): void {
    this.timer = null;
    this.store.removeRecords([...this.acknowledgedIds]);
    this.acknowledgedIds.clear();

    const nowMs = this.services.clock.getNowMs();
    const { isOnline } = this.services.network.getState();
    const entries = listSendableEntries(this.listEntries());
    for (const entry of entries) {
      const handler = this.handlers.get(entry.kind);
      if (handler === undefined || handler.inFlightIds.has(entry.id)) continue;
      if (nowMs - entry.queuedAt >= handler.expiresAfterMs) {
        this.store.putRecords([{ ...entry, state: 'expired' }]);
      } else if (isOnline && handler.inFlightIds.size < MAX_IN_FLIGHT_COUNT) {
        void this.sendEntry(entry, handler);
      }
    }
    // Entries also expire while the phone stays offline.
    if (entries.length > 0) this.scheduleSending(MINUTE_MS);
  }

  private async sendEntry(entry: OutboxEntry, handler: RegisteredHandler): Promise<void> {
    handler.inFlightIds.add(entry.id);
    try {
      await handler.send(entry.payload);
      this.failureCount = 0;
      this.acknowledgedIds.add(entry.id);
      this.scheduleSending(0);
    } catch (error) {
      this.services.logger.logError(`Sending an outbox entry of kind ${entry.kind} failed`, error);
      if (isRefusal(error) && this.store.getState().records.has(entry.id)) {
        this.store.putRecords([{ ...entry, state: 'refused' }]);
      }
      this.scheduleSending(getBackoffMs(++this.failureCount));
    }
    handler.inFlightIds.delete(entry.id);
  }
}
