import { leaveCommunityContract, type CommunitySummary } from '@belfry/core/model/community';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import type { Action } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useAsyncAction } from '../../ui/useAsyncAction';

/** `action` opens `dialog`, which the caller renders. Leaving closes the screen. */
export function useLeaveCommunity(
  community: CommunitySummary,
  isModerator: boolean,
): { action: Action; dialog: ReactNode } {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const leave = useAsyncAction(async () => {
    await callFunction(services, leaveCommunityContract, { communityId: community.id });
    if (navigation.isFocused()) navigation.goBack();
  });
  return {
    action: { label: t('discussions.leave.action'), onPress: () => setIsVisible(true) },
    dialog: (
      <ConfirmDialog
        isVisible={isVisible}
        title={t('discussions.leave.title', { title: community.title })}
        message={t(`discussions.leave.${isModerator ? 'moderatorMessage' : 'message'}`)}
        confirmLabel={t('discussions.leave.confirm')}
        isDestructive
        isLoading={leave.isRunning}
        onConfirm={() => leave.run()}
        onDismiss={() => setIsVisible(false)}
      />
    ),
  };
}
