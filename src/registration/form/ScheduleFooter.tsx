import { JOB_CREDIT_COST, MAX_OPEN_JOB_COUNT } from '@belfry/core/registration/scheduling';
import { getPreparationStartMs, MIN_SCHEDULING_LEAD_MS } from '@belfry/core/registration/timeline';
import { SECOND_MS } from '@belfry/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { useProfile } from '../../account/profile';
import { useIsOnline } from '../../sync/useIsOnline';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useIsKeyboardOpen } from '../../ui/useIsKeyboardOpen';
import { useNowMs } from '../../ui/useNowMs';
import type { JobForm } from './jobForm';
import { parseRunTime } from './runTime';
import type { JobSubmission } from './useJobSubmission';

function CancellationNote({ form: { control } }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const [runTime, timeZone] = useWatch({ control, name: ['time', 'timeZone'] });
  const formatter = useFormatter(timeZone);
  const nowMs = useNowMs(SECOND_MS);
  const time = parseRunTime(runTime, timeZone);
  if (!time.ok || time.runAt < nowMs + MIN_SCHEDULING_LEAD_MS) return null;

  const deadlineMs = getPreparationStartMs(time);
  const isCancellable = nowMs < deadlineMs;
  return (
    <Text variant="secondary" color={isCancellable ? 'textSecondary' : 'warning'} align="center">
      {isCancellable
        ? t('registration.form.cancelUntil', { time: formatter.formatTime(deadlineMs) })
        : t('registration.form.notCancellable')}
    </Text>
  );
}

function ProblemBanner({ refusal }: Pick<JobSubmission, 'refusal'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Above the keyboard, a banner would leave no room for the focused field.
  if (useIsKeyboardOpen()) return null;
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('registration.errors.offline')}
      />
    );
  }
  if (refusal === null) return null;
  return (
    <Banner
      tone="danger"
      message={t(`registration.errors.${refusal}`, { limit: MAX_OPEN_JOB_COUNT })}
    />
  );
}

export function ScheduleFooter({
  form,
  submission,
}: {
  form: JobForm;
  submission: JobSubmission;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasCredits = useProfile((profile) => profile.credits >= JOB_CREDIT_COST);
  const hasFieldError = Object.keys(useFormState({ control: form.control }).errors).length > 0;
  const { refusal, submit } = submission;
  const isBusy = submission.isSubmitting || submission.isScheduled;

  if (!hasCredits && !isBusy) {
    return (
      <>
        <Button
          label={t('registration.form.getCredits')}
          icon="flash"
          onPress={() => navigation.navigate('Store')}
        />
        <Text variant="secondary" color="textSecondary" align="center">
          {t('registration.form.noCredits', { count: JOB_CREDIT_COST })}
        </Text>
      </>
    );
  }
  return (
    <>
      <ProblemBanner refusal={refusal} />
      <Button
        label={t('registration.form.submit', { count: JOB_CREDIT_COST })}
        disabled={!isOnline}
        isLoading={isBusy}
        onPress={submit}
      />
      {hasFieldError ? (
        <Text variant="secondary" color="danger" align="center">
          {t('registration.form.invalid')}
        </Text>
      ) : (
        <CancellationNote form={form} />
      )}
    </>
  );
}
