import type { Connection } from '@belfry/core/model/connection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../theme/metrics';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FILE_PORTAL_KIND } from './connectedPortal';
import { describeFailure, getPortalName } from './describePortal';
import { getPortalIcon } from './portalIcons';
import { usePortalStatuses, type PortalStatus } from './portalStatus';
import { PortalStatusPill } from './PortalStatusPill';
import { useDataAge } from './useDataAge';
import { usePortalAction } from './usePortalAction';

function PortalRow({ status }: { status: PortalStatus }): ReactNode {
  const { t } = useTranslation();
  const dataAge = useDataAge(status.lastImportAt);
  const action = usePortalAction(status);
  const { isImporting, importFailure, sessionStatus } = status;
  return (
    <>
      <ListRow
        title={getPortalName(t, status)}
        subtitle={isImporting ? t('university.status.importing') : dataAge}
        leading={<IconTile icon={getPortalIcon(status.portal)} />}
        trailing={
          isImporting ? <ActivityIndicator size={20} /> : <PortalStatusPill status={status} />
        }
      />
      {action && (
        <View style={styles.problem}>
          {sessionStatus === 'active' && importFailure !== null && (
            <Text variant="secondary" color="warning">
              {describeFailure(t, status, importFailure)}
            </Text>
          )}
          <Button {...action} variant="tonal" isCompact />
        </View>
      )}
    </>
  );
}

function FileRow({ lastImportAt }: { lastImportAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const dataAge = useDataAge(lastImportAt);
  return (
    <ListRow
      title={t('university.calendarFile')}
      subtitle={dataAge}
      leading={<IconTile icon="document-text-outline" />}
    />
  );
}

/** Each source of a connection, with its status, its data's age and the action that it needs. */
export function PortalRows({ connection }: { connection: Connection }): ReactNode {
  const statuses = usePortalStatuses([connection]);
  const fileState = connection.portals[FILE_PORTAL_KIND];
  return (
    <RowGroup>
      {statuses.map((status) => (
        <PortalRow key={status.portal.kind} status={status} />
      ))}
      {fileState && <FileRow lastImportAt={fileState.lastImportAt} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.small, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
