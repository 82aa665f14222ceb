import { isJobOpen } from '@belfry/core/registration/jobStates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { signOut } from '../account/session';
import { useDraftCount } from '../discussions/composer/drafts';
import { useDrafts } from '../registration/form/drafts';
import { useJobs } from '../registration/jobs';
import { getDeviceId } from '../registration/local/deviceId';
import { useAccount, useDevice } from '../services/scopes';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { useAsyncAction } from '../ui/useAsyncAction';

function useSignOutWarnings(): string[] {
  const { t } = useTranslation();
  const { device, outbox } = useAccount();
  const changeCount = useStore(outbox.store, ({ records }) => records.size);
  const draftCount = useDraftCount();
  const jobDraftCount = useDrafts().length;
  const jobCount = useJobs().filter(
    (job) => isJobOpen(job) && job.mode === 'local' && job.deviceId === getDeviceId(device),
  ).length;

  const warnings: string[] = [];
  if (changeCount > 0) warnings.push(t('settings.signOut.unsynced', { count: changeCount }));
  if (draftCount > 0) warnings.push(t('settings.signOut.drafts', { count: draftCount }));
  if (jobDraftCount > 0) warnings.push(t('settings.signOut.jobDrafts', { count: jobDraftCount }));
  if (jobCount > 0) warnings.push(t('settings.signOut.localJobs', { count: jobCount }));
  return warnings;
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = useSignOutWarnings();
  const hasWarnings = warnings.length > 0;
  const { run, isRunning } = useAsyncAction(() => signOut(device));
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={[...warnings, t('settings.signOut.message')].join('\n\n')}
        confirmLabel={t(
          hasWarnings ? 'settings.signOut.confirmAnyway' : 'settings.signOut.confirm',
        )}
        isDestructive={hasWarnings}
        isLoading={isRunning}
        onConfirm={run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
