import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { useOpenCommunity } from '../communities/openCommunity';

export function OpenReportsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, openReports } = useOpenCommunity();
  const count = openReports.values?.length ?? 0;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="flag-outline"
      message={t('discussions.moderation.openReportCount', { count })}
      action={{
        label: t('discussions.moderation.review'),
        onPress: () => navigation.navigate('Moderation', { communityId: community.id }),
      }}
    />
  );
}
