import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanStatus } from '../billing/usePlanStatus';
import { BrowserLinkHelp } from '../browserLink/BrowserLinkHelp';
import { BrowserList } from '../browserLink/BrowserList';
import { usePairedBrowsers } from '../browserLink/pairedBrowsers';
import { PlanGate } from '../browserLink/PlanGate';
import type { ScreenProps } from '../navigation/types';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ScrollScreen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StackHeader } from '../ui/StackHeader';

export function BrowserLinkScreen({ navigation }: ScreenProps<'BrowserLink'>): ReactNode {
  const { t } = useTranslation();
  const plan = usePlanStatus().activePlan;
  const { data: browsers, error, isLoading, refetch } = usePairedBrowsers();

  function renderContent(): ReactNode {
    if (browsers?.length) return <BrowserList browsers={browsers} plan={plan} />;
    if (plan === 'free') return <PlanGate />;
    if (isLoading) return <SkeletonRows rowCount={2} />;
    if (browsers === undefined) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return (
      <EmptyState
        icon="laptop-outline"
        title={t('browserLink.empty.title')}
        message={t('browserLink.empty.message')}
        action={{
          label: t('browserLink.pair.title'),
          onPress: () => navigation.navigate('PairBrowser'),
        }}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('browserLink.title')} />}>
      {renderContent()}
      <BrowserLinkHelp />
    </ScrollScreen>
  );
}
