import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../sync/useIsOnline';
import { useSyncState } from '../sync/useSyncState';
import { Banner } from './Banner';

/** An online write is normally acknowledged well within this time. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

function UnsyncedBanner({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), ACKNOWLEDGEMENT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasFailed && !isOverdue) return null;
  return (
    <Banner
      tone={hasFailed ? 'warning' : 'neutral'}
      icon="cloud-offline-outline"
      message={t(isOnline ? 'common.sync.failed' : 'common.sync.pending')}
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

/** Tells that changes to `documentKeys`, or any changes, have not reached the server. */
export function SyncNotice({ documentKeys }: { documentKeys?: string[] }): ReactNode {
  const { state, oldestEntryId, retry } = useSyncState(documentKeys);
  if (state === 'synced') return null;
  return <UnsyncedBanner key={oldestEntryId} hasFailed={state === 'failed'} onRetry={retry} />;
}
