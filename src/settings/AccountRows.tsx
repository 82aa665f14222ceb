import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../account/profile';
import { usePlanStatus } from '../billing/usePlanStatus';
import { RowGroup } from '../ui/Card';
import { IconTile, InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, credits } = useProfile((profile) => profile);
  const { description } = usePlanStatus();
  return (
    <RowGroup>
      <ListRow
        title={displayName}
        subtitle={email}
        leading={<InitialsTile name={displayName} />}
        onPress={() => navigation.navigate('EditName')}
      />
      <ListRow
        title={t('settings.store')}
        subtitle={`${description} · ${t('registration.credits', { count: credits })}`}
        leading={<IconTile icon="flash" />}
        onPress={() => navigation.navigate('Store')}
      />
    </RowGroup>
  );
}
