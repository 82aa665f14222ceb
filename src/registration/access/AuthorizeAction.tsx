import type { AuthorizeResponse } from '@belfry/core/model/serverAccess';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { handOverSession } from '../../university/portalSessions';
import { useHasPhoneSession } from '../phoneSession';
import { toConnectedPortal, type RegistrationConnection } from '../registrationConnections';
import { usePortalSignIn } from '../usePortalSignIn';

/** The server gets this phone's session, so a phone without one signs in first. */
export function AuthorizeAction({ connection }: { connection: RegistrationConnection }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const hasSession = useHasPhoneSession(connection);
  const openSignIn = usePortalSignIn(connection.id);
  const [response, setResponse] = useState<AuthorizeResponse | null>(null);
  const authorization = useAsyncAction(async () => {
    setResponse(null);
    if (!hasSession) return openSignIn();
    const result = await handOverSession(account, toConnectedPortal(connection));
    if (!result.ok) return setResponse(result);
    showToast(t('registration.access.allowed'));
    if (navigation.isFocused()) navigation.goBack();
  });
  const portal = connection.registrationPortal.connector.displayName;

  return (
    <>
      {!hasSession && <Banner tone="warning" message={t('registration.access.signInFirst')} />}
      {hasSession && response?.ok === false && (
        <Banner tone="danger" message={t(`registration.access.refusals.${response.refusal}`)} />
      )}
      <Button
        label={
          hasSession ? t('registration.access.allow') : t('registration.access.signIn', { portal })
        }
        isLoading={authorization.isRunning}
        onPress={authorization.run}
      />
    </>
  );
}
