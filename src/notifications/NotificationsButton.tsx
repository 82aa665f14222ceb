import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { Dot } from '../ui/Dot';
import { IconButton } from '../ui/IconButton';
import { useReceivedNotifications } from './receivedNotifications';

/** A header bell with an unread mark. */
export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useReceivedNotifications().unread.length;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="outlined"
        label={count > 0 ? t('notifications.titleWithUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View style={styles.mark}>
          <Dot size={12} color={colors.danger} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 1, right: 1, pointerEvents: 'none' },
});
