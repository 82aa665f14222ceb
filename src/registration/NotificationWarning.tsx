import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProfile, useProfile } from '../account/profile';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useAccount } from '../services/scopes';
import { Banner } from '../ui/Banner';

/** Shown while the system's permission or the student's preference blocks the bot's notifications. */
export function NotificationWarning(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { permission, requestPermission } = useNotificationPermission();
  const isPreferred = useProfile((profile) => profile.preferences.notifications.registration);
  const isDenied = permission !== undefined && permission !== 'granted';

  function enableNotifications(): void {
    if (!isPreferred) updateProfile(account, { 'preferences.notifications.registration': true });
    if (isDenied) requestPermission();
  }

  if (isPreferred && !isDenied) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('registration.readiness.notificationsOff')}
      detail={t('registration.readiness.notificationsDetail')}
      action={{ label: t('registration.readiness.turnOn'), onPress: enableNotifications }}
    />
  );
}
