import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../services/scopes';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { EntrySection } from '../EntrySection';
import { deleteEntries, useEntries } from './entries';
import type { LockedStatus } from './Vault';

function MissingKeyState({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const entries = useEntries();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useAsyncAction(async () => {
    await deleteEntries(device, entries);
    onUnlock();
  });
  return (
    <>
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title={t('authenticator.missingKey.title')}
        message={t('authenticator.missingKey.message')}
        action={{ label: t('common.retry'), onPress: onUnlock }}
        secondaryAction={{
          label: t('authenticator.missingKey.reset'),
          onPress: () => setIsConfirming(true),
        }}
      />
      <EntrySection title={t('authenticator.missingKey.affected')} entries={entries} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('authenticator.missingKey.resetTitle')}
        message={t('authenticator.missingKey.resetMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={reset.isRunning}
        onConfirm={reset.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

interface LockedStateProps {
  status: LockedStatus;
  onUnlock: () => void;
}

export function LockedState({ status, onUnlock }: LockedStateProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'key-missing') return <MissingKeyState onUnlock={onUnlock} />;
  const hasFailed = status === 'failed' || status === 'unavailable';
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone={hasFailed ? 'warning' : 'primary'}
      title={t('authenticator.lock.title')}
      message={t(`authenticator.lock.${hasFailed ? status : 'message'}`)}
      action={{ label: t('authenticator.lock.unlock'), onPress: onUnlock }}
    />
  );
}
