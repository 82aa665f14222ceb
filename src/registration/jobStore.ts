import { registrationJobSchema, type RegistrationJob } from '@belfry/core/model/job';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { dequal } from 'dequal';
import {
  collection,
  getDocsFromServer,
  query,
  where,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { memoizeByScope, type AccountScope } from '../services/scopes';
import { getThreadReservations } from '../services/ThreadReservations';
import { createRecordStore } from '../storage/createRecordStore';
import { assertOnline } from '../sync/callFunction';
import { listenToQuery } from '../sync/listeners';

/** The phone's copy of the student's jobs. Only the server changes a job. */
export const getJobStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, { name: 'jobs', schema: registrationJobSchema }),
);

function queryOwnJobs({ services, userId }: AccountScope): Query {
  return query(collection(services.firebase.firestore, 'jobs'), where('userId', '==', userId));
}

function storeSnapshot(account: AccountScope, snapshot: QuerySnapshot): void {
  if (snapshot.metadata.fromCache) return;
  const store = getJobStore(account);
  const { records } = store.getState();
  const changedJobs: RegistrationJob[] = [];
  for (const document of snapshot.docs) {
    const result = registrationJobSchema.safeParse(document.data());
    if (!result.success)
      account.services.logger.logError(`Job ${document.id} is invalid`, result.error);
    else if (!dequal(result.data, records.get(document.id))) changedJobs.push(result.data);
  }
  const pulledIds = new Set(snapshot.docs.map(({ id }) => id));
  store.putRecords(changedJobs);
  store.removeRecords([...records.keys()].filter((id) => !pulledIds.has(id)));
}

export async function pullJobs(account: AccountScope): Promise<void> {
  assertOnline(account.services);
  storeSnapshot(account, await getDocsFromServer(queryOwnJobs(account)));
}

export function startJobSync(account: AccountScope): Unsubscribe {
  const reservations = getThreadReservations(account.services);
  return listenToQuery(queryOwnJobs(account), {
    next: (snapshot) => reservations.runOrDefer(() => storeSnapshot(account, snapshot)),
    error: (error) => account.services.logger.logError('Pulling jobs failed', error),
  });
}
