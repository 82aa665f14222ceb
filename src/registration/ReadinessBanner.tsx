import type { JobMode } from '@belfry/core/model/job';
import { KEEP_ALIVE_LEAD_MS } from '@belfry/core/registration/timeline';
import { getLocalDate } from '@belfry/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { Banner } from '../ui/Banner';
import type { ReadinessProblem } from './readiness';
import { usePortalSignIn } from './usePortalSignIn';

interface ReadinessBannerProps {
  problem: ReadinessProblem;
  mode: JobMode;
  connectionId: string;
}

/** Names what would make a job fail, with the action that removes the cause. */
export function ReadinessBanner({ problem, mode, connectionId }: ReadinessBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSignIn = usePortalSignIn(connectionId);
  const restoreAccess =
    mode === 'server'
      ? (): void => navigation.navigate('ServerAccess', { connectionId })
      : openSignIn;
  const remedies = {
    access_not_ready: {
      detail: t('registration.readiness.accessDetail'),
      action: { label: t('registration.readiness.allow'), onPress: restoreAccess },
    },
    session_expired: {
      detail: t('registration.readiness.expiredDetail'),
      action: { label: t('registration.reconnect'), onPress: restoreAccess },
    },
    not_connected: {
      action: {
        label: t('registration.reconnect'),
        onPress: () => navigation.navigate('UniversityConnect'),
      },
    },
    no_network: {},
  };
  return (
    <Banner
      tone="warning"
      message={t(`registration.readiness.${problem}`)}
      {...remedies[problem]}
    />
  );
}

export function ServerReadyBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="success"
      icon="shield-checkmark-outline"
      message={t('registration.readiness.serverReady')}
    />
  );
}

export function LaterReconnectBanner({ runAt }: { runAt: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const day = formatter.formatDate(
    getLocalDate(runAt - KEEP_ALIVE_LEAD_MS, formatter.timeZone),
    'long',
  );
  return (
    <Banner
      tone="neutral"
      icon="calendar-outline"
      message={t('registration.readiness.distant', { day })}
      detail={t('registration.readiness.distantDetail')}
    />
  );
}
