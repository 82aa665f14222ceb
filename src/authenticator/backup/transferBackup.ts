import { getLocalDate } from '@belfry/core/time/localDate';

import type { DeviceScope } from '../../services/scopes';
import type { Services } from '../../services/Services';
import { addEntries, decryptSecret, listEntries } from '../vault/entries';
import {
  decryptBackup,
  encryptBackup,
  parseBackupFile,
  type Backup,
  type BackupFileResult,
  type ProgressListener,
} from './backupFile';
import { dismissBackupReminder } from './backupReminder';

/** A backup of 1,000 entries has about 300 kB. A larger file, such as a video, is not read. */
const MAX_BACKUP_BYTES = 5_000_000;

interface TransferOptions {
  vaultKey: Uint8Array;
  passphrase: string;
  onProgress: ProgressListener;
}

export type PickedBackup = BackupFileResult & { fileName: string };

export interface ExportedBackup {
  exportedCount: number;
  /** The entries whose secret could not be decrypted. */
  skippedCount: number;
  /** Opens the share sheet, which does not report whether the file was saved. */
  shareFile: () => Promise<void>;
}

export async function exportBackup(
  device: DeviceScope,
  { vaultKey, passphrase, onProgress }: TransferOptions,
): Promise<ExportedBackup> {
  const { clock, files, locale } = device.services;
  const entries = listEntries(device);
  const backupEntries = entries.flatMap((entry) => {
    const secret = decryptSecret(entry, vaultKey);
    return secret === null ? [] : [{ ...entry, secret }];
  });
  const text = await encryptBackup(backupEntries, passphrase, onProgress);
  const name = `belfry-codes-${getLocalDate(clock.getNowMs(), locale.getState().timeZone)}.json`;
  return {
    exportedCount: backupEntries.length,
    skippedCount: entries.length - backupEntries.length,
    shareFile: () => files.shareTextFile({ name, mime: 'application/json', text }),
  };
}

/** Null when the student cancels. */
export async function pickBackup({
  attachmentFiles,
  files,
}: Services): Promise<PickedBackup | null> {
  const file = await files.pickFile();
  if (file === null) return null;
  try {
    if (file.bytes > MAX_BACKUP_BYTES) {
      return { ok: false, error: 'not-a-backup', fileName: file.name };
    }
    return { ...parseBackupFile(await files.readText(file.uri)), fileName: file.name };
  } finally {
    // The picker's cached copy can be another app's unencrypted export.
    attachmentFiles.removeLocalFile(file.uri);
  }
}

/** Adds the entries that the phone lacks and returns their count; null for a wrong passphrase. */
export async function importBackup(
  device: DeviceScope,
  backup: Backup,
  { vaultKey, passphrase, onProgress }: TransferOptions,
): Promise<number | null> {
  const backupEntries = await decryptBackup(backup, passphrase, onProgress);
  if (backupEntries === null) return null;
  const addedEntries = await addEntries(device, vaultKey, backupEntries);
  dismissBackupReminder(device, addedEntries);
  return addedEntries.length;
}
