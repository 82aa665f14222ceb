import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataFacts } from '../settings/DataFacts';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function StoredDataScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.storedData.title')} />}>
      <DataFacts title={t('settings.storedData.nowhere')} facts={['password', 'tracking']} />
      <DataFacts title={t('settings.storedData.phone')} facts={['secrets', 'sessions']} />
      <DataFacts
        title={t('settings.storedData.server')}
        facts={['profile', 'studies', 'serverSession', 'browsers']}
      />
      <DataFacts title={t('settings.storedData.shared')} facts={['posts']} />
    </ScrollScreen>
  );
}
