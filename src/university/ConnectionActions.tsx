import { findRegistrationPortal } from '@belfry/core/connectors/registry';
import type { Connection } from '@belfry/core/model/connection';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProfile } from '../account/profile';
import { useAccount } from '../services/scopes';
import { RowGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { FILE_PORTAL_KIND, findCalendarKind } from './connectedPortal';
import { usePrimaryConnection } from './connectionCollection';
import { removeConnection } from './connections';

function getServerStatus({
  serverAuthorized,
  serverSession,
}: Connection): 'on' | 'off' | 'expired' {
  if (serverSession?.status === 'expired') return 'expired';
  return serverAuthorized ? 'on' : 'off';
}

function RemoveRow({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = connection.institution;
  const remove = useAsyncAction(async () => {
    await removeConnection(account, connection).finally(() => setIsConfirming(false));
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('university.detail.removed', { name }));
  });
  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('university.detail.remove')}
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('university.detail.removeTitle')}
        message={t('university.detail.removeMessage', { name })}
        confirmLabel={t('university.detail.removeConfirm')}
        isDestructive
        isLoading={remove.isRunning}
        onConfirm={remove.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ConnectionActions({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const connectionId = connection.id;
  const isPrimary = usePrimaryConnection()?.id === connectionId;
  const calendarKind = findCalendarKind(connection);
  return (
    <RowGroup>
      {findRegistrationPortal(connection.institution) && (
        <ListRow
          icon="cloud-outline"
          title={t('university.detail.serverAccess')}
          subtitle={t(`university.detail.serverStatus.${getServerStatus(connection)}`)}
          onPress={() => navigation.navigate('ServerAccess', { connectionId })}
        />
      )}
      {calendarKind && (
        <ListRow
          icon="swap-horizontal-outline"
          title={t(
            `university.detail.${calendarKind === FILE_PORTAL_KIND ? 'replaceFile' : 'replaceLink'}`,
          )}
          onPress={() => navigation.navigate('ReplaceCalendar', { connectionId })}
        />
      )}
      {!isPrimary && (
        <ListRow
          icon="star-outline"
          title={t('university.detail.makePrimary')}
          subtitle={t('university.detail.makePrimaryHint')}
          trailing={null}
          onPress={() =>
            updateProfile(account, { 'preferences.primaryConnectionId': connectionId })
          }
        />
      )}
      <RemoveRow connection={connection} />
    </RowGroup>
  );
}
