import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageFailure } from '../../services/university';
import { useIsOnline } from '../../sync/useIsOnline';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';

export function PageFailureState({
  failure,
  onRetry,
}: {
  failure: PageFailure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return <ErrorState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={failure === 'maintenance' ? 'construct-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('university.browser.failedTitle')}
      message={t(`university.browser.${failure}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
