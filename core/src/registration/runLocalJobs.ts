import { createPortalContext, exportSession } from '../connectors/portalContext';
import type { Language } from '../model/primitives';
import type { PortalSession } from '../portal/session';
import type { PortalTransport } from '../portal/transport';
import type { Clock } from '../time/clock';
import { SECOND_MS } from '../time/durations';
import { createAbortableTransport } from './createAbortableTransport';
import { createDeadlineTransport } from './createDeadlineTransport';
import type { JobRunner, RunnableJob } from './JobRunner';
import { runJobs } from './runJobs';

/** React Native fires timers on display frames, which are 16.7 ms apart at 60 Hz. */
const FRAME_TIMER_RESOLUTION_MS = 20;
/** A timer or a timeout that is this late shows that the app was suspended. */
const SUSPENSION_THRESHOLD_MS = 3 * SECOND_MS;

interface LocalRunOptions extends Pick<JobRunner, 'registrationPortal' | 'onEvent' | 'onResult'> {
  /** The result of `selectNextJobs` for one connection, each with its PIN. */
  jobs: RunnableJob[];
  session: PortalSession;
  timeZone: string;
  language: Language;
  clock: Clock;
  transport: PortalTransport;
  /** To be aborted when the app leaves the foreground. No request starts after that. */
  signal: AbortSignal;
  /** Since when the app has run without an interruption. */
  runningSinceMs: number;
}

/**
 * Aborts on `signal`, and also on a suspension that ends after a job's `runAt`. The
 * timers of a resumed app can fire before it learns that it was in the background.
 */
function watchForSuspension({ clock, transport, jobs, signal }: LocalRunOptions): {
  clock: Clock;
  transport: PortalTransport;
  isAborted: () => boolean;
} {
  let hasMissedOpening = false;
  const isAborted = (): boolean => signal.aborted || hasMissedOpening;

  function watchOperation<Value>(
    maxDurationMs: number,
    start: () => Promise<Value>,
  ): Promise<Value> {
    const overdueMs = clock.getNowMs() + maxDurationMs + SUSPENSION_THRESHOLD_MS;
    return start().finally(() => {
      const nowMs = clock.getNowMs();
      if (nowMs > overdueMs && jobs.some((job) => nowMs >= job.runAt)) hasMissedOpening = true;
    });
  }

  return {
    isAborted,
    clock: {
      getNowMs: clock.getNowMs,
      sleep: (durationMs) => watchOperation(durationMs, () => clock.sleep(durationMs)),
    },
    transport: createAbortableTransport(
      (request) => watchOperation(request.timeoutMs, () => transport(request)),
      isAborted,
    ),
  };
}

/**
 * Runs Local Mode jobs from the final check, which starts at once, to their results. A job whose
 * `runAt` passed while the app was not running gets `app_closed`, and nothing is sent for it. A job
 * that is aborted before its opening gets no result, and can be passed to a later call.
 * Returns the session with the cookies that the portal changed.
 */
export async function runLocalJobs(options: LocalRunOptions): Promise<PortalSession> {
  const { registrationPortal, jobs, session, timeZone, language } = options;
  const { clock, isAborted, transport: watchedTransport } = watchForSuspension(options);
  let sendSignal = Promise.resolve();
  const { transport, runWithDeadline } = createDeadlineTransport(
    (request) => sendSignal.then(() => watchedTransport(request)),
    clock,
  );
  const { portal } = registrationPortal;
  const context = createPortalContext({ portal, timeZone, language, clock, transport, session });
  const startedJobIds = new Set<string>();
  const finishedJobIds = new Set<string>();
  const runner: JobRunner = {
    registrationPortal,
    context,
    runWithDeadline,
    isAborted,
    timerResolutionMs: FRAME_TIMER_RESOLUTION_MS,
    holdRequests: (signal) => {
      sendSignal = signal;
    },
    onEvent: (jobId, event) => {
      if (event.step === 'started') startedJobIds.add(jobId);
      // A request that was refused here says nothing about the portal.
      if (!isAborted()) options.onEvent(jobId, event);
    },
    onResult: (jobId, result) => {
      finishedJobIds.add(jobId);
      options.onResult(jobId, result);
    },
  };
  const listUnfinishedJobs = (): RunnableJob[] => jobs.filter(({ id }) => !finishedJobIds.has(id));
  const failMissedJobs = (interruptedUntilMs: number): void => {
    for (const { id, runAt } of listUnfinishedJobs()) {
      if (startedJobIds.has(id) || runAt < interruptedUntilMs) {
        runner.onResult(id, { reason: 'app_closed', portalMessage: null });
      }
    }
  };

  failMissedJobs(options.runningSinceMs);
  await runJobs(runner, listUnfinishedJobs());
  failMissedJobs(clock.getNowMs());
  return exportSession(context);
}
