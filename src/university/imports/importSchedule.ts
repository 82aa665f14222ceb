import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';

import type { LocalPortalState } from '../sessions/portalStates';

const IMPORT_INTERVAL_MS = 6 * HOUR_MS;
const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;

export function hasSessionTimedOut(state: LocalPortalState | undefined, nowMs: number): boolean {
  if (state === undefined || state.isExpired) return false;
  return state.sessionExpiresAt !== null && nowMs >= state.sessionExpiresAt;
}

/** Expiry pauses imports, except through a feed URL that the portal still accepts. */
export function canImport(state: LocalPortalState | undefined): boolean {
  if (state === undefined) return false;
  return !state.isExpired || (state.hasFeedUrl && state.importFailure !== 'session_expired');
}

function getImportDelayMs(failureCount: number): number {
  if (failureCount === 0) return IMPORT_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), IMPORT_INTERVAL_MS);
}

export function isImportDue(state: LocalPortalState | undefined, nowMs: number): boolean {
  if (state === undefined || !canImport(state)) return false;
  if (state.lastImportAttemptAt === null) return true;
  return nowMs >= state.lastImportAttemptAt + getImportDelayMs(state.importFailureCount);
}
