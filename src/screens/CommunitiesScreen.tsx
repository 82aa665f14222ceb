import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommunityList } from '../discussions/communities/CommunityList';
import { useFailedEntries } from '../discussions/queue/outboxEntries';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { ActionMenu } from '../ui/ActionMenu';
import { Banner } from '../ui/Banner';
import { TabHeader } from '../ui/TabHeader';

export function CommunitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useFailedEntries().length;
  const header = (
    <TabHeader title={t('discussions.title')} subtitle={t('discussions.subtitle')}>
      <ActionMenu
        variant="outlined"
        actions={[
          {
            label: t('discussions.block.listTitle'),
            icon: 'ban-outline',
            onPress: () => navigation.navigate('BlockedUsers'),
          },
        ]}
      />
      <NotificationsButton />
    </TabHeader>
  );
  const notice = failedCount > 0 && (
    <Banner
      tone="danger"
      message={t('discussions.queue.failedCount', { count: failedCount })}
      action={{
        label: t('discussions.queue.show'),
        onPress: () => navigation.navigate('UnsentPosts'),
      }}
    />
  );
  return <CommunityList header={header} notice={notice} />;
}
