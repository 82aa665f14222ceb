import { revokeServerAccessContract } from '@belfry/core/model/serverAccess';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useJobs } from '../jobs';

export function RevokeAction({ connectionId }: { connectionId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const affectedJobs = useJobs().filter(
    (job) => job.connectionId === connectionId && job.mode === 'server' && isJobOpen(job),
  );
  const revocation = useAsyncAction(async () => {
    setIsConfirming(false);
    await callFunction(services, revokeServerAccessContract, { connectionId });
    showToast(t('registration.access.revoked'));
  });
  return (
    <>
      <Button
        variant="danger"
        label={t('registration.access.revoke')}
        isLoading={revocation.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('registration.access.confirmTitle')}
        message={t('registration.access.confirmMessage', { count: affectedJobs.length })}
        confirmLabel={t('registration.access.confirm')}
        isDestructive
        onConfirm={revocation.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
