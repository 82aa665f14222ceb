import type { Connection } from '@belfry/core/model/connection';
import { institutionSchema, type Institution } from '@belfry/core/model/institution';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { matchesSearch } from '@belfry/core/text/matchesSearch';
import { HOUR_MS } from '@belfry/core/time/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { collection, doc, getDocsFromServer } from 'firebase/firestore';

import { combineUnsubscribes } from '../../services/combineUnsubscribes';
import { useServices, type AccountScope } from '../../services/scopes';
import type { Services } from '../../services/Services';
import { assertOnline } from '../../sync/callFunction';
import { listenToDocument } from '../../sync/listeners';
import { getConnectionCollection, listConnections } from '../connectionCollection';

const FEATURES = ['timetable', 'coursework', 'registration'] as const;
type Feature = (typeof FEATURES)[number];

export function listFeatures(
  institution: Institution,
  filter: { isSupported: boolean },
): Feature[] {
  return FEATURES.filter(
    (feature) => institution.connectorSupports[feature] === filter.isSupported,
  );
}

/** A record in a format that this version cannot read is left out. */
async function fetchInstitutions(services: Services): Promise<Institution[]> {
  assertOnline(services);
  const { docs } = await getDocsFromServer(collection(services.firebase.firestore, 'institutions'));
  return docs
    .flatMap((document) => institutionSchema.safeParse(document.data()).data ?? [])
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function useInstitutions(): UseQueryResult<Institution[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['institutions'],
    queryFn: () => fetchInstitutions(services),
    staleTime: HOUR_MS,
  });
}

/** The id and the portal's host hold the abbreviation that students use, such as "tum". */
export function searchInstitutions(institutions: Institution[], query: string): Institution[] {
  return institutions.filter(({ name, id, portalUrl }) => {
    const [, , host = ''] = portalUrl.split('/');
    return matchesSearch(`${name} ${id} ${host}`, query);
  });
}

function watchInstitution(account: AccountScope, { id, institutionId }: Connection): Unsubscribe {
  const { firebase, logger } = account.services;
  const connections = getConnectionCollection(account);
  return listenToDocument(doc(firebase.firestore, 'institutions', institutionId), {
    next: (snapshot) => {
      if (!snapshot.exists() || snapshot.metadata.fromCache) return;
      const institution = institutionSchema.parse(snapshot.data());
      if (!dequal(institution, connections.find(id)?.institution))
        connections.update(id, { institution });
    },
    error: (error) => logger.logError(`Pulling institution ${institutionId} failed`, error),
  });
}

/** Keeps each connection's copy current, so that the operator can switch a capability off. */
export function watchInstitutions(account: AccountScope): Unsubscribe {
  const unsubscribesById = new Map<string, Unsubscribe>();
  function watchNewConnections(): void {
    for (const connection of listConnections(account)) {
      if (!connection.isListed || unsubscribesById.has(connection.id)) continue;
      unsubscribesById.set(connection.id, watchInstitution(account, connection));
    }
  }
  watchNewConnections();
  const unsubscribe = getConnectionCollection(account).store.subscribe(watchNewConnections);
  return () => combineUnsubscribes([unsubscribe, ...unsubscribesById.values()])();
}
