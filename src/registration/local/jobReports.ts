import type { JobResult } from '@belfry/core/model/job';
import { reportLocalJobContract, type LocalJobReport } from '@belfry/core/model/jobCallables';
import type { JobEvent } from '@belfry/core/model/jobLog';
import type { Unsubscribe } from '@belfry/core/model/primitives';

import type { AccountScope } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import { addJobEvents } from '../jobLog';
import { getDeviceId } from './deviceId';
import { getLocalResultStore } from './localResultStore';

const OUTBOX_KIND = 'localJobReport';

function queueReport(account: AccountScope, report: Omit<LocalJobReport, 'deviceId'>): void {
  const payload: LocalJobReport = { ...report, deviceId: getDeviceId(account.device) };
  account.outbox.enqueue([{ kind: OUTBOX_KIND, documentKey: `jobs/${report.jobId}`, payload }]);
}

export function reportEvent(account: AccountScope, jobId: string, event: JobEvent): void {
  addJobEvents(account, jobId, [event]);
  queueReport(account, { jobId, events: [event], result: null });
}

/** Only the first result of a job counts. */
export function reportResult(account: AccountScope, jobId: string, result: JobResult): void {
  const results = getLocalResultStore(account);
  if (results.getState().records.has(jobId)) return;
  queueReport(account, { jobId, events: [], result });
  results.putRecords([{ id: jobId, result, at: account.services.clock.getNowMs() }]);
}

export function startReportSending({ outbox, services }: AccountScope): Unsubscribe {
  return outbox.registerHandler({
    kind: OUTBOX_KIND,
    payloadSchema: reportLocalJobContract.requestSchema,
    send: async (report) => {
      const response = await callFunction(services, reportLocalJobContract, report);
      if (response.ok) return;
      const error = new Error(`The report of job ${report.jobId} was refused: ${response.refusal}`);
      // Only this refusal ends with time, so only it is retried.
      if (response.refusal === 'too_early') throw error;
      services.logger.logError('Reporting a Local Mode job failed', error);
    },
  });
}
