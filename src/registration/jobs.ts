import type { RegistrationJob } from '@belfry/core/model/job';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { isJobOpen, isRefundedReason, isSuccessReason } from '@belfry/core/registration/jobStates';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { useAccount, type AccountScope } from '../services/scopes';
import { getJobStore } from './jobStore';
import { getLocalResultStore, type LocalResult } from './local/localResultStore';

function applyLocalResult(job: RegistrationJob, local: LocalResult | undefined): RegistrationJob {
  if (local === undefined || !isJobOpen(job)) return job;
  const { result, at: updatedAt } = local;
  const state = isSuccessReason(result.reason) ? 'succeeded' : 'failed';
  return { ...job, state, result, refunded: isRefundedReason(result.reason), updatedAt };
}

/** The open jobs, the next one first, then the finished jobs, the latest one first. */
export function selectJobs(
  storedJobs: ReadonlyMap<string, RegistrationJob>,
  localResults: ReadonlyMap<string, LocalResult>,
): RegistrationJob[] {
  const jobs = [...storedJobs.values()].map((job) =>
    applyLocalResult(job, localResults.get(job.id)),
  );
  const openJobs = jobs
    .filter(isJobOpen)
    .sort((first, second) => first.runAt - second.runAt || first.createdAt - second.createdAt);
  const finishedJobs = jobs
    .filter((job) => !isJobOpen(job))
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return [...openJobs, ...finishedJobs];
}

export function listJobs(account: AccountScope): RegistrationJob[] {
  return selectJobs(
    getJobStore(account).getState().records,
    getLocalResultStore(account).getState().records,
  );
}

export function subscribeToJobs(account: AccountScope, listener: () => void): Unsubscribe {
  return combineUnsubscribes([
    getJobStore(account).subscribe(listener),
    getLocalResultStore(account).subscribe(listener),
  ]);
}

export function useJobs(): RegistrationJob[] {
  const account = useAccount();
  const storedJobs = useStore(getJobStore(account), (state) => state.records);
  const localResults = useStore(getLocalResultStore(account), (state) => state.records);
  return useMemo(() => selectJobs(storedJobs, localResults), [storedJobs, localResults]);
}

export function useJob(jobId: string | undefined): RegistrationJob | undefined {
  return useJobs().find(({ id }) => id === jobId);
}
