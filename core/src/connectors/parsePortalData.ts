import type { z } from 'zod';

import type { PortalResponse } from '../portal/PortalClient';
import { PortalError } from '../portal/PortalError';

export function assertPortalAvailable({ status, url }: PortalResponse): void {
  if (status < 500 && status !== 429) return;
  const failure = status === 503 ? 'maintenance' : 'unreachable';
  throw new PortalError(failure, `${new URL(url).origin} returned status ${status}`);
}

/** The error names the path of the mismatch and omits the value, which can contain a token. */
export function parsePortalData<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.');
  throw new PortalError('unrecognized', `data does not match schema at path "${path}"`);
}

export function parsePortalJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  let data: unknown;
  try {
    data = JSON.parse(text);
  } catch {
    throw new PortalError('unrecognized', `text of length ${text.length} is not JSON`);
  }
  return parsePortalData(schema, data);
}
