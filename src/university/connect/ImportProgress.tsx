import type { Connection } from '@belfry/core/model/connection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ScrollScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportSummary, useImportedIds } from '../ImportSummary';
import { PortalRows } from '../PortalRows';
import { hasProblem, usePortalStatuses, type PortalStatus } from '../portalStatus';
import { UnsupportedFeaturesNote } from '../UnsupportedFeaturesNote';

function getPhase(statuses: PortalStatus[]): 'importing' | 'failed' | 'done' {
  if (statuses.some((status) => status.awaitsImport || status.isImporting)) return 'importing';
  return statuses.some(hasProblem) ? 'failed' : 'done';
}

/** The screen that follows a connection's first import. */
export function ImportProgress({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const phase = getPhase(usePortalStatuses([connection]));
  const isEmpty = Object.values(useImportedIds(connection)).every((ids) => ids.length === 0);
  const { permission, requestPermission } = useNotificationPermission();

  const hero = (
    <ImportSummary connection={connection}>
      <View style={styles.badge}>
        {phase === 'importing' ? (
          <ActivityIndicator size={40} color={colors.onGradient} />
        ) : (
          <Icon name={phase === 'done' ? 'checkmark' : 'alert'} size={48} color="onGradient" />
        )}
      </View>
      <Text
        role="heading"
        aria-live="polite"
        variant="screenTitle"
        color="onGradient"
        align="center"
      >
        {t(`university.progress.${phase}Title`)}
      </Text>
      <Text color="onGradientSecondary" align="center">
        {connection.institution.name}
      </Text>
    </ImportSummary>
  );
  const footer = (
    <Button
      variant={phase === 'importing' ? 'secondary' : 'primary'}
      label={t(`university.progress.${phase === 'importing' ? 'background' : 'finish'}`)}
      onPress={onClose}
    />
  );
  return (
    <ScrollScreen headerColor={colors.gradientStart} hero={hero} footer={footer}>
      <PortalRows connection={connection} />
      {phase === 'done' && isEmpty && (
        <Banner tone="neutral" message={t('university.progress.empty')} />
      )}
      <UnsupportedFeaturesNote institution={connection.institution} />
      {permission === 'requestable' && (
        <Banner
          tone="info"
          icon="notifications-outline"
          message={t('university.progress.notifications')}
          action={{
            label: t('university.progress.allowNotifications'),
            onPress: requestPermission,
          }}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 40,
    marginBottom: SPACING.screen,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.gradientOverlay,
  },
}));
