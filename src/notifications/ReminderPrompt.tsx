import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { useProfile } from '../account/profile';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { createValueStore } from '../storage/createValueStore';
import { SPACING } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useNotificationPermission } from './useNotificationPermission';

const getPromptStore = memoizeByScope((account: AccountScope) =>
  createValueStore(account.storage, {
    key: 'reminderPrompt',
    schema: z.object({ isDismissed: z.boolean() }),
    initialState: { isDismissed: false },
  }),
);

/** Explains reminders before the system asks for permission, until granted or dismissed. */
export function ReminderPrompt(): ReactNode {
  const { t } = useTranslation();
  const promptStore = getPromptStore(useAccount());
  const { isDismissed } = useStore(promptStore);
  const isEnabled = useProfile(({ preferences }) => preferences.notifications.deadlines);
  const { permission, requestPermission } = useNotificationPermission();
  if (isDismissed || !isEnabled || permission === undefined || permission === 'granted') {
    return null;
  }

  const isBlocked = permission === 'blocked';
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="notifications-outline" />
        <View style={styles.texts}>
          <Text variant="row">{t('reminders.prompt.title')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(isBlocked ? 'reminders.prompt.blocked' : 'reminders.prompt.message')}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          isCompact
          label={t('reminders.prompt.dismiss')}
          onPress={() => promptStore.setState({ isDismissed: true })}
        />
        <Button
          variant="tonal"
          isCompact
          label={t(isBlocked ? 'common.openSettings' : 'reminders.prompt.allow')}
          onPress={requestPermission}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
