import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Asks for Android's exact alarm permission while it is missing. Show it where minutes matter. */
export function ExactAlarmBanner(): ReactNode {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const { data: hasPermission = true, refetch } = useQuery({
    queryKey: ['exactAlarmPermission'],
    queryFn: localNotifications.hasExactAlarmPermission,
  });
  const request = useAsyncAction(async () => {
    await localNotifications.requestExactAlarmPermission();
    await refetch();
  });
  if (hasPermission) return null;
  return (
    <Banner
      tone="warning"
      icon="alarm-outline"
      message={t('reminders.inexact')}
      action={{ label: t('reminders.allow'), onPress: request.run }}
    />
  );
}
