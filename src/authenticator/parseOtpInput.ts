import {
  DEFAULT_OTP_PARAMETERS,
  splitAccountName,
  validateEntry,
  type OtpInputResult,
} from './otpEntry';
import { parseGoogleExport } from './parseGoogleExport';

/** `URL` is not used: it would cut an account name at an unescaped `#`. */
const URI_PATTERN = /^otpauth(-migration)?:\/\/([^/?]*)\/?([^?]*)\??([^]*)$/i;

/** A `%` that starts no valid UTF-8 escape sequence stays as text. */
function decodePercentEscapes(text: string): string {
  return text.replace(/(%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function parseQuery(query: string): Map<string, string> {
  const parameters = query.split(/&(?:amp;)?/i).map((parameter) => {
    const [name = '', ...valueParts] = parameter.split('=');
    const value = decodePercentEscapes(valueParts.join('=').replaceAll('+', ' '));
    return [name.toLowerCase(), value] as const;
  });
  return new Map(parameters);
}

export function isOtpUri(input: string): boolean {
  return URI_PATTERN.test(input.trim());
}

/** Parses a typed Base32 secret, an `otpauth://` URI or a Google Authenticator export. */
export function parseOtpInput(input: string): OtpInputResult {
  const match = URI_PATTERN.exec(input.trim());
  if (match === null) {
    return validateEntry({ ...DEFAULT_OTP_PARAMETERS, issuer: '', label: '', secret: input });
  }

  const [, migrationSuffix, type = '', path = '', query = ''] = match;
  const parameters = parseQuery(query);
  if (migrationSuffix !== undefined) return parseGoogleExport(parameters.get('data') ?? '');
  if (type.toLowerCase() !== 'totp') return { ok: false, error: 'unsupported-type' };

  const algorithm = parameters.get('algorithm') || DEFAULT_OTP_PARAMETERS.algorithm;
  return validateEntry({
    ...splitAccountName(decodePercentEscapes(path), parameters.get('issuer') ?? ''),
    secret: parameters.get('secret') ?? '',
    algorithm: algorithm.toUpperCase().replace('-', ''),
    digits: Number(parameters.get('digits') || DEFAULT_OTP_PARAMETERS.digits),
    periodSec: Number(parameters.get('period') || DEFAULT_OTP_PARAMETERS.periodSec),
  });
}
