import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../services/scopes';
import { SPACING } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { listEntries } from '../vault/entries';
import { dismissBackupReminder, useNeedsBackupReminder } from './backupReminder';

export function BackupOffer(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useNavigation();
  if (!useNeedsBackupReminder()) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="shield-outline" tone="warning" />}
        title={t('authenticator.offer.title')}
        subtitle={t('authenticator.offer.message')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('authenticator.offer.dismiss')}
          variant="text"
          isCompact
          onPress={() => dismissBackupReminder(device, listEntries(device))}
        />
        <Button
          label={t('authenticator.offer.accept')}
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ExportCodes')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingBottom: SPACING.gap,
  },
});
