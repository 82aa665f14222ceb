import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationRow } from '../notifications/NotificationRow';
import { markAsRead, useReceivedNotifications } from '../notifications/receivedNotifications';
import { useAccount } from '../services/scopes';
import { SPACING } from '../theme/metrics';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { LiveState } from '../ui/LiveState';
import { Screen, ScrollScreen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StackHeader } from '../ui/StackHeader';
import { StaleDataBanner } from '../ui/StaleDataBanner';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { values: notifications, unread, ...status } = useReceivedNotifications();
  const header = (
    <StackHeader title={t('notifications.title')}>
      {unread.length > 0 && (
        <IconButton
          icon="checkmark-done"
          variant="outlined"
          label={t('notifications.markAllRead')}
          onPress={() => markAsRead(account, unread)}
        />
      )}
    </StackHeader>
  );

  if (!notifications?.length) {
    return (
      <ScrollScreen header={header}>
        {notifications !== undefined && <StaleDataBanner status={status} />}
        {notifications === undefined ? (
          <LiveState status={status} />
        ) : (
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        data={notifications}
        keyExtractor={({ payload }) => payload.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={<StaleDataBanner status={status} style={styles.banner} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.gap } });
