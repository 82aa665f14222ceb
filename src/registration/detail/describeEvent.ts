import type { RegistrationJob } from '@belfry/core/model/job';
import type { JobEvent } from '@belfry/core/model/jobLog';
import { isSuccessReason } from '@belfry/core/registration/jobStates';
import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/createFormatter';
import { formatSeatCounts } from '../catalogue/targetText';
import { formatRunTime } from '../formatRunTime';

export interface TimelineStep {
  status: 'done' | 'warning' | 'failed' | 'stopped' | 'active' | 'pending';
  title: string;
  detail?: string;
  at?: number;
}

export interface TimelineContext {
  t: TFunction;
  formatter: Formatter;
  job: RegistrationJob;
}

type EventOf<Step extends JobEvent['step']> = Extract<JobEvent, { step: Step }>;

function describeTarget(
  { t, formatter, job }: TimelineContext,
  { at, target }: EventOf<'target_check'>,
): TimelineStep {
  const details = target === null ? [] : [formatSeatCounts(t, target)];
  const opensAt = target?.opensAt ?? -Infinity;
  // The portal can move an opening after the job was scheduled.
  const opensLater = opensAt > job.runAt;
  if (opensLater) {
    details.push(
      t('registration.timeline.opensLater', { time: formatRunTime(formatter, opensAt, at) }),
    );
  } else if (opensAt > at) {
    details.push(t('registration.timeline.opensAt', { time: formatter.formatTime(opensAt) }));
  }
  return {
    status: opensLater ? 'warning' : 'done',
    title: t(`registration.timeline.targetFound.${job.kind}`),
    detail: details.filter(Boolean).join(', '),
  };
}

function describeClock(t: TFunction, { offsetMs }: EventOf<'clock_sync'>): TimelineStep {
  if (offsetMs === null) {
    return {
      status: 'warning',
      title: t('registration.timeline.clockUnknown'),
      detail: t('registration.timeline.clockUnknownDetail'),
    };
  }
  return {
    status: 'done',
    title: t('registration.timeline.clockSynced'),
    detail: t(
      offsetMs < 0 ? 'registration.timeline.clockBehind' : 'registration.timeline.clockAhead',
      {
        milliseconds: Math.abs(offsetMs),
      },
    ),
  };
}

function describeAttempt(
  t: TFunction,
  { reason, attemptNumber, durationMs }: EventOf<'attempt'>,
): TimelineStep {
  const isAmbiguous = reason === 'ambiguous';
  return {
    status: !isAmbiguous && isSuccessReason(reason) ? 'done' : 'warning',
    title: t('registration.timeline.attempt', { number: attemptNumber }),
    detail: t('registration.timeline.attemptDetail', {
      outcome: isAmbiguous
        ? t('registration.timeline.ambiguous')
        : t(`registration.reasons.${reason}`),
      milliseconds: Math.round(durationMs),
    }),
  };
}

/** Null for an event whose step is derived from the job itself. */
export function describeEvent(context: TimelineContext, event: JobEvent): TimelineStep | null {
  const { t } = context;
  if ('failure' in event && event.failure !== null) {
    return {
      status: 'warning',
      title: t(`registration.timeline.checkFailed.${event.step}`),
      detail: t(`registration.reasons.${event.failure}`),
    };
  }
  switch (event.step) {
    case 'device_check':
      return {
        status: 'done',
        title: t('registration.timeline.deviceReady'),
        detail: t('registration.timeline.deviceReadyDetail'),
      };
    case 'session_check':
      return {
        status: 'done',
        title: t('registration.timeline.sessionValid'),
        detail: t('registration.timeline.sessionValidDetail'),
      };
    case 'target_check':
      return describeTarget(context, event);
    case 'clock_sync':
      return describeClock(t, event);
    case 'takeover':
      return { status: 'warning', title: t('registration.timeline.takeover') };
    case 'attempt':
      return describeAttempt(t, event);
    case 'enrolment_check':
      return {
        status: event.enrolment === 'registered' ? 'done' : 'warning',
        title: t('registration.timeline.enrolmentCheck'),
        detail: t(`registration.timeline.enrolments.${event.enrolment ?? 'unknown'}`),
      };
    case 'scheduled':
    case 'started':
    case 'result':
    case 'cancelled':
      return null;
  }
}
