import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { showToast } from '../ui/toast';
import { SignInFlow } from '../university/connect/SignInFlow';
import { hasSignIn } from '../university/connectedPortal';
import { useConnection } from '../university/connectionCollection';
import { MissingConnection } from '../university/MissingConnection';
import { needsSignIn, usePortalStatuses } from '../university/portalStatus';

export function PortalSignInScreen({ navigation, route }: ScreenProps<'PortalSignIn'>): ReactNode {
  const { t } = useTranslation();
  const { connectionId, portalKind } = route.params;
  const connection = useConnection(connectionId);
  const portals = usePortalStatuses(connection ? [connection] : [])
    .filter(hasSignIn)
    .filter(({ portal }) => portalKind === undefined || portal.kind === portalKind);
  if (portals.length === 0) return <MissingConnection />;
  return (
    <SignInFlow
      targets={portals.some(needsSignIn) ? portals.filter(needsSignIn) : portals}
      onFinish={() => {
        navigation.pop();
        showToast(t('university.signIn.done'));
      }}
    />
  );
}
