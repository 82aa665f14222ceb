import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

/** The screen for a link to a connection that was removed. */
export function MissingConnection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="school-outline"
        title={t('university.detail.missingTitle')}
        message={t('university.detail.missingMessage')}
        action={{
          label: t('university.actions.add'),
          onPress: () => navigation.navigate('UniversityConnect'),
        }}
      />
    </ScrollScreen>
  );
}
