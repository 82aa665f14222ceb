import { jobResultSchema } from '@belfry/core/model/job';
import { epochMsSchema } from '@belfry/core/model/primitives';
import { z } from 'zod';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';

const localResultSchema = z.object({ id: z.string(), result: jobResultSchema, at: epochMsSchema });
export type LocalResult = z.infer<typeof localResultSchema>;

/** The results of the jobs that this phone ran, by job id. They apply before the server has them. */
export const getLocalResultStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, { name: 'localJobResults', schema: localResultSchema }),
);
