import { registrationTargetSchema, type RegistrationTarget } from '@belfry/core/model/catalogue';
import { jobKindSchema, jobModeSchema, type RegistrationJob } from '@belfry/core/model/job';
import { MIN_SCHEDULING_LEAD_MS } from '@belfry/core/registration/timeline';
import type { Clock } from '@belfry/core/time/clock';
import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getTargetTitle } from '../catalogue/targetText';
import type { RegistrationConnection } from '../registrationConnections';
import { getDefaultRunTime, parseRunTime, runTimeSchema, toRunTime } from './runTime';

/** Six digits, as in "033534" or "UE 033 534". The portal checks the code only after the opening. */
const STUDY_CODE_PATTERN = /^\D*(?:\d\D*){6}$/;

export const jobFormValuesSchema = z.object({
  connectionId: z.string(),
  timeZone: z.string(),
  kind: jobKindSchema,
  target: registrationTargetSchema.nullable(),
  time: runTimeSchema,
  mode: jobModeSchema,
  studyCode: z.string().trim(),
  slotStartsAt: z.number().nullable(),
  pin: z.string().trim(),
});
export type JobFormValues = z.infer<typeof jobFormValuesSchema>;

export interface JobInput extends Pick<
  RegistrationJob,
  'connectionId' | 'kind' | 'targetExternalId' | 'targetTitle' | 'options' | 'runAt' | 'mode'
> {
  pin: string | null;
}

export type JobForm = UseFormReturn<JobFormValues, unknown, JobInput>;

export function createJobFormSchema(
  t: TFunction,
  clock: Pick<Clock, 'getNowMs'>,
): z.ZodType<JobInput, JobFormValues> {
  return jobFormValuesSchema.transform((values, context) => {
    const { connectionId, kind, target, mode, studyCode, slotStartsAt, pin } = values;
    const addError = (field: keyof JobFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    const time = parseRunTime(values.time, values.timeZone);
    if (!time.ok) addError('time', t(`registration.errors.${time.error}`));
    else if (time.runAt < clock.getNowMs() + MIN_SCHEDULING_LEAD_MS) {
      addError('time', t('registration.errors.too_soon'));
    }
    if (target === null) addError('target', t('registration.errors.targetRequired'));
    if (target?.slots.length && slotStartsAt === null) {
      addError('slotStartsAt', t('registration.errors.slotRequired'));
    }
    if (target?.requiresPin && pin === '') addError('pin', t('registration.errors.pinRequired'));
    if (studyCode !== '' && !STUDY_CODE_PATTERN.test(studyCode)) {
      addError('studyCode', t('registration.errors.studyCodeInvalid'));
    }
    if (!time.ok || target === null) return z.NEVER;

    return {
      connectionId,
      kind,
      mode,
      targetExternalId: target.externalId,
      targetTitle: getTargetTitle(target),
      options: { studyCode: studyCode || null, slotStartsAt },
      runAt: time.runAt,
      pin: target.requiresPin ? pin : null,
    };
  });
}

export function createEmptyValues(
  connection: RegistrationConnection,
  nowMs: number,
): JobFormValues {
  const { timeZone } = connection.institution;
  return {
    connectionId: connection.id,
    timeZone,
    kind: connection.registrationPortal.registration.kinds[0] ?? 'course',
    target: null,
    time: getDefaultRunTime(nowMs, timeZone),
    mode: 'server',
    studyCode: '',
    slotStartsAt: null,
    pin: '',
  };
}

/** Also fills in the time, when the portal states a future opening. */
export function applyTarget(
  values: JobFormValues,
  target: RegistrationTarget,
  nowMs: number,
): JobFormValues {
  const { kind, opensAt, slots } = target;
  const slot =
    slots.length === 1 ? slots[0] : slots.find(({ startsAt }) => startsAt === values.slotStartsAt);
  return {
    ...values,
    kind,
    target,
    time: opensAt !== null && opensAt > nowMs ? toRunTime(opensAt, values.timeZone) : values.time,
    slotStartsAt: slot?.startsAt ?? null,
  };
}

/** The values for "Schedule again". `target` is null when the portal no longer lists it. */
export function createRepeatedValues(
  connection: RegistrationConnection,
  { kind, mode, options }: RegistrationJob,
  target: RegistrationTarget | null,
  nowMs: number,
): JobFormValues {
  const values = {
    ...createEmptyValues(connection, nowMs),
    kind,
    mode,
    studyCode: options.studyCode ?? '',
    slotStartsAt: options.slotStartsAt,
  };
  return target === null ? values : applyTarget(values, target, nowMs);
}
