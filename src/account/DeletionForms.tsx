import { zodResolver } from '@hookform/resolvers/zod';
import { EmailAuthProvider } from 'firebase/auth';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice, type DeviceScope } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { createAccountSchemas } from './accountSchemas';
import { deleteAccount, type Reauthentication } from './deleteAccount';
import { requestPasswordReset } from './signIn';
import { useAuthAction } from './useAuthAction';

async function deleteAndNotify(
  device: DeviceScope,
  reauthentication: Reauthentication,
): Promise<void> {
  await deleteAccount(device, reauthentication);
  showToast(device.i18n.t('settings.deletion.done'));
}

export function PasswordDeletionForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ password: createAccountSchemas(t).password })),
    defaultValues: { password: '' },
  });
  const deletion = useAuthAction(
    handleSubmit(({ password }) =>
      deleteAndNotify(device, { credential: EmailAuthProvider.credential(email, password) }),
    ),
  );
  useEffect(() => {
    if (deletion.errorMessage !== null) setError('password', { message: deletion.errorMessage });
  }, [deletion.errorMessage, setError]);
  const reset = useAsyncAction(async () => {
    await requestPasswordReset(device, email);
    showToast(t('settings.deletion.resetSent', { email }));
  });
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        isSecret
        autoComplete="current-password"
      />
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
      <Button
        variant="text"
        isCompact
        label={t('account.signIn.forgotPassword')}
        isLoading={reset.isRunning}
        onPress={reset.run}
      />
    </>
  );
}

export function PlatformDeletionForm(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { provider, requestCredential } = device.services.platformSignIn;
  const deletion = useAuthAction(async () => {
    const result = await requestCredential();
    if (result !== null) await deleteAndNotify(device, result);
  });
  return (
    <>
      {deletion.errorMessage !== null && <Banner tone="danger" message={deletion.errorMessage} />}
      <Button
        variant="danger"
        icon={`logo-${provider}`}
        label={t('settings.deletion.submitWithPlatform')}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
    </>
  );
}
