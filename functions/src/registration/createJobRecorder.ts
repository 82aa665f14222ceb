import type { JobRunner } from '@belfry/core/registration/JobRunner';

import type { BatchTiming } from './BatchTiming';
import { updateJob, type JobServices, type JobUpdate } from './updateJob';

export interface JobRecorder extends Pick<JobRunner, 'onEvent' | 'onResult'> {
  /** Resolves when everything recorded so far is stored, and rejects if a write failed. */
  flushUpdates: () => Promise<void>;
}

/** Stores the events and results of one connection in the background, in order. */
export function createJobRecorder(
  services: JobServices,
  timing: BatchTiming,
  isAborted: () => boolean,
): JobRecorder {
  const pendingUpdates = new Map<string, JobUpdate>();
  const errors: unknown[] = [];
  let writeQueue = Promise.resolve();

  async function writePendingUpdates(): Promise<void> {
    for (const jobId of pendingUpdates.keys()) {
      await timing.waitUntilWritable();
      const update = pendingUpdates.get(jobId) ?? {};
      pendingUpdates.delete(jobId);
      await updateJob(services, jobId, update).catch((error: unknown) => errors.push(error));
    }
  }

  function addUpdate(jobId: string, { command, events = [] }: JobUpdate): void {
    // An aborted worker refuses its own requests, so their outcomes say nothing about the job.
    if (isAborted()) return;
    const pending = pendingUpdates.get(jobId);
    pendingUpdates.set(jobId, {
      command: command ?? pending?.command,
      events: [...(pending?.events ?? []), ...events],
    });
    writeQueue = writeQueue.then(writePendingUpdates);
  }

  return {
    onEvent: (jobId, event) => addUpdate(jobId, { events: [event] }),
    onResult: (jobId, result) => addUpdate(jobId, { command: { type: 'finish', result } }),
    flushUpdates: async () => {
      await writeQueue;
      if (errors.length > 0)
        throw new AggregateError(errors, `${errors.length} job updates failed`);
    },
  };
}
