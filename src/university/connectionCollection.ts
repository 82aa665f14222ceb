import { connectionSchema, type Connection } from '@belfry/core/model/connection';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getProfileStore, useProfile } from '../account/profile';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { SyncedCollection } from '../sync/SyncedCollection';

export const getConnectionCollection = memoizeByScope(
  (account: AccountScope) =>
    new SyncedCollection(account, { name: 'connections', schema: connectionSchema }),
);

function selectConnections(state: { records: ReadonlyMap<string, Connection> }): Connection[] {
  return [...state.records.values()].filter((connection) => !connection.deleted);
}

function selectPrimary(
  connections: Connection[],
  primaryId: string | null,
): Connection | undefined {
  return connections.find(({ id }) => id === primaryId) ?? connections[0];
}

export function listConnections(account: AccountScope): Connection[] {
  return selectConnections(getConnectionCollection(account).store.getState());
}

export function useConnections(): Connection[] {
  return useStore(getConnectionCollection(useAccount()).store, useShallow(selectConnections));
}

export function useConnection(connectionId: string): Connection | undefined {
  return useConnections().find(({ id }) => id === connectionId);
}

/** The connection that sets the time zone and the holidays. */
export function findPrimaryConnection(account: AccountScope): Connection | undefined {
  const { preferences } = getProfileStore(account).getState();
  return selectPrimary(listConnections(account), preferences.primaryConnectionId);
}

export function usePrimaryConnection(): Connection | undefined {
  const primaryId = useProfile((profile) => profile.preferences.primaryConnectionId);
  return selectPrimary(useConnections(), primaryId);
}
