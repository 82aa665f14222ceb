import { useTranslation } from 'react-i18next';

import { getEntryFullName } from '../authenticator/entryNames';
import type { CodeReader } from '../authenticator/vault/createCodeReader';
import type { AuthEntry } from '../authenticator/vault/entries';
import { useAccount } from '../services/scopes';
import type { MenuAction } from '../ui/ActionMenu';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { sendCode } from './browserCommands';
import { usePairedBrowsers } from './pairedBrowsers';

/** Returns a function that lists an entry's "Send to" actions, one for each active browser. */
export function useSendCodeActions(): (entry: AuthEntry, getCode: CodeReader) => MenuAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: browsers = [] } = usePairedBrowsers();

  const send = useAsyncAction(async (browserId: string, entry: AuthEntry, getCode: CodeReader) => {
    const code = getCode(entry, account.services.clock.getNowMs());
    if (code === null) return showToast(t('authenticator.list.damaged'));
    const payload = { code, entryName: getEntryFullName(t, entry), origin: null };
    const response = await sendCode(account, { browserId, requestId: null }, payload);
    showToast(
      t(response.ok ? 'browserLink.send.done' : `browserLink.refusals.${response.refusal}`),
    );
  });

  return (entry, getCode) =>
    browsers
      .filter((browser) => browser.status === 'active')
      .map(({ id, name }) => ({
        label: t('browserLink.send.action', { name }),
        icon: 'laptop-outline',
        onPress: () => send.run(id, entry, getCode),
      }));
}
