import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Backup } from '../authenticator/backup/backupFile';
import { PassphraseScreen } from '../authenticator/backup/PassphraseScreen';
import {
  importBackup,
  pickBackup,
  type PickedBackup,
} from '../authenticator/backup/transferBackup';
import { useProgress } from '../authenticator/backup/useProgress';
import type { ScreenProps } from '../navigation/types';
import { useDevice } from '../services/scopes';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

export function ImportCodesScreen({ navigation }: ScreenProps<'ImportCodes'>): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [file, setFile] = useState<PickedBackup | null>(null);
  const [fraction, onProgress] = useProgress();
  const passphraseSchema = z.string().trim().min(1, t('authenticator.import.passphraseHint'));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ passphrase: passphraseSchema })),
    defaultValues: { passphrase: '' },
  });
  const pick = useAsyncAction(async () => setFile((await pickBackup(device.services)) ?? file));
  const submit = useAsyncAction((backup: Backup, vaultKey: Uint8Array) =>
    handleSubmit(async ({ passphrase }) => {
      const count = await importBackup(device, backup, { vaultKey, passphrase, onProgress });
      if (count === null) {
        return setError('passphrase', { message: t('authenticator.import.wrongPassphrase') });
      }
      showToast(
        count > 0 ? t('authenticator.add.done', { count }) : t('authenticator.import.nothingNew'),
      );
      if (navigation.isFocused()) navigation.goBack();
    })(),
  );
  const header = <StackHeader title={t('authenticator.import.title')} dismissal="close" />;

  if (!file?.ok) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon={file ? 'alert-circle-outline' : 'document-lock-outline'}
          tone={file ? 'danger' : 'primary'}
          title={t(`authenticator.import.${file ? 'errorTitle' : 'introTitle'}`)}
          message={t(`authenticator.import.${file?.error ?? 'intro'}`, { name: file?.fileName })}
          action={{ label: t('authenticator.import.pick'), onPress: pick.run }}
        />
      </ScrollScreen>
    );
  }
  return (
    <PassphraseScreen
      operation="import"
      header={header}
      isRunning={submit.isRunning}
      fraction={fraction}
      onSubmit={(vaultKey) => submit.run(file.backup, vaultKey)}
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-lock-outline" />}
          title={file.fileName}
          subtitle={t('authenticator.import.pickOther')}
          onPress={pick.run}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="passphrase"
        label={t('authenticator.fields.passphrase')}
        hint={t('authenticator.import.passphraseHint')}
        isSecret
        autoComplete="current-password"
      />
    </PassphraseScreen>
  );
}
