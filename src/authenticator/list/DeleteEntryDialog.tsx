import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../services/scopes';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { getEntryFullName } from '../entryNames';
import { deleteEntries, type AuthEntry } from '../vault/entries';

interface DeleteEntryDialogProps {
  entry: AuthEntry;
  onClose: () => void;
}

export function DeleteEntryDialog({ entry, onClose }: DeleteEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const deletion = useAsyncAction(async () => {
    await deleteEntries(device, [entry]);
    showToast(t('authenticator.deletion.done'));
    onClose();
  });
  return (
    <ConfirmDialog
      isVisible
      title={t('authenticator.deletion.title')}
      message={t('authenticator.deletion.message', { name: getEntryFullName(t, entry) })}
      confirmLabel={t('authenticator.deletion.confirm')}
      isDestructive
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
      onDismiss={onClose}
    />
  );
}
