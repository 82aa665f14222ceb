import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { ScopedStorage } from '../storage/ScopedStorage';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../theme/metrics';
import { Banner } from '../ui/Banner';

/** Leaves the screen's header buttons reachable. */
const TOP_OFFSET = 64;

/** Reports a failed write or a quarantined value, above whichever screen is open. */
export function StorageAlert({ storage }: { storage: ScopedStorage }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { hasFailedWrite, quarantinedKeys } = useStore(storage.problems);
  if (!hasFailedWrite && quarantinedKeys.length === 0) return null;
  return (
    <View style={[styles.alert, { top: top + TOP_OFFSET }]}>
      {hasFailedWrite ? (
        <Banner
          tone="danger"
          message={t('common.storage.failedWrite')}
          action={{ label: t('common.retry'), onPress: () => void storage.flush() }}
        />
      ) : (
        <Banner
          tone="warning"
          message={t('common.storage.quarantined')}
          action={{
            label: t('common.close'),
            onPress: () => storage.problems.setState({ quarantinedKeys: [] }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    borderRadius: RADIUS.input,
    boxShadow: FLOATING_SHADOW,
  },
});
