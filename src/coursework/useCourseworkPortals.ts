import { getConnector } from '../university/connectedPortal';
import { useConnections } from '../university/connectionCollection';
import { usePortalStatuses, type PortalStatus } from '../university/portalStatus';

/** The portals that can list coursework, which a registration system such as TISS cannot. */
export function useCourseworkPortals(): PortalStatus[] {
  return usePortalStatuses(
    useConnections().filter(({ institution }) => institution.connectorSupports.coursework),
  ).filter(({ portal }) => getConnector(portal).registration === undefined);
}
