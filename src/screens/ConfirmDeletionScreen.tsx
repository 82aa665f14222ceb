import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountFormScreen } from '../account/AccountFormScreen';
import { getSignInMethod } from '../account/deleteAccount';
import { PasswordDeletionForm, PlatformDeletionForm } from '../account/DeletionForms';
import { useProfile } from '../account/profile';
import { useServices } from '../services/scopes';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/SkeletonRows';

export function ConfirmDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const email = useProfile((profile) => profile.email);
  const method = useQuery({ queryKey: ['signInMethod'], queryFn: () => getSignInMethod(services) });
  return (
    <AccountFormScreen
      title={t('settings.deletion.confirmTitle')}
      subtitle={t('settings.deletion.confirmMessage', { email })}
    >
      {method.isPending && <SkeletonRows rowCount={1} />}
      {method.isError && <ErrorState error={method.error} onRetry={() => void method.refetch()} />}
      {method.data === 'password' && <PasswordDeletionForm email={email} />}
      {method.data === 'platform' && <PlatformDeletionForm />}
    </AccountFormScreen>
  );
}
