import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../sync/useIsOnline';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { useCodeRequests } from './codeRequests';

/** A request that is absent has ended only if the listener is current. It reconnects by itself. */
export function MissingRequestState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useCodeRequests();
  const isOnline = useIsOnline();
  if (isOnline && status === 'connecting') return <SkeletonRows rowCount={3} />;

  const hasEnded = isOnline && status === 'current';
  return (
    <EmptyState
      icon={hasEnded ? 'time-outline' : 'cloud-offline-outline'}
      tone="neutral"
      title={t(hasEnded ? 'browserLink.request.endedTitle' : 'common.errors.offlineTitle')}
      message={t(`browserLink.${hasEnded ? 'refusals.request_ended' : 'request.offline'}`)}
      action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    />
  );
}
