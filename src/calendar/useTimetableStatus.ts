import { useAccount } from '../services/scopes';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { FILE_PORTAL_KIND } from '../university/connectedPortal';
import { useConnections } from '../university/connectionCollection';
import { usePortalStatuses } from '../university/portalStatus';
import { getEventCollection } from './eventCollection';

type TimetableStatus = 'unconnected' | 'loading' | 'failed' | 'neverImported' | 'imported';

/** Why a timetable can be empty. A university with nothing to import from counts as unconnected. */
export function useTimetableStatus(): TimetableStatus {
  const connections = useConnections();
  const portals = usePortalStatuses(connections);
  if (useIsFirstPullPending(getEventCollection(useAccount()))) return 'loading';

  const unimportedPortals = portals.filter((portal) => portal.lastImportAt === null);
  const hasFileImport = connections.some((connection) => FILE_PORTAL_KIND in connection.portals);
  if (portals.length === 0 && !hasFileImport) return 'unconnected';
  if (unimportedPortals.some((portal) => portal.isImporting)) return 'loading';
  if (unimportedPortals.some((portal) => portal.importFailure !== null)) return 'failed';
  const hasNoImport = portals.length > 0 && unimportedPortals.length === portals.length;
  return hasNoImport ? 'neverImported' : 'imported';
}
