import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useRegistrationConnections } from '../registrationConnections';

/** Keeps the revocation of each authorization one tap away from the job list. */
export function ServerAccessRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useRegistrationConnections().filter(
    ({ serverAuthorized }) => serverAuthorized,
  );
  if (connections.length === 0) return null;
  return (
    <RowGroup>
      {connections.map(({ id, institution }) => (
        <ListRow
          key={id}
          icon="shield-checkmark-outline"
          title={t('registration.access.title')}
          subtitle={institution.name}
          onPress={() => navigation.navigate('ServerAccess', { connectionId: id })}
        />
      ))}
    </RowGroup>
  );
}
