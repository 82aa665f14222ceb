import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNetworkError } from '../sync/firebaseErrors';
import { useIsOnline } from '../sync/useIsOnline';
import { EmptyState } from './EmptyState';

/** The state of a screen whose server data could not be loaded. */
export function ErrorState({
  error,
  onRetry,
}: {
  error?: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || isNetworkError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.errors.offlineTitle' : 'common.errors.unexpectedTitle')}
      message={t(isOffline ? 'common.errors.offlineMessage' : 'common.errors.unexpected')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
