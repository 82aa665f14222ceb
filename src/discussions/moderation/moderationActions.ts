import {
  moderatePostContract,
  type ModerationRequest,
  type Post,
  type Report,
} from '@belfry/core/model/post';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import type { MenuAction } from '../../ui/ActionMenu';
import type { IconName } from '../../ui/Icon';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useOpenCommunity } from '../communities/openCommunity';

type ModerationAction = ModerationRequest['action'];

const ACTION_ICONS: Record<ModerationAction, IconName> = {
  hide: 'eye-off-outline',
  restore: 'eye-outline',
  resolve: 'checkmark-circle-outline',
};

export function useOpenReports(postId: string): Report[] {
  return useOpenCommunity().openReports.values?.filter((report) => report.postId === postId) ?? [];
}

interface Moderation {
  /** Empty for a student who is not a moderator. */
  actions: MenuAction[];
  isRunning: boolean;
}

export function useModeration({ id: postId, hidden }: Post): Moderation {
  const { t } = useTranslation();
  const services = useServices();
  const { isModerator } = useOpenCommunity();
  const hasOpenReports = useOpenReports(postId).length > 0;
  const moderation = useAsyncAction(async (action: ModerationAction) => {
    await callFunction(services, moderatePostContract, { postId, action });
    showToast(t(`discussions.moderation.results.${action}`));
  });
  if (!isModerator) return { actions: [], isRunning: false };

  const actions: ModerationAction[] = [hidden ? 'restore' : 'hide'];
  if (hasOpenReports) actions.push('resolve');
  return {
    isRunning: moderation.isRunning,
    actions: actions.map((action) => ({
      label: t(`discussions.moderation.actions.${action}`),
      icon: ACTION_ICONS[action],
      onPress: () => moderation.run(action),
    })),
  };
}
