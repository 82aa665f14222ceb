import { decryptText, encryptText } from '@belfry/core/crypto/secretBox';
import { epochMsSchema } from '@belfry/core/model/primitives';
import { z } from 'zod';
import { useStore } from 'zustand';

import { memoizeByScope, useDevice, type DeviceScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';
import { generateId } from '../../storage/generateId';
import { otpEntryInputSchema, type OtpEntryInput } from '../otpEntry';

const authEntrySchema = otpEntryInputSchema.omit({ secret: true }).extend({
  id: z.string(),
  secretEncrypted: z.string(),
  /** The hosts for which the student has picked this entry. */
  linkedHosts: z.array(z.string()),
  createdAt: epochMsSchema,
});
export type AuthEntry = z.infer<typeof authEntrySchema>;

export type NewEntry = OtpEntryInput & Partial<Pick<AuthEntry, 'linkedHosts'>>;

/** Each entry is its own stored value, so that a damaged one affects no other. */
const getEntryStore = memoizeByScope((device: DeviceScope) =>
  createRecordStore(device.storage, {
    name: 'authEntries',
    schema: authEntrySchema,
    getPartition: (entry) => entry.id,
  }),
);

function getSortKey({ issuer, label }: AuthEntry): string {
  return `${issuer} ${label}`.trim().normalize('NFKD').toLowerCase();
}

const sortEntries = memoizeByScope((records: ReadonlyMap<string, AuthEntry>) =>
  [...records.values()]
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry),
);

/** Sorted by name. */
export function listEntries(device: DeviceScope): AuthEntry[] {
  return sortEntries(getEntryStore(device).getState().records);
}

export function useEntries(): AuthEntry[] {
  return useStore(getEntryStore(useDevice()), ({ records }) => sortEntries(records));
}

/** Null when the ciphertext is malformed or was not encrypted with `key`. */
export function decryptSecret(entry: AuthEntry, key: Uint8Array): string | null {
  try {
    return decryptText(entry.secretEncrypted, key);
  } catch {
    return null;
  }
}

function getFingerprint(secret: string | null, entry: Omit<OtpEntryInput, 'secret'>): string {
  return [secret, entry.algorithm, entry.digits, entry.periodSec].join();
}

/** A duplicate generates the same codes as a stored entry or an earlier input, whatever its name. */
export function excludeDuplicates(
  device: DeviceScope,
  key: Uint8Array,
  inputs: NewEntry[],
): NewEntry[] {
  const fingerprints = new Set(
    listEntries(device).map((entry) => getFingerprint(decryptSecret(entry, key), entry)),
  );
  return inputs.filter((input) => {
    const fingerprint = getFingerprint(input.secret, input);
    const isNew = !fingerprints.has(fingerprint);
    fingerprints.add(fingerprint);
    return isNew;
  });
}

/** The list must not show a code that a restart would lose, so a failed write is rolled back. */
async function commitOrRollBack(device: DeviceScope, rollBack: () => void): Promise<void> {
  if (await device.storage.flush()) return;
  rollBack();
  throw new Error('Storing authEntries failed');
}

/** Stores the inputs that are not duplicates, and returns their entries. */
export async function addEntries(
  device: DeviceScope,
  key: Uint8Array,
  inputs: NewEntry[],
): Promise<AuthEntry[]> {
  const store = getEntryStore(device);
  const entries = excludeDuplicates(device, key, inputs).map(
    ({ secret, linkedHosts = [], ...fields }) => ({
      ...fields,
      id: generateId(),
      secretEncrypted: encryptText(secret, key),
      linkedHosts,
      createdAt: device.services.clock.getNowMs(),
    }),
  );
  if (entries.length === 0) return [];
  store.putRecords(entries);
  await commitOrRollBack(device, () => store.removeRecords(entries.map((entry) => entry.id)));
  return entries;
}

export async function updateEntry(
  device: DeviceScope,
  entry: AuthEntry,
  changes: Partial<Pick<AuthEntry, 'issuer' | 'label' | 'linkedHosts'>>,
): Promise<void> {
  const store = getEntryStore(device);
  store.putRecords([{ ...entry, ...changes }]);
  await commitOrRollBack(device, () => store.putRecords([entry]));
}

export async function linkHost(device: DeviceScope, entry: AuthEntry, host: string): Promise<void> {
  if (entry.linkedHosts.includes(host)) return;
  await updateEntry(device, entry, { linkedHosts: [...entry.linkedHosts, host] });
}

export async function deleteEntries(device: DeviceScope, entries: AuthEntry[]): Promise<void> {
  const store = getEntryStore(device);
  store.removeRecords(entries.map((entry) => entry.id));
  await commitOrRollBack(device, () => store.putRecords(entries));
}
