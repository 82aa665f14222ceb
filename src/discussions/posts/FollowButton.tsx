import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useAccount } from '../../services/scopes';
import { useLiveDocuments } from '../../sync/useLiveDocuments';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { PillButton } from '../PillButton';
import { createFollowSource } from '../sources';
import { setFollowing } from './postActions';

export function FollowButton({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { permission, requestPermission } = useNotificationPermission();
  const { values: follows } = useLiveDocuments(
    useMemo(() => createFollowSource(account, threadId), [account, threadId]),
  );
  const isFollowing = follows?.length === 1;

  const toggle = useAsyncAction(async () => {
    await setFollowing(account, threadId, !isFollowing);
    if (isFollowing) return;
    if (permission === 'requestable') requestPermission();
    if (permission === 'blocked') {
      showToast(t('discussions.follow.notificationsOff'), {
        label: t('common.openSettings'),
        onPress: requestPermission,
      });
    }
  });

  if (follows === undefined) return null;
  return (
    <PillButton
      variant={isFollowing ? 'tonal' : 'neutral'}
      icon={isFollowing ? 'notifications' : 'notifications-outline'}
      label={t(`discussions.follow.${isFollowing ? 'following' : 'action'}`)}
      onPress={() => toggle.run()}
    />
  );
}
