import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../sync/useIsOnline';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { useCodeRequests } from './codeRequests';

const NOTICES = {
  ended: {
    icon: 'time-outline',
    title: 'browserLink.request.endedTitle',
    message: 'browserLink.refusals.request_ended',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'common.errors.offlineTitle',
    message: 'browserLink.request.offline',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'common.errors.unexpectedTitle',
    message: 'browserLink.request.offline',
  },
} as const;

/** A request that is absent has ended only if the listener is current. It reconnects by itself. */
export function MissingRequestState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useCodeRequests();
  const isOnline = useIsOnline();
  if (isOnline && status === 'connecting') return <SkeletonRows rowCount={3} />;

  const onlineCause = status === 'current' ? 'ended' : 'failed';
  const { icon, title, message } = NOTICES[isOnline ? onlineCause : 'offline'];
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={t(title)}
      message={t(message)}
      action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    />
  );
}
