import { MAX_BROWSER_COUNT_BY_PLAN } from '@belfry/core/model/plans';
import type { Plan } from '@belfry/core/model/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../sync/useIsOnline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { BrowserRow } from './BrowserRow';
import type { BrowserWithStatus } from './pairedBrowsers';

interface BrowserListProps {
  browsers: BrowserWithStatus[];
  plan: Plan;
}

/** The button that pairs another browser, or the reason why the plan allows none. */
function PairingControl({ browsers, plan }: BrowserListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxCount = MAX_BROWSER_COUNT_BY_PLAN[plan];
  const storeAction = {
    label: t('browserLink.gate.action'),
    onPress: () => navigation.navigate('Store'),
  };

  if (plan === 'free') {
    return (
      <>
        <Banner
          tone="warning"
          message={t('browserLink.list.planEnded')}
          detail={t('browserLink.list.planEndedDetail')}
        />
        <Button {...storeAction} />
      </>
    );
  }
  if (browsers.length >= maxCount) {
    return (
      <Banner
        tone="neutral"
        message={t('browserLink.list.limit', { count: maxCount })}
        action={plan === 'lite' ? storeAction : undefined}
      />
    );
  }
  return (
    <Button
      label={t('browserLink.pair.title')}
      icon="qr-code-outline"
      onPress={() => navigation.navigate('PairBrowser')}
    />
  );
}

export function BrowserList({ browsers, plan }: BrowserListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('browserLink.list.offline')}
        />
      )}
      <Section title={t('browserLink.list.title')}>
        <RowGroup>
          {browsers.map((browser) => (
            <BrowserRow key={browser.id} browser={browser} />
          ))}
        </RowGroup>
      </Section>
      {browsers.some((browser) => browser.status === 'unverified') && (
        <Banner tone="warning" message={t('browserLink.refusals.unverified')} />
      )}
      <PairingControl browsers={browsers} plan={plan} />
    </>
  );
}
