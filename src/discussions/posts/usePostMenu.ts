import type { Post } from '@belfry/core/model/post';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import type { OutboxEntry } from '../../sync/outboxEntry';
import type { MenuAction } from '../../ui/ActionMenu';
import { discardWithUndo } from '../queue/FailedEntryNotice';
import { useOpenPostDialog } from './PostDialogProvider';

/** `entry` is the post's outbox entry, while the server has not acknowledged it. */
export function usePostMenu(
  post: Post,
  entry: OutboxEntry | undefined,
  moderationActions: MenuAction[],
): MenuAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const openDialog = useOpenPostDialog();

  if (entry !== undefined) {
    const onPress = (): void => discardWithUndo(account, entry);
    return [{ label: t('common.discard'), icon: 'trash-outline', isDestructive: true, onPress }];
  }
  if (post.authorId !== account.userId) {
    const reportAction: MenuAction = {
      label: t('discussions.report.action'),
      icon: 'flag-outline',
      onPress: () => openDialog({ type: 'report', post }),
    };
    return [
      ...moderationActions,
      ...(post.hidden ? [] : [reportAction]),
      {
        label: t('discussions.block.action'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => openDialog({ type: 'block', post }),
      },
    ];
  }
  const editAction: MenuAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditPost', { postId: post.id }),
  };
  return [
    ...(post.hidden ? [] : [editAction]),
    ...moderationActions,
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => openDialog({ type: 'delete', post }),
    },
  ];
}
