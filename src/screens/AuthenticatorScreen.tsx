import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodesHeaderActions } from '../authenticator/list/CodesHeaderActions';
import { CodesOverview } from '../authenticator/list/CodesOverview';
import { VaultGate } from '../authenticator/vault/VaultGate';
import { StackHeader } from '../ui/StackHeader';

/** The codes outside the tabs. It needs no account. */
export function AuthenticatorScreen(): ReactNode {
  const { t } = useTranslation();
  const header = (
    <StackHeader title={t('authenticator.title')}>
      <CodesHeaderActions />
    </StackHeader>
  );
  return (
    <VaultGate header={header}>
      {(vault) => <CodesOverview vault={vault} header={header} />}
    </VaultGate>
  );
}
