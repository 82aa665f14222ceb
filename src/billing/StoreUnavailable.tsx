import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function StoreUnavailable(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('billing.unavailable.title')}
      message={t('billing.unavailable.message')}
    />
  );
}
