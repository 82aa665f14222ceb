import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFormScreen, EMAIL_INPUT_PROPS } from '../account/AccountFormScreen';
import { createAccountSchemas } from '../account/accountSchemas';
import { requestPasswordReset } from '../account/signIn';
import { useAuthAction } from '../account/useAuthAction';
import type { ScreenProps } from '../navigation/types';
import { useDevice } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormTextField } from '../ui/FormTextField';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createAccountSchemas(t).email })),
    defaultValues: { email: route.params.email },
  });
  const reset = useAuthAction(
    handleSubmit(async ({ email }) => {
      await requestPasswordReset(device, email);
      setRecipient(email);
    }),
  );

  if (recipient !== null) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <EmptyState
          icon="mail-outline"
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sentMessage', { email: recipient })}
          action={{ label: t('account.reset.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }
  return (
    <AccountFormScreen title={t('account.reset.title')} subtitle={t('account.reset.subtitle')}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.email')}
        returnKeyType="send"
        onSubmitEditing={reset.run}
      />
      {reset.errorMessage !== null && <Banner tone="danger" message={reset.errorMessage} />}
      <Button label={t('account.reset.submit')} isLoading={reset.isRunning} onPress={reset.run} />
    </AccountFormScreen>
  );
}
