import type { PushPayload, StoredNotification } from '@belfry/core/model/push';
import { useLinkTo } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import { useAccount } from '../services/scopes';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Dot } from '../ui/Dot';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNowMs } from '../ui/useNowMs';
import { APP_LINK_PREFIX } from './appLinks';
import { describePush } from './describePush';
import { markAsRead } from './receivedNotifications';

const TILES: Record<PushPayload['type'], ComponentProps<typeof IconTile>> = {
  job_result: { icon: 'flash-outline' },
  job_check_failed: { icon: 'flash-off-outline', tone: 'warning' },
  session_expired: { icon: 'school-outline', tone: 'warning' },
  import_changes: { icon: 'swap-horizontal', tone: 'info' },
  reply: { icon: 'chatbubble-outline' },
  code_request: { icon: 'key-outline' },
};

export function NotificationRow({ notification }: { notification: StoredNotification }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const linkTo = useLinkTo();
  const { payload, sentAt, read } = notification;
  const { title, body, link } = describePush(t, payload);
  const age = useFormatter().formatAge(sentAt, useNowMs());
  const label = [title, body, age].join(', ');

  function openNotification(): void {
    if (!read) markAsRead(account, [notification]);
    linkTo(link.replace(APP_LINK_PREFIX, '/'));
  }

  return (
    <Touchable
      aria-label={read ? label : t('notifications.unreadLabel', { label })}
      onPress={openNotification}
      style={styles.row}
    >
      <IconTile {...TILES[payload.type]} />
      <View style={styles.texts}>
        <Text variant={read ? 'rowRegular' : 'row'}>{title}</Text>
        <Text variant="secondary" color={read ? 'textSecondary' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" color="textSecondary">
          {age}
        </Text>
      </View>
      {!read && <Dot size={10} color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.card },
  texts: { flex: 1, gap: 2 },
});
