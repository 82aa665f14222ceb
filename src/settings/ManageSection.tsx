import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function ManageSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.manage')}>
      <RowGroup>
        <ListRow
          icon="flash-outline"
          title={t('settings.destinations.Jobs')}
          onPress={() => navigation.navigate('Jobs')}
        />
        <ListRow
          icon="library-outline"
          title={t('settings.destinations.Courses')}
          onPress={() => navigation.navigate('Courses')}
        />
        <ListRow
          icon="eye-off-outline"
          title={t('settings.destinations.HiddenItems')}
          onPress={() => navigation.navigate('HiddenItems')}
        />
        <ListRow
          icon="laptop-outline"
          title={t('settings.destinations.BrowserLink')}
          onPress={() => navigation.navigate('BrowserLink')}
        />
        <ListRow
          icon="ban-outline"
          title={t('settings.destinations.BlockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="file-tray-outline"
          title={t('settings.destinations.Notifications')}
          onPress={() => navigation.navigate('Notifications')}
        />
      </RowGroup>
    </Section>
  );
}
