import { findRegistrationPortal } from '@belfry/core/connectors/registry';
import type { Connection } from '@belfry/core/model/connection';
import type { PortalFailure } from '@belfry/core/portal/PortalError';
import { useStore } from 'zustand';

import { useAccount } from '../services/scopes';
import { getPortalKey, listConnectedPortals, type ConnectedPortal } from './connectedPortal';
import { getPendingImportStore } from './imports/importQueue';
import { getLocalStateStore, type LocalPortalState } from './sessions/portalStates';

/** `signed_out`: connected, but not on this phone. `skipped`: never signed in to on any phone. */
export type SessionStatus = 'active' | 'expired' | 'signed_out' | 'skipped';

export interface PortalStatus extends ConnectedPortal {
  sessionStatus: SessionStatus;
  isImporting: boolean;
  /** True from a sign-in until its import has ended. */
  awaitsImport: boolean;
  lastImportAt: number | null;
  importFailure: PortalFailure | null;
  importFailureCount: number;
}

function getSessionStatus(
  { connection, portal }: ConnectedPortal,
  state: LocalPortalState | undefined,
): SessionStatus {
  if (state !== undefined) return state.isExpired ? 'expired' : 'active';
  return portal.kind in connection.portals ? 'signed_out' : 'skipped';
}

/** The newest import by any phone or by the server. */
function getLastImportAt({ connection, portal }: ConnectedPortal): number | null {
  const phoneImportAt = connection.portals[portal.kind]?.lastImportAt ?? null;
  const serverImportAt = connection.serverSession?.lastImportAt ?? null;
  const serverPortal = findRegistrationPortal(connection.institution)?.portal;
  if (serverImportAt === null || serverPortal?.kind !== portal.kind) return phoneImportAt;
  return Math.max(phoneImportAt ?? 0, serverImportAt);
}

export function usePortalStatuses(connections: Connection[]): PortalStatus[] {
  const account = useAccount();
  const { records } = useStore(getLocalStateStore(account));
  const pendingImports = useStore(getPendingImportStore(account));
  return connections.flatMap(listConnectedPortals).map((target) => {
    const state = records.get(getPortalKey(target));
    return {
      ...target,
      sessionStatus: getSessionStatus(target, state),
      isImporting: pendingImports[getPortalKey(target)] !== undefined,
      awaitsImport: state?.isExpired === false && state.lastImportAttemptAt === null,
      lastImportAt: getLastImportAt(target),
      importFailure: state?.importFailure ?? null,
      importFailureCount: state?.importFailureCount ?? 0,
    };
  });
}

export function needsSignIn({ sessionStatus }: PortalStatus): boolean {
  return sessionStatus === 'expired' || sessionStatus === 'signed_out';
}

export function hasProblem(status: PortalStatus): boolean {
  return needsSignIn(status) || status.importFailure !== null;
}

/** Data is as old as its oldest part. Null when nothing was imported. */
export function getOldestImportAt(statuses: PortalStatus[]): number | null {
  const importTimes = statuses.flatMap(({ lastImportAt }) => lastImportAt ?? []);
  return importTimes.length === 0 ? null : Math.min(...importTimes);
}
