import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AccountFormScreen, EMAIL_INPUT_PROPS } from '../account/AccountFormScreen';
import { createAccountSchemas, MIN_PASSWORD_LENGTH } from '../account/accountSchemas';
import { signUpWithEmail } from '../account/signIn';
import { useAuthAction } from '../account/useAuthAction';
import type { ScreenProps } from '../navigation/types';
import { useDevice } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { displayName, email, newPassword } = createAccountSchemas(t);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ displayName, email, password: newPassword })),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const signUp = useAuthAction(handleSubmit((values) => signUpWithEmail(device, values)));

  return (
    <AccountFormScreen title={t('account.signUp.title')} subtitle={t('account.signUp.subtitle')}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint={t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        isSecret
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={signUp.run}
      />
      {signUp.errorMessage !== null && <Banner tone="danger" message={signUp.errorMessage} />}
      <Button
        label={t('account.signUp.submit')}
        isLoading={signUp.isRunning}
        onPress={signUp.run}
      />
    </AccountFormScreen>
  );
}
