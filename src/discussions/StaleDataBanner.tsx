import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../sync/useIsOnline';
import type { LiveStatus } from '../sync/useLiveDocuments';
import { Banner } from '../ui/Banner';

/** Tells that the stored data on screen is not being updated. */
export function StaleDataBanner({ status }: { status: LiveStatus }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner tone="neutral" icon="cloud-offline-outline" message={t('discussions.offline')} />
    );
  }
  if (status.error === null) return null;
  return (
    <Banner
      tone="warning"
      message={t('discussions.notUpdating')}
      action={{ label: t('common.retry'), onPress: status.retry }}
    />
  );
}
