import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { AccessTerms } from '../registration/access/AccessTerms';
import { AuthorizeAction } from '../registration/access/AuthorizeAction';
import { RevokeAction } from '../registration/access/RevokeAction';
import { NoConnectionState } from '../registration/NoConnectionState';
import { useAccessProblem } from '../registration/readiness';
import { ServerReadyBanner } from '../registration/ReadinessBanner';
import { useRegistrationConnection } from '../registration/registrationConnections';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function ServerAccessScreen({ route }: ScreenProps<'ServerAccess'>): ReactNode {
  const { t } = useTranslation();
  const { connectionId } = route.params;
  const connection = useRegistrationConnection(connectionId);
  const isReady = useAccessProblem('server', connectionId) === null;
  const footer = connection && (
    <>
      {isReady ? <ServerReadyBanner /> : <AuthorizeAction connection={connection} />}
      {connection.serverAuthorized && <RevokeAction connectionId={connectionId} />}
    </>
  );
  return (
    <ScrollScreen
      header={<StackHeader title={t('registration.access.title')} dismissal="close" />}
      footer={footer}
    >
      {connection ? <AccessTerms connection={connection} /> : <NoConnectionState />}
    </ScrollScreen>
  );
}
