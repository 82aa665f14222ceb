import { useConnections } from '../university/connectionCollection';
import { usePortalStatuses, type PortalStatus } from '../university/portalStatus';

/** The portals of the connected universities whose connectors support coursework. */
export function useCourseworkPortals(): PortalStatus[] {
  return usePortalStatuses(
    useConnections().filter(({ institution }) => institution.connectorSupports.coursework),
  );
}
