import type { RegistrationJob } from '@belfry/core/model/job';
import { cancelJobContract } from '@belfry/core/model/jobCallables';
import { canCancelJob } from '@belfry/core/registration/jobStates';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useNowMs } from '../../ui/useNowMs';
import { useRegistrationConnection } from '../registrationConnections';

function CancelButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useAsyncAction(async () => {
    setIsConfirming(false);
    const response = await callFunction(services, cancelJobContract, { jobId });
    if (!response.ok) showToast(t(`registration.detail.cancelRefusals.${response.refusal}`));
  });
  return (
    <>
      <Button
        variant="secondary"
        label={t('registration.detail.cancel')}
        isLoading={cancellation.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('registration.detail.cancelTitle')}
        message={t('registration.detail.cancelMessage')}
        confirmLabel={t('registration.detail.cancelConfirm')}
        cancelLabel={t('registration.detail.keep')}
        isDestructive
        onConfirm={cancellation.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export function JobActions({ job }: { job: RegistrationJob }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useRegistrationConnection(job.connectionId);
  const nowMs = useNowMs();

  if (canCancelJob(job, nowMs)) return <CancelButton jobId={job.id} />;
  if (connection === undefined) return null;
  const portalPage = {
    url: connection.institution.portalUrl,
    title: connection.registrationPortal.connector.displayName,
  };
  return (
    <>
      {(job.state === 'failed' || job.state === 'cancelled') && (
        <Button
          label={t('registration.detail.scheduleAgain')}
          onPress={() => navigation.navigate('NewJob', { repeatedJobId: job.id })}
        />
      )}
      {job.state !== 'cancelled' && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('registration.detail.openPortal')}
          onPress={() => navigation.navigate('PortalBrowser', portalPage)}
        />
      )}
    </>
  );
}
