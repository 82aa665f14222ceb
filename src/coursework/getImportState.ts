import type { PortalFailure } from '@belfry/core/portal/PortalError';

import type { PortalStatus } from '../university/portalStatus';

export type PortalProblem =
  | { kind: 'signedOut'; portal: PortalStatus }
  | { kind: 'failed'; portal: PortalStatus; failure: PortalFailure };

type ImportState =
  PortalProblem | { kind: 'unsupported' | 'importing' | 'neverImported' | 'imported' };

/** Why `portals` have given no coursework. Only `imported` means that the university lists none. */
export function getImportState(portals: PortalStatus[]): ImportState {
  if (portals.length === 0) return { kind: 'unsupported' };
  if (portals.some(({ isImporting }) => isImporting)) return { kind: 'importing' };
  for (const portal of portals) {
    const failure = portal.importFailure;
    if (portal.sessionStatus !== 'active') return { kind: 'signedOut', portal };
    if (failure !== null) return { kind: 'failed', portal, failure };
  }
  const hasImportedAll = portals.every(({ lastImportAt }) => lastImportAt !== null);
  return { kind: hasImportedAll ? 'imported' : 'neverImported' };
}
