import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore, Logger } from '../services/device';

const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';
/** Stored under a key before it is removed, which makes the removal part of its tick's `multiSet`. */
const TOMBSTONE_TEXT = 'removed';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

interface StorageServices {
  keyValueStore: KeyValueStore;
  logger: Logger;
}

export interface StorageProblems {
  quarantinedKeys: string[];
  hasFailedWrite: boolean;
}

/** Returns the text to store, or null to remove the key. */
type PendingWrite = () => string | null;

/**
 * The stored values under one key prefix. `open` loads them all, so that reads are synchronous.
 * The writes of one tick are stored together, which keeps a record and its outbox entry consistent.
 */
export class ScopedStorage {
  readonly problems = createStore<StorageProblems>(() => ({
    quarantinedKeys: [],
    hasFailedWrite: false,
  }));
  private pendingWrites = new Map<string, PendingWrite>();
  private writeQueue = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly services: StorageServices,
    private readonly prefix: string,
    private readonly loadedTexts: Map<string, string | null>,
  ) {}

  static async open(services: StorageServices, prefix: string): Promise<ScopedStorage> {
    const { keyValueStore } = services;
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await keyValueStore.multiGet(keys);
    const texts = new Map(
      entries
        .filter(([, text]) => text !== TOMBSTONE_TEXT)
        .map(([key, text]) => [key.slice(prefix.length), text]),
    );
    return new ScopedStorage(services, prefix, texts);
  }

  listKeys(keyPrefix: string): string[] {
    return [...this.loadedTexts.keys()].filter((key) => key.startsWith(keyPrefix));
  }

  /** The value that `open` loaded. One that fails to parse is quarantined, and reads as undefined. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = this.loadedTexts.get(key);
    if (typeof text !== 'string') return undefined;
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
      this.quarantine(key, text);
      return undefined;
    }
  }

  /** `getValue` is called when the write starts, so repeated changes are serialized once. */
  write(key: string, getValue: () => unknown): void {
    this.queueWrite(key, () => JSON.stringify({ version: FORMAT_VERSION, data: getValue() }));
  }

  remove(key: string): void {
    this.queueWrite(key, () => null);
  }

  /** Stores the pending writes. Resolves with false if that failed; they then stay pending. */
  async flush(): Promise<boolean> {
    this.writeQueue = this.writeQueue.then(() => this.storePendingWrites());
    await this.writeQueue;
    return !this.problems.getState().hasFailedWrite;
  }

  /** Stores the pending writes and ignores later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.flush();
  }

  async clear(): Promise<void> {
    await this.close();
    const keys = await this.services.keyValueStore.getAllKeys();
    await this.services.keyValueStore.multiRemove(
      keys.filter((key) => key.startsWith(this.prefix)),
    );
  }

  private quarantine(key: string, text: string): void {
    this.queueWrite(`${QUARANTINE_PREFIX}${key}/${Date.now()}`, () => text);
    this.remove(key);
    this.loadedTexts.delete(key);
    // The parse error is not logged, because its message can quote the stored text.
    this.services.logger.logError(
      'Stored value was quarantined',
      new Error(`Cannot parse key ${key}`),
    );
    // `read` can run during a render, where React rejects an update of another component.
    queueMicrotask(() =>
      this.problems.setState(({ quarantinedKeys }) => ({
        quarantinedKeys: [...quarantinedKeys, key],
      })),
    );
  }

  private queueWrite(key: string, getText: PendingWrite): void {
    if (this.isClosed) return;
    const needsFlush = this.pendingWrites.size === 0 || this.problems.getState().hasFailedWrite;
    this.pendingWrites.set(key, getText);
    if (needsFlush) void this.flush();
  }

  private async storePendingWrites(): Promise<void> {
    const writes = this.pendingWrites;
    if (writes.size === 0) return;
    this.pendingWrites = new Map();
    const entries: [string, string][] = [];
    const removedKeys: string[] = [];
    try {
      for (const [key, getText] of writes) {
        const text = getText();
        if (text === null) removedKeys.push(this.prefix + key);
        entries.push([this.prefix + key, text ?? TOMBSTONE_TEXT]);
      }
      await this.services.keyValueStore.multiSet(entries);
      if (removedKeys.length > 0) await this.services.keyValueStore.multiRemove(removedKeys);
      this.problems.setState({ hasFailedWrite: false });
    } catch (error) {
      this.pendingWrites = new Map([...writes, ...this.pendingWrites]);
      this.services.logger.logError(`Storing ${writes.size} values failed`, error);
      this.problems.setState({ hasFailedWrite: true });
    }
  }
}
