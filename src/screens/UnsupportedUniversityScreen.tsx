import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function UnsupportedUniversityScreen({
  navigation,
  route,
}: ScreenProps<'UnsupportedUniversity'>): ReactNode {
  const { t } = useTranslation();
  const { institution } = route.params;
  return (
    <ScrollScreen header={<StackHeader title={institution.name} />}>
      <EmptyState
        icon="school-outline"
        title={t('university.connect.notSupported')}
        message={t('university.connect.notSupportedMessage', { name: institution.name })}
        action={{
          label: t('university.connect.useCalendar'),
          onPress: () => navigation.navigate('UnlistedUniversity', { institution }),
        }}
        secondaryAction={{
          label: t('university.connect.chooseAnother'),
          onPress: () => navigation.goBack(),
        }}
      />
    </ScrollScreen>
  );
}
