import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { usePrimaryConnection } from '../university/connectionCollection';

/** For a student without a connection on which the bot can register. */
export function NoConnectionState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const university = usePrimaryConnection()?.institution.name;
  const texts =
    university === undefined
      ? {
          title: t('registration.list.notConnectedTitle'),
          message: t('registration.list.notConnectedMessage'),
        }
      : {
          title: t('registration.list.unsupportedTitle'),
          message: t('registration.card.unsupported', { university }),
        };
  return (
    <EmptyState
      {...texts}
      icon="school-outline"
      action={{
        label: t('registration.list.connect'),
        onPress: () => navigation.navigate('UniversityConnect'),
      }}
    />
  );
}
