import { findRegistrationPortal, type RegistrationPortal } from '@belfry/core/connectors/registry';
import type { Connection } from '@belfry/core/model/connection';

import { useFormatter } from '../account/formatter';
import type { Formatter } from '../i18n/createFormatter';
import type { AccountScope } from '../services/scopes';
import type { ConnectedPortal } from '../university/connectedPortal';
import { listConnections, useConnections } from '../university/connectionCollection';

/** A connection on which the bot can register. */
export interface RegistrationConnection extends Connection {
  registrationPortal: RegistrationPortal;
}

export function toConnectedPortal(connection: RegistrationConnection): ConnectedPortal {
  return { connection, portal: connection.registrationPortal.portal };
}

/** The server schedules jobs only for listed institutions. */
function selectRegistrationConnections(connections: Connection[]): RegistrationConnection[] {
  return connections.flatMap((connection) => {
    const registrationPortal = findRegistrationPortal(connection.institution);
    return connection.isListed && registrationPortal ? [{ ...connection, registrationPortal }] : [];
  });
}

export function findRegistrationConnection(
  account: AccountScope,
  connectionId: string,
): RegistrationConnection | undefined {
  return selectRegistrationConnections(listConnections(account)).find(
    ({ id }) => id === connectionId,
  );
}

export function useRegistrationConnections(): RegistrationConnection[] {
  return selectRegistrationConnections(useConnections());
}

export function useRegistrationConnection(
  connectionId: string,
): RegistrationConnection | undefined {
  return useRegistrationConnections().find(({ id }) => id === connectionId);
}

/** Formats in the university's time zone, or in the account's once the connection is removed. */
export function useConnectionFormatter(connectionId: string): Formatter {
  return useFormatter(useRegistrationConnection(connectionId)?.institution.timeZone);
}
