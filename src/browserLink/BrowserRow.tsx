import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import { useAccount } from '../services/scopes';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { ActionMenu } from '../ui/ActionMenu';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useNowMs } from '../ui/useNowMs';
import { revokeBrowser } from './browserCommands';
import type { BrowserStatus, BrowserWithStatus } from './pairedBrowsers';

const TONE_BY_STATUS: Record<BrowserStatus, Tone> = {
  active: 'success',
  inactive: 'neutral',
  unverified: 'warning',
};

export function BrowserRow({ browser }: { browser: BrowserWithStatus }): ReactNode {
  const { id, name, status, pairedAt } = browser;
  const { t } = useTranslation();
  const account = useAccount();
  const day = useFormatter().formatRelativeDay(pairedAt, useNowMs());
  const [isConfirming, setIsConfirming] = useState(false);
  const revoke = useAsyncAction(() =>
    revokeBrowser(account, id).finally(() => setIsConfirming(false)),
  );
  return (
    <View style={styles.row}>
      <IconTile icon="laptop-outline" tone={status === 'active' ? 'primary' : 'neutral'} />
      <View style={styles.texts}>
        <Text variant="row">{name}</Text>
        <View style={styles.details}>
          <Pill label={t(`browserLink.status.${status}`)} tone={TONE_BY_STATUS[status]} />
          <Text variant="secondary" color="textSecondary">
            {t('browserLink.list.pairedAt', { day })}
          </Text>
        </View>
      </View>
      <ActionMenu
        label={t('browserLink.list.options', { name })}
        actions={[
          {
            label: t('browserLink.revoke.action'),
            icon: 'unlink-outline',
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('browserLink.revoke.title')}
        message={t('browserLink.revoke.message', { name })}
        confirmLabel={t('browserLink.revoke.confirm')}
        isDestructive
        isLoading={revoke.isRunning}
        onConfirm={revoke.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.card,
    paddingRight: SPACING.tiny,
  },
  texts: { flex: 1, gap: SPACING.tiny },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
});
