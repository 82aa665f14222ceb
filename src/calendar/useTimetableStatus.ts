import { useConnections } from '../university/connectionCollection';
import { usePortalStatuses } from '../university/portalStatus';

type TimetableStatus = 'unconnected' | 'importing' | 'failed' | 'neverImported' | 'imported';

/** Why a timetable can be empty. A university without portals has nothing left to import. */
export function useTimetableStatus(): TimetableStatus {
  const connections = useConnections();
  const portals = usePortalStatuses(connections);
  const unimportedPortals = portals.filter((portal) => portal.lastImportAt === null);
  if (connections.length === 0) return 'unconnected';
  if (unimportedPortals.some((portal) => portal.isImporting)) return 'importing';
  if (unimportedPortals.some((portal) => portal.importFailure !== null)) return 'failed';
  const hasNoImport = portals.length > 0 && unimportedPortals.length === portals.length;
  return hasNoImport ? 'neverImported' : 'imported';
}
