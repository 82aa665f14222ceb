import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import type { ScreenProps } from '../navigation/types';
import { useTheme } from '../theme/theme';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { useCoveredTitle } from '../ui/useCoveredTitle';
import { listConnectedPortals } from '../university/connectedPortal';
import { ConnectionActions } from '../university/ConnectionActions';
import { useConnection, usePrimaryConnection } from '../university/connectionCollection';
import { ImportSummary } from '../university/ImportSummary';
import { MissingConnection } from '../university/MissingConnection';
import { PortalRows } from '../university/PortalRows';
import { UnsupportedFeaturesNote } from '../university/UnsupportedFeaturesNote';
import { useImportRefresh } from '../university/useImportRefresh';

export function ConnectionDetailScreen({ route }: ScreenProps<'ConnectionDetail'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const connection = useConnection(route.params.connectionId);
  const isPrimary = usePrimaryConnection() === connection;
  const zoneName = useFormatter(connection?.institution.timeZone).formatZoneName();
  const refresh = useImportRefresh(connection);
  const { headerTitle, onScroll } = useCoveredTitle(connection?.institution.name);
  if (connection === undefined) return <MissingConnection />;

  const canRefresh = listConnectedPortals(connection).length > 0;
  const refreshAction = { label: t('university.actions.refresh'), onPress: refresh.onRefresh };
  return (
    <ScrollScreen
      header={<StackHeader title={headerTitle} tint={colors.onGradient} />}
      headerColor={colors.gradientStart}
      refresh={canRefresh ? refresh : undefined}
      onScroll={onScroll}
      hero={
        <ImportSummary connection={connection}>
          <Text role="heading" variant="screenTitle" color="onGradient">
            {connection.institution.name}
          </Text>
          <Text variant="rowRegular" color="onGradientSecondary">
            {isPrimary ? `${t('university.detail.primary')} · ${zoneName}` : zoneName}
          </Text>
        </ImportSummary>
      }
    >
      <Section
        title={t('university.detail.portals')}
        action={canRefresh ? refreshAction : undefined}
      >
        <PortalRows connection={connection} />
      </Section>
      <UnsupportedFeaturesNote institution={connection.institution} />
      <ConnectionActions connection={connection} />
    </ScrollScreen>
  );
}
