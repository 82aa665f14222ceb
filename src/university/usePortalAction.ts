import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../ui/Button';
import { hasSignIn } from './connectedPortal';
import type { PortalStatus } from './portalStatus';
import { useImportRefresh } from './useImportRefresh';

/** What the student can do about the portal's status; undefined when it needs nothing. */
export function usePortalAction(status: PortalStatus): Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connection, portal, sessionStatus, importFailure } = status;
  const { onRefresh } = useImportRefresh(connection);
  const connectionId = connection.id;
  const openPortal = (): void =>
    navigation.navigate('PortalSignIn', { connectionId, portalKind: portal.kind });

  if (sessionStatus === 'active') {
    if (importFailure === null || status.isImporting) return undefined;
    return importFailure === 'action_required'
      ? { label: t('university.actions.openPortal'), onPress: openPortal }
      : { label: t('common.retry'), onPress: onRefresh };
  }
  if (!hasSignIn(status)) {
    const onPress = (): void => navigation.navigate('ReplaceCalendar', { connectionId });
    return { label: t('university.actions.addLink'), onPress };
  }
  const label = t(`university.actions.${sessionStatus}`);
  if (sessionStatus === 'skipped') return { label, onPress: openPortal };
  return { label, onPress: () => navigation.navigate('PortalSignIn', { connectionId }) };
}
