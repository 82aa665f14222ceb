import { getOriginHost, type CodeRequest } from '@belfry/core/model/relayMessage';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getEntryFullName } from '../authenticator/entryNames';
import { linkHost, type AuthEntry } from '../authenticator/vault/entries';
import { useAccount } from '../services/scopes';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { declineRequest, sendCode } from './browserCommands';

interface RequestReply {
  sendApproval: (request: CodeRequest, entry: AuthEntry, code: string) => void;
  sendRefusal: (request: CodeRequest) => void;
  isSending: boolean;
}

/** Both replies close the screen once the server has accepted them. */
export function useRequestReply(): RequestReply {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const approval = useAsyncAction(async (request: CodeRequest, entry: AuthEntry, code: string) => {
    const { id: requestId, browserId, browserName, origin } = request;
    const payload = { code, entryName: getEntryFullName(t, entry), origin };
    const response = await sendCode(account, { browserId, requestId }, payload);
    if (!response.ok) return showToast(t(`browserLink.refusals.${response.refusal}`));
    showToast(t('browserLink.request.sent', { name: browserName }));
    closeScreen();
    await linkHost(account.device, entry, getOriginHost(origin));
  });

  const refusal = useAsyncAction(async (request: CodeRequest) => {
    await declineRequest(account, request);
    closeScreen();
  });

  return {
    sendApproval: approval.run,
    sendRefusal: refusal.run,
    isSending: approval.isRunning || refusal.isRunning,
  };
}
