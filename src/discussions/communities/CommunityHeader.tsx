import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/StackHeader';
import { useOpenCommunity } from './openCommunity';
import { useLeaveCommunity } from './useLeaveCommunity';

export function CommunityHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, isModerator } = useOpenCommunity();
  const leave = useLeaveCommunity(community, isModerator);
  const params = { communityId: community.id };

  const actions: MenuAction[] = [{ ...leave.action, icon: 'exit-outline', isDestructive: true }];
  if (isModerator) {
    actions.unshift({
      label: t('discussions.moderation.title'),
      icon: 'shield-checkmark-outline',
      onPress: () => navigation.navigate('Moderation', params),
    });
  }
  return (
    <StackHeader title={community.title}>
      <ActionMenu variant="outlined" actions={actions} />
      <IconButton
        variant="filled"
        icon="add"
        label={t('discussions.threads.new')}
        onPress={() => navigation.navigate('NewThread', params)}
      />
      {leave.dialog}
    </StackHeader>
  );
}
