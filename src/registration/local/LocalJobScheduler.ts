import { groupBy } from '@belfry/core/import/groupBy';
import type { JobReason, RegistrationJob } from '@belfry/core/model/job';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import { getPreparationStartMs } from '@belfry/core/registration/timeline';
import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';

import { combineUnsubscribes } from '../../services/combineUnsubscribes';
import { runInBackground } from '../../services/runInBackground';
import type { AccountScope } from '../../services/scopes';
import { listJobs, subscribeToJobs } from '../jobs';
import { getJobStore } from '../jobStore';
import {
  findRegistrationConnection,
  type RegistrationConnection,
} from '../registrationConnections';
import { checkPortal, findBlocker, reportDeviceCheck } from './checkLocalJobs';
import { createUptimeTracker } from './createUptimeTracker';
import { getDeviceId } from './deviceId';
import { reportResult } from './jobReports';
import { planLocalJobs, type Blocker } from './planLocalJobs';
import { runOnPhone } from './runOnPhone';

interface ActiveRun {
  jobs: RegistrationJob[];
  controller: AbortController;
}

/** Prepares and runs the Local Mode jobs that are bound to this phone, whichever screen is open. */
export class LocalJobScheduler {
  private readonly runsByConnectionId = new Map<string, ActiveRun>();
  private readonly reportedBlockersByJobId = new Map<string, Blocker | null>();
  private readonly checkedJobIds = new Set<string>();
  private readonly getRunningSinceMs: () => number;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isKeepingAwake = false;

  constructor(private readonly account: AccountScope) {
    this.getRunningSinceMs = createUptimeTracker(account.services);
  }

  start(): Unsubscribe {
    const { appState, network } = this.account.services;
    this.scheduleUpdate(0);
    return combineUnsubscribes([
      subscribeToJobs(this.account, () => this.scheduleUpdate(0)),
      network.subscribe(() => this.scheduleUpdate(0)),
      // No timer fires in the background, so this update cannot wait for one.
      appState.subscribe(() => this.updateJobs()),
      () => {
        clearTimeout(this.timer);
        this.setKeepAwake(false);
        for (const run of this.runsByConnectionId.values()) run.controller.abort();
      },
    ]);
  }

  private scheduleUpdate(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.updateJobs(), delayMs);
  }

  private updateJobs(): void {
    const deviceId = getDeviceId(this.account.device);
    const jobs = listJobs(this.account).filter(
      (job) => isJobOpen(job) && job.deviceId === deviceId,
    );
    const preparationDelayMs =
      Math.min(...jobs.map(getPreparationStartMs)) - this.account.services.clock.getNowMs();
    this.setKeepAwake(preparationDelayMs <= 0);
    if (jobs.length > 0)
      this.scheduleUpdate(Math.min(Math.max(preparationDelayMs, SECOND_MS), MINUTE_MS));

    for (const [connectionId, run] of this.runsByConnectionId) {
      if (this.shouldAbortRun(connectionId, run)) run.controller.abort();
    }
    for (const [connectionId, connectionJobs] of groupBy(jobs, (job) => job.connectionId)) {
      this.updateConnection(connectionId, connectionJobs);
    }
  }

  /** After a cold start, a run can begin with a stored job that another phone has since cancelled. */
  private shouldAbortRun(connectionId: string, run: ActiveRun): boolean {
    const { records } = getJobStore(this.account).getState();
    const hasOutdatedJob = run.jobs.some(({ id, runAt }) => {
      const storedJob = records.get(id);
      return storedJob?.runAt !== runAt || storedJob.state === 'cancelled';
    });
    const blocker = findBlocker(
      this.account,
      findRegistrationConnection(this.account, connectionId),
    );
    return hasOutdatedJob || blocker === 'app_closed' || blocker === 'access_not_ready';
  }

  private updateConnection(connectionId: string, openJobs: RegistrationJob[]): void {
    const connection = findRegistrationConnection(this.account, connectionId);
    const blocker = findBlocker(this.account, connection);
    const run = this.runsByConnectionId.get(connectionId);
    const waitingJobs = openJobs.filter((job) => !run?.jobs.some(({ id }) => id === job.id));
    const plan = planLocalJobs(waitingJobs, {
      blocker,
      nowMs: this.account.services.clock.getNowMs(),
      runningSinceMs: this.getRunningSinceMs(),
    });
    if (plan.action === 'fail') return this.failJobs(plan.jobs, plan.reason);
    if (run !== undefined) return;

    for (const job of plan.jobs) this.reportBlockerChange(job.id, blocker);
    if (connection === undefined || blocker !== null) return;
    if (plan.action === 'run') void this.runJobs(connection, plan.jobs);
    else this.checkJobsOnce(connection, plan.jobs);
  }

  private reportBlockerChange(jobId: string, blocker: Blocker | null): void {
    if (this.reportedBlockersByJobId.get(jobId) === blocker) return;
    this.reportedBlockersByJobId.set(jobId, blocker);
    if (blocker === 'session_expired') this.checkedJobIds.delete(jobId);
    reportDeviceCheck(this.account, jobId, blocker);
  }

  private checkJobsOnce(connection: RegistrationConnection, dueJobs: RegistrationJob[]): void {
    const jobs = dueJobs.filter(({ id }) => !this.checkedJobIds.has(id));
    if (jobs.length === 0) return;
    for (const { id } of jobs) this.checkedJobIds.add(id);
    const check = checkPortal(this.account, connection, jobs);
    runInBackground(this.account.services.logger, 'Checking Local Mode jobs', check);
  }

  private async runJobs(
    connection: RegistrationConnection,
    jobs: RegistrationJob[],
  ): Promise<void> {
    const controller = new AbortController();
    this.runsByConnectionId.set(connection.id, { jobs, controller });
    try {
      await runOnPhone(this.account, {
        connection,
        jobs,
        signal: controller.signal,
        getRunningSinceMs: this.getRunningSinceMs,
      });
    } catch (error) {
      this.account.services.logger.logError('Running Local Mode jobs failed', error);
      // Another run could repeat a binding request.
      this.failJobs(jobs, 'result_unknown');
    } finally {
      this.runsByConnectionId.delete(connection.id);
    }
  }

  private failJobs(jobs: RegistrationJob[], reason: JobReason): void {
    for (const { id } of jobs) reportResult(this.account, id, { reason, portalMessage: null });
  }

  private setKeepAwake(isEnabled: boolean): void {
    if (isEnabled === this.isKeepingAwake) return;
    this.isKeepingAwake = isEnabled;
    const { logger, setKeepAwake } = this.account.services;
    runInBackground(logger, 'Setting keep-awake', setKeepAwake(isEnabled));
  }
}
