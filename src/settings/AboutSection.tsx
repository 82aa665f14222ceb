import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/scopes';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.storedData.title')}
          onPress={() => navigation.navigate('StoredData')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.version')}
          value={appVersion}
        />
      </RowGroup>
      <Text variant="secondary" color="textSecondary">
        {t('settings.independence')}
      </Text>
    </Section>
  );
}
