import type { JobEvent } from '@belfry/core/model/jobLog';
import { getPreparationStartMs } from '@belfry/core/registration/timeline';

import { describeEvent, type TimelineContext, type TimelineStep } from './describeEvent';

/** These can run several times; the timeline shows the latest run of each, in this order. */
const CHECK_STEPS: JobEvent['step'][] = [
  'device_check',
  'session_check',
  'target_check',
  'clock_sync',
];

function listLoggedSteps(context: TimelineContext, log: JobEvent[]): TimelineStep[] {
  const events = [...log].sort((first, second) => first.at - second.at);
  const checks = CHECK_STEPS.flatMap(
    (step) => events.findLast((event) => event.step === step) ?? [],
  );
  const otherEvents = events.filter(({ step }) => !CHECK_STEPS.includes(step));
  return [...checks, ...otherEvents].flatMap((event) => {
    const step = describeEvent(context, event);
    return step === null ? [] : [{ ...step, at: event.at }];
  });
}

function describeResult({ t, job }: TimelineContext): TimelineStep {
  const { result, refunded, creditCost, updatedAt: at } = job;
  const detail = t(refunded ? 'registration.timeline.refunded' : 'registration.timeline.spent', {
    count: creditCost,
  });
  if (result === null)
    return { status: 'stopped', title: t('registration.states.cancelled'), detail, at };
  const status = job.state === 'succeeded' ? 'done' : 'failed';
  return { status, title: t(`registration.reasons.${result.reason}`), detail, at };
}

function listRemainingSteps(context: TimelineContext, hasLoggedSteps: boolean): TimelineStep[] {
  const { t, formatter, job } = context;
  const detail = t(`registration.timeline.waitingDetail.${job.mode}`);
  const waiting = { title: t('registration.timeline.waiting'), detail };
  const result: TimelineStep = {
    status: 'pending',
    title: t('registration.timeline.result'),
    detail: t('registration.timeline.resultPending'),
  };
  // A phone starts its checks up to 60 s before the dispatcher sets `preparing`.
  const state = job.state === 'scheduled' && hasLoggedSteps ? 'preparing' : job.state;
  switch (state) {
    case 'scheduled': {
      const time = formatter.formatTime(getPreparationStartMs(job));
      const checks = {
        title: t('registration.timeline.checks'),
        detail: t('registration.timeline.checksStart', { time }),
      };
      return [{ ...checks, status: 'pending' }, { ...waiting, status: 'pending' }, result];
    }
    case 'preparing':
      return [{ ...waiting, status: 'active' }, result];
    case 'running':
      return [{ status: 'active', title: t('registration.timeline.registering'), detail }, result];
    default:
      return [describeResult(context)];
  }
}

/** The first and the last steps come from the job, so the timeline is complete without its log. */
export function buildTimeline(context: TimelineContext, log: JobEvent[]): TimelineStep[] {
  const { t, job } = context;
  const scheduled: TimelineStep = {
    status: 'done',
    title: t('registration.states.scheduled'),
    detail: t('registration.timeline.reserved', { count: job.creditCost }),
    at: job.createdAt,
  };
  const loggedSteps = listLoggedSteps(context, log);
  return [scheduled, ...loggedSteps, ...listRemainingSteps(context, loggedSteps.length > 0)];
}
