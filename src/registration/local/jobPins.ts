import type { RegistrationJob } from '@belfry/core/model/job';
import { epochMsSchema, type Unsubscribe } from '@belfry/core/model/primitives';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import { z } from 'zod';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';
import { decryptWithSessionKey, encryptWithSessionKey } from '../../university/sessions/sessionKey';
import { listJobs, subscribeToJobs } from '../jobs';

/** The PINs of Local Mode jobs, by job id. They never leave the phone, except to the portal. */
const getPinStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, {
    name: 'jobPins',
    schema: z.object({ id: z.string(), runAt: epochMsSchema, encryptedPin: z.string() }),
  }),
);

export async function storePin(
  account: AccountScope,
  { id, runAt }: Pick<RegistrationJob, 'id' | 'runAt'>,
  pin: string,
): Promise<void> {
  const encryptedPin = await encryptWithSessionKey(account, pin);
  getPinStore(account).putRecords([{ id, runAt, encryptedPin }]);
}

export async function readPin(account: AccountScope, jobId: string): Promise<string | null> {
  const record = getPinStore(account).getState().records.get(jobId);
  return record === undefined ? null : decryptWithSessionKey(account, record.encryptedPin);
}

/** A PIN without a job is kept until its `runAt`, because the job can still be pulled. */
function removeUnusedPins(account: AccountScope): void {
  const store = getPinStore(account);
  const jobs = listJobs(account);
  const unusedPins = [...store.getState().records.values()].filter(({ id, runAt }) => {
    const job = jobs.find((candidate) => candidate.id === id);
    return job === undefined ? runAt < account.services.clock.getNowMs() : !isJobOpen(job);
  });
  store.removeRecords(unusedPins.map(({ id }) => id));
}

export function startPinCleanup(account: AccountScope): Unsubscribe {
  removeUnusedPins(account);
  return subscribeToJobs(account, () => removeUnusedPins(account));
}
