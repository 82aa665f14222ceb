import {
  relayResponseSchema,
  type RelayCommand,
  type RelayRequest,
  type RelayResponse,
} from '@belfry/core/relay/relayProtocol';
import { SECOND_MS } from '@belfry/core/time/durations';

import { loadCredentials } from './credentials';

/** The build defines it. */
declare const RELAY_URL: string;

/** Longer than the relay's long poll, and shorter than Chrome's 30 s limit for a service worker. */
const TIMEOUT_MS = 27 * SECOND_MS;

export class RelayUnreachableError extends Error {}

export async function callRelay(
  command: RelayCommand,
  signal: AbortSignal,
): Promise<RelayResponse> {
  // This storage read also resets the service worker's idle timer between two polls.
  const { token } = await loadCredentials();
  const response = await fetch(RELAY_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token, command } satisfies RelayRequest),
    signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
  }).catch((cause: unknown) => {
    throw new RelayUnreachableError(`No response to action ${command.action}`, { cause });
  });
  if (!response.ok) {
    throw new Error(`Action ${command.action} failed with status ${response.status}`);
  }
  return relayResponseSchema.parse(await response.json());
}
