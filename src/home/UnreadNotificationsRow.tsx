import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describePush } from '../notifications/describePush';
import { useReceivedNotifications } from '../notifications/receivedNotifications';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** A push cannot wake a closed app, so this row is the only sign of one that was sent meanwhile. */
export function UnreadNotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unread } = useReceivedNotifications();
  const [newest] = unread;
  if (newest === undefined) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('home.unreadNotifications', { count: unread.length })}
        subtitle={describePush(t, newest.payload).title}
        leading={<IconTile icon="notifications" tone="info" />}
        onPress={() => navigation.navigate('Notifications')}
      />
    </RowGroup>
  );
}
