import { z } from 'zod';

const MAX_PERIOD_SEC = 3600;
/** Spaces and dashes between groups, and the invisible characters that copying can add. */
const SECRET_SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

export const otpEntryInputSchema = z.object({
  issuer: z.string(),
  label: z.string(),
  /** Upper-case Base32 without padding. The minimum length rejects a code typed as the secret. */
  secret: z.string().regex(/^[A-Z2-7]{10,}$/),
  algorithm: z.enum(['SHA1', 'SHA256', 'SHA512']),
  digits: z.literal([6, 8]),
  periodSec: z.int().min(1).max(MAX_PERIOD_SEC),
});
export type OtpEntryInput = z.infer<typeof otpEntryInputSchema>;

export const DEFAULT_OTP_PARAMETERS = { algorithm: 'SHA1', digits: 6, periodSec: 30 } as const;

export type OtpInputError =
  | 'missing-secret'
  | 'invalid-secret'
  | 'invalid-period'
  | 'invalid-export'
  | 'unsupported-type'
  | 'unsupported-digits'
  | 'unsupported-algorithm';

export type EntryNames = Pick<OtpEntryInput, 'issuer' | 'label'>;

export interface ParsedOtpInput {
  entries: OtpEntryInput[];
  /** The accounts of an export that Belfry cannot generate codes for. */
  skippedEntries?: EntryNames[];
  /** The position of this QR code in an export; `index` starts at 0. */
  batch?: { index: number; size: number };
}

export type OtpInputResult = ({ ok: true } & ParsedOtpInput) | { ok: false; error: OtpInputError };

interface UncheckedEntry extends EntryNames {
  secret: string;
  algorithm: string | undefined;
  digits: number | undefined;
  periodSec: number;
}

const ERROR_BY_FIELD: Record<string, OtpInputError> = {
  algorithm: 'unsupported-algorithm',
  digits: 'unsupported-digits',
  periodSec: 'invalid-period',
};

/** Only ASCII letters change case: `toUpperCase` would turn an invalid `ß` into a valid `SS`. */
function normalizeSecret(secret: string): string {
  return secret
    .replace(SECRET_SEPARATOR_PATTERN, '')
    .replace(/=+$/, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export function validateEntry(entry: UncheckedEntry): OtpInputResult {
  const secret = normalizeSecret(entry.secret);
  if (secret === '') return { ok: false, error: 'missing-secret' };
  const result = otpEntryInputSchema.safeParse({ ...entry, secret });
  if (result.success) return { ok: true, entries: [result.data] };
  const invalidField = String(result.error.issues[0]?.path[0]);
  return { ok: false, error: ERROR_BY_FIELD[invalidField] ?? 'invalid-secret' };
}

/** Splits `[issuer:]account`. `declaredIssuer` takes precedence, and can itself contain a colon. */
export function splitAccountName(name: string, declaredIssuer: string): EntryNames {
  const issuer = declaredIssuer.trim();
  const separatorIndex = name.startsWith(`${issuer}:`) ? issuer.length : name.indexOf(':');
  return {
    issuer: issuer || name.slice(0, Math.max(separatorIndex, 0)).trim(),
    label: name.slice(separatorIndex + 1).trim(),
  };
}
