import { PortalError } from '@belfry/core/portal/PortalError';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../services/scopes';
import { useIsOnline } from '../../sync/useIsOnline';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { getHoldStore, isHeldForRegistration } from '../../university/sessions/portalHolds';
import { toConnectedPortal, useRegistrationConnection } from '../registrationConnections';
import { usePortalSignIn } from '../usePortalSignIn';

interface CatalogueQueryStateProps {
  connectionId: string;
  query: UseQueryResult;
}

/** The loading or the error state of a catalogue query; nothing once it has data. */
export function CatalogueQueryState({ connectionId, query }: CatalogueQueryStateProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const connection = useRegistrationConnection(connectionId);
  const isHeld = useStore(
    getHoldStore(account),
    () => connection !== undefined && isHeldForRegistration(account, toConnectedPortal(connection)),
  );
  const openSignIn = usePortalSignIn(connectionId);
  const isOnline = useIsOnline();
  const { data, error, isFetching } = query;
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };

  if (data !== undefined) return null;
  if (error === null || isFetching) return <SkeletonRows />;
  if (!isOnline || !(error instanceof PortalError))
    return <ErrorState error={error} onRetry={retry.onPress} />;
  if (isHeld) {
    return (
      <EmptyState
        icon="flash"
        title={t('university.browser.heldTitle')}
        message={t('registration.catalogue.heldMessage')}
        action={retry}
      />
    );
  }
  if (error.failure !== 'session_expired') {
    return (
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('registration.reasons.portal_unavailable')}
        message={t('registration.catalogue.unavailableMessage')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="key-outline"
      tone="warning"
      title={t('registration.reasons.session_expired')}
      message={t('registration.catalogue.expiredMessage')}
      action={{ label: t('registration.reconnect'), onPress: openSignIn }}
    />
  );
}
