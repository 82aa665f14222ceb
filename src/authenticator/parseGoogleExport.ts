import { base32nopad, base64nopad } from '@scure/base';
import { PbfReader } from 'pbf';

import {
  DEFAULT_OTP_PARAMETERS,
  splitAccountName,
  validateEntry,
  type OtpInputResult,
} from './otpEntry';

/** Indexed by the export's enum values, where 0 is "unspecified". */
const ALGORITHMS = ['SHA1', 'SHA1', 'SHA256', 'SHA512'];
const DIGIT_COUNTS = [6, 6, 8];
const TYPES = ['totp', 'hotp', 'totp'];

interface ExportedAccount {
  secret: string;
  name: string;
  issuer: string;
  algorithm: number;
  digits: number;
  type: number;
}

interface ExportPayload {
  accounts: ExportedAccount[];
  batch: { index: number; size: number };
}

function readAccountField(fieldNumber: number, account: ExportedAccount, reader: PbfReader): void {
  if (fieldNumber === 1) account.secret = base32nopad.encode(reader.readBytes());
  else if (fieldNumber === 2) account.name = reader.readString();
  else if (fieldNumber === 3) account.issuer = reader.readString();
  else if (fieldNumber === 4) account.algorithm = reader.readVarint();
  else if (fieldNumber === 5) account.digits = reader.readVarint();
  else if (fieldNumber === 6) account.type = reader.readVarint();
}

function readPayloadField(fieldNumber: number, payload: ExportPayload, reader: PbfReader): void {
  if (fieldNumber === 1) {
    const defaults = { secret: '', name: '', issuer: '', algorithm: 0, digits: 0, type: 0 };
    payload.accounts.push(new PbfReader(reader.readBytes()).readFields(readAccountField, defaults));
  } else if (fieldNumber === 3) payload.batch.size = reader.readVarint();
  else if (fieldNumber === 4) payload.batch.index = reader.readVarint();
}

/** Null when `data` is malformed or truncated. */
function decodePayload(data: string): ExportPayload | null {
  // Query decoding has turned each unescaped `+` of the Base64 text into a space.
  const base64Text = data.replaceAll(' ', '+').replace(/[\s=]/g, '');
  try {
    const reader = new PbfReader(base64nopad.decode(base64Text));
    const defaults: ExportPayload = { accounts: [], batch: { index: 0, size: 1 } };
    const payload = reader.readFields(readPayloadField, defaults);
    // The reader does not throw on a truncated field, and a truncated secret gives wrong codes.
    return reader.pos === reader.length ? payload : null;
  } catch {
    return null;
  }
}

function validateAccount(account: ExportedAccount): OtpInputResult {
  if (TYPES[account.type] !== 'totp') return { ok: false, error: 'unsupported-type' };
  return validateEntry({
    ...splitAccountName(account.name, account.issuer),
    secret: account.secret,
    algorithm: ALGORITHMS[account.algorithm],
    digits: DIGIT_COUNTS[account.digits],
    periodSec: DEFAULT_OTP_PARAMETERS.periodSec,
  });
}

/** Parses the `data` parameter of an `otpauth-migration://` URI, a Base64 proto3 message. */
export function parseGoogleExport(data: string): OtpInputResult {
  const payload = decodePayload(data);
  if (payload === null) return { ok: false, error: 'invalid-export' };

  const results = payload.accounts.map(validateAccount);
  const entries = results.flatMap((result) => (result.ok ? result.entries : []));
  if (entries.length === 0) return results[0] ?? { ok: false, error: 'invalid-export' };

  const skippedEntries = payload.accounts
    .filter((_, index) => !results[index]?.ok)
    .map((account) => splitAccountName(account.name, account.issuer));
  return { ok: true, entries, skippedEntries, batch: payload.batch };
}
