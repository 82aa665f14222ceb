import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { Banner } from '../ui/Banner';

export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { permission = 'granted', requestPermission } = useNotificationPermission();
  if (permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t(`settings.notifications.permission.${permission}`)}
      action={{ label: t('reminders.allow'), onPress: requestPermission }}
    />
  );
}
