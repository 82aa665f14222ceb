import { getOriginHost } from '@belfry/core/model/relayMessage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryPicker } from '../authenticator/EntryPicker';
import { VaultGate } from '../authenticator/vault/VaultGate';
import { useCodeRequests } from '../browserLink/codeRequests';
import { ExpiryGate } from '../browserLink/ExpiryGate';
import { MissingRequestState } from '../browserLink/MissingRequestState';
import { RequestSummary } from '../browserLink/RequestSummary';
import { useRequestReply } from '../browserLink/useRequestReply';
import type { ScreenProps } from '../navigation/types';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function CodeRequestScreen({ route }: ScreenProps<'CodeRequest'>): ReactNode {
  const { t } = useTranslation();
  const reply = useRequestReply();
  const request = useCodeRequests().requests.find(({ id }) => id === route.params.requestId);
  const header = <StackHeader title={t('browserLink.request.title')} dismissal="close" />;

  // The listener can report the request's deletion before the reply's response arrives.
  const missingRequestScreen = (
    <ScrollScreen header={header}>{!reply.isSending && <MissingRequestState />}</ScrollScreen>
  );

  if (request === undefined) return missingRequestScreen;
  return (
    <ExpiryGate expiresAt={request.expiresAt} fallback={missingRequestScreen}>
      <VaultGate header={header}>
        {(vault) => (
          <ScrollScreen
            header={header}
            footer={
              <Button
                label={t(`browserLink.request.${reply.isSending ? 'sending' : 'decline'}`)}
                variant="secondary"
                isLoading={reply.isSending}
                onPress={() => reply.sendRefusal(request)}
              />
            }
          >
            <RequestSummary request={request} />
            <EntryPicker
              vault={vault}
              host={getOriginHost(request.origin)}
              onPick={(entry, code) => reply.sendApproval(request, entry, code)}
            />
          </ScrollScreen>
        )}
      </VaultGate>
    </ExpiryGate>
  );
}
