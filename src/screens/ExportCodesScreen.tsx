import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { normalizePassphrase } from '../authenticator/backup/backupFile';
import { ExportResult } from '../authenticator/backup/ExportResult';
import { PassphraseScreen } from '../authenticator/backup/PassphraseScreen';
import { exportBackup, type ExportedBackup } from '../authenticator/backup/transferBackup';
import { useProgress } from '../authenticator/backup/useProgress';
import { useDevice } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { FormTextField } from '../ui/FormTextField';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';

const MIN_PASSPHRASE_LENGTH = 10;
const passphraseSchema = z.string().overwrite(normalizePassphrase);

export function ExportCodesScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  const [fraction, onProgress] = useProgress();
  const lengthHint = t('authenticator.export.lengthHint', { length: MIN_PASSPHRASE_LENGTH });
  const schema = z
    .object({
      passphrase: passphraseSchema.min(MIN_PASSPHRASE_LENGTH, lengthHint),
      confirmation: passphraseSchema,
    })
    .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
      path: ['confirmation'],
      message: t('authenticator.export.mismatch'),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const discardGuard = useDiscardGuard(formState.isDirty && backup === null);
  const submit = useAsyncAction((vaultKey: Uint8Array) =>
    handleSubmit(async ({ passphrase }) => {
      setBackup(await exportBackup(device, { vaultKey, passphrase, onProgress }));
    })(),
  );
  const header = <StackHeader title={t('authenticator.export.title')} dismissal="close" />;

  if (backup !== null) {
    return (
      <ScrollScreen header={header}>
        <ExportResult backup={backup} />
      </ScrollScreen>
    );
  }
  return (
    <>
      <PassphraseScreen
        operation="export"
        header={header}
        isRunning={submit.isRunning}
        fraction={fraction}
        onSubmit={submit.run}
      >
        <Text color="textSecondary">{t('authenticator.export.intro')}</Text>
        <FormTextField
          control={control}
          name="passphrase"
          label={t('authenticator.fields.passphrase')}
          hint={lengthHint}
          isSecret
          autoComplete="new-password"
        />
        <FormTextField
          control={control}
          name="confirmation"
          label={t('authenticator.export.confirmation')}
          isSecret
          autoComplete="new-password"
        />
        <Banner tone="warning" message={t('authenticator.export.warning')} />
      </PassphraseScreen>
      {discardGuard.dialog}
    </>
  );
}
