import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { listEntries } from '../vault/entries';
import { dismissBackupReminder } from './backupReminder';
import type { ExportedBackup } from './transferBackup';

/** The reminder stays until the student confirms the save, since the share sheet can be cancelled. */
export function ExportResult({ backup }: { backup: ExportedBackup }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useNavigation();
  const [wasShared, setWasShared] = useState(false);
  const share = useAsyncAction(async () => {
    await backup.shareFile();
    setWasShared(true);
  });

  function confirmSave(): void {
    dismissBackupReminder(device, listEntries(device));
    navigation.goBack();
  }

  const shareAction = { label: t('authenticator.export.save'), onPress: share.run };
  const confirmAction = { label: t('authenticator.export.confirmSaved'), onPress: confirmSave };
  return (
    <>
      {backup.skippedCount > 0 && (
        <Banner
          tone="warning"
          message={t('authenticator.export.skipped', { count: backup.skippedCount })}
        />
      )}
      <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title={t('authenticator.export.readyTitle')}
        message={t('authenticator.export.ready', { count: backup.exportedCount })}
        action={wasShared ? confirmAction : shareAction}
        secondaryAction={wasShared ? shareAction : undefined}
      />
    </>
  );
}
