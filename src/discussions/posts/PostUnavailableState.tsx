import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';

export function PostUnavailableState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('discussions.post.unavailable.title')}
      message={t('discussions.post.unavailable.message')}
    />
  );
}
