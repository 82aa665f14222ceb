import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../sync/useIsOnline';
import type { LiveStatus } from '../sync/useLiveDocuments';
import { Banner } from './Banner';

interface StaleDataBannerProps {
  status: LiveStatus;
  style?: StyleProp<ViewStyle>;
}

/** Tells that the stored data on screen is not being updated. */
export function StaleDataBanner({ status, style }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && status.error === null) return null;
  return (
    <View style={style}>
      {isOnline ? (
        <Banner
          tone="warning"
          message={t('common.stale.notUpdating')}
          action={{ label: t('common.retry'), onPress: status.retry }}
        />
      ) : (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('common.stale.offline')} />
      )}
    </View>
  );
}
