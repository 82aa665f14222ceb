import { jobEventSchema, type JobEvent } from '@belfry/core/model/jobLog';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { collection } from 'firebase/firestore';
import { useEffect } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { getThreadReservations } from '../services/ThreadReservations';
import { createRecordStore } from '../storage/createRecordStore';
import { listenToQuery } from '../sync/listeners';

/** By job id. */
const getJobLogStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, {
    name: 'jobLogs',
    schema: z.object({ id: z.string(), events: z.array(jobEventSchema) }),
    getPartition: (log) => log.id,
  }),
);

/** Adds the `events` that the stored log lacks. An event of this phone later arrives from the server too. */
export function addJobEvents(account: AccountScope, jobId: string, events: JobEvent[]): void {
  const store = getJobLogStore(account);
  const storedEvents = store.getState().records.get(jobId)?.events ?? [];
  const newEvents = events.filter(
    (event) => !storedEvents.some(({ at, step }) => at === event.at && step === event.step),
  );
  if (newEvents.length > 0)
    store.putRecords([{ id: jobId, events: [...storedEvents, ...newEvents] }]);
}

function startJobLogSync(account: AccountScope, jobId: string): Unsubscribe {
  const { firebase, logger } = account.services;
  return listenToQuery(collection(firebase.firestore, 'jobs', jobId, 'logs'), {
    next: (snapshot) => {
      // A newer server can log a step that this version does not know.
      const events = snapshot.docs.flatMap(
        (entry) => jobEventSchema.safeParse(entry.data()).data ?? [],
      );
      getThreadReservations(account.services).runOrDefer(() =>
        addJobEvents(account, jobId, events),
      );
    },
    error: (error) => logger.logError(`Pulling the log of job ${jobId} failed`, error),
  });
}

/** The job's log, in no particular order. */
export function useJobEvents(jobId: string): JobEvent[] {
  const account = useAccount();
  useEffect(() => startJobLogSync(account, jobId), [account, jobId]);
  return useStore(getJobLogStore(account), ({ records }) => records.get(jobId))?.events ?? [];
}
