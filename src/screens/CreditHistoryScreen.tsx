import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerRow } from '../billing/LedgerRow';
import { useLedger } from '../billing/useLedger';
import type { ScreenProps } from '../navigation/types';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LiveState } from '../ui/LiveState';
import { Screen, ScrollScreen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StackHeader } from '../ui/StackHeader';
import { useNowMs } from '../ui/useNowMs';

export function CreditHistoryScreen({ navigation }: ScreenProps<'CreditHistory'>): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const ledger = useLedger();
  const entries = ledger.values ?? [];
  const header = <StackHeader title={t('billing.history.title')} />;
  if (entries.length === 0) {
    return (
      <ScrollScreen header={header}>
        {ledger.values === undefined ? (
          <LiveState status={ledger} />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title={t('billing.history.emptyTitle')}
            message={t('billing.history.emptyMessage')}
            action={{ label: t('billing.history.backToStore'), onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <LedgerRow entry={item} nowMs={nowMs} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
