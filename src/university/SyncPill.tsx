import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import { useIsOnline } from '../sync/useIsOnline';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TONES } from '../theme/tones';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNowMs } from '../ui/useNowMs';
import { useConnections } from './connectionCollection';
import { getOldestImportAt, hasProblem, usePortalStatuses } from './portalStatus';
import { useImportRefresh } from './useImportRefresh';

/** The age of the imported data, on a gradient. A tap imports. */
export function SyncPill(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormatter();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const { onRefresh } = useImportRefresh();
  const statuses = usePortalStatuses(useConnections());
  if (statuses.length === 0) return null;

  const isImporting = statuses.some((status) => status.isImporting);
  const isWarning = !isImporting && statuses.some(hasProblem);
  const { foreground, background } = TONES[isWarning ? 'warning' : 'onGradient'];
  const importAt = getOldestImportAt(statuses);
  const age = importAt === null ? t('university.status.neverImported') : formatAge(importAt, nowMs);
  const label = isImporting ? t('university.status.importing') : age;
  const onlineIcon = isWarning ? 'alert-circle-outline' : 'sync-outline';
  return (
    <Touchable
      aria-label={t('university.actions.refresh')}
      aria-valuetext={label}
      aria-busy={isImporting}
      onPress={onRefresh}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {isImporting ? (
          <ActivityIndicator color={colors[foreground]} style={styles.spinner} />
        ) : (
          <Icon
            name={isOnline ? onlineIcon : 'cloud-offline-outline'}
            size={15}
            color={foreground}
          />
        )}
        <Text
          variant="pill"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: 150, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.pill,
  },
  spinner: { width: 15, transform: [{ scale: 0.7 }] },
  label: { flexShrink: 1 },
});
