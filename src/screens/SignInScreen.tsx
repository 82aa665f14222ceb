import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFormScreen, EMAIL_INPUT_PROPS } from '../account/AccountFormScreen';
import { createAccountSchemas } from '../account/accountSchemas';
import { signInWithEmail } from '../account/signIn';
import { useAuthAction } from '../account/useAuthAction';
import type { ScreenProps } from '../navigation/types';
import { useDevice } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { email, password } = createAccountSchemas(t);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(z.object({ email, password })),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAuthAction(handleSubmit((values) => signInWithEmail(device, values)));

  return (
    <AccountFormScreen title={t('account.signIn.title')} subtitle={t('account.signIn.subtitle')}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        isSecret
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={signIn.run}
      />
      {signIn.errorMessage !== null && <Banner tone="danger" message={signIn.errorMessage} />}
      <Button
        label={t('account.signIn.submit')}
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
      <Button
        variant="secondary"
        label={t('account.signIn.createAccount')}
        onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
      />
      <Button
        variant="text"
        isCompact
        label={t('account.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
      />
    </AccountFormScreen>
  );
}
