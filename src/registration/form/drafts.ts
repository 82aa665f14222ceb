import { registrationTargetSchema } from '@belfry/core/model/catalogue';
import { z } from 'zod';
import { useStore } from 'zustand';

import { memoizeByScope, useAccount, type AccountScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';
import { getJobStore } from '../jobStore';
import { jobFormValuesSchema } from './jobForm';

/** `id` becomes the id of the job. Parsing removes the PIN. */
export const jobDraftSchema = jobFormValuesSchema
  .omit({ pin: true })
  .extend({ id: z.string(), target: registrationTargetSchema });
export type JobDraft = z.infer<typeof jobDraftSchema>;

export const getDraftStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, { name: 'jobDrafts', schema: jobDraftSchema }),
);

/** Omits a draft that became a job although the response of `scheduleJob` was lost. */
export function useDrafts(): JobDraft[] {
  const account = useAccount();
  const drafts = useStore(getDraftStore(account), (state) => state.records);
  const jobs = useStore(getJobStore(account), (state) => state.records);
  return [...drafts.values()].filter(({ id }) => !jobs.has(id));
}
