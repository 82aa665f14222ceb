import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { AppearanceProvider } from './AppearanceProvider';
import { NoticePage } from './NoticePage';

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <NoticePage>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.unexpectedTitle')}
        message={t('common.errors.crash')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </NoticePage>
  );
}

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <AppearanceProvider appearance="system">
      <CrashMessage onRetry={() => resetErrorBoundary()} />
    </AppearanceProvider>
  );
}
