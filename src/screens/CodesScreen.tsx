import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodesHeaderActions } from '../authenticator/list/CodesHeaderActions';
import { CodesOverview } from '../authenticator/list/CodesOverview';
import { VaultGate } from '../authenticator/vault/VaultGate';
import { BrowserLinkCard } from '../browserLink/BrowserLinkCard';
import { CodeRequestBanners } from '../browserLink/CodeRequestBanners';
import { useSendCodeActions } from '../browserLink/useSendCodeActions';
import { TabHeader } from '../ui/TabHeader';

export function CodesScreen(): ReactNode {
  const { t } = useTranslation();
  const getSendActions = useSendCodeActions();
  const header = (
    <TabHeader title={t('authenticator.title')} subtitle={t('authenticator.subtitle')}>
      <CodesHeaderActions />
    </TabHeader>
  );
  return (
    <VaultGate header={header}>
      {(vault) => (
        <CodesOverview
          vault={vault}
          header={header}
          notice={<CodeRequestBanners />}
          footer={<BrowserLinkCard />}
          getExtraActions={(entry) => getSendActions(entry, vault.getCode)}
        />
      )}
    </VaultGate>
  );
}
