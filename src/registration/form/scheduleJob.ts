import { scheduleJobContract, type ScheduleJobResponse } from '@belfry/core/model/jobCallables';

import type { AccountScope } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import { getDeviceId } from '../local/deviceId';
import { storePin } from '../local/jobPins';
import type { JobInput } from './jobForm';

/** A repeated call with the same `jobId` creates no second job. */
export async function scheduleJob(
  account: AccountScope,
  jobId: string,
  { mode, pin, ...job }: JobInput,
): Promise<ScheduleJobResponse> {
  const { services, device } = account;
  if (mode === 'server')
    return callFunction(services, scheduleJobContract, { ...job, jobId, mode, pin });

  // The PIN is stored first, because the job can exist although the response is lost.
  if (pin !== null) await storePin(account, { id: jobId, runAt: job.runAt }, pin);
  return callFunction(services, scheduleJobContract, {
    ...job,
    jobId,
    mode,
    deviceId: getDeviceId(device),
  });
}
