import type { PairingOffer } from '@belfry/core/relay/pairingCode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PairingForm } from '../browserLink/PairingForm';
import { PairingScanner } from '../browserLink/PairingScanner';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function PairBrowserScreen(): ReactNode {
  const { t } = useTranslation();
  const [offer, setOffer] = useState<PairingOffer | null>(null);
  const header = <StackHeader title={t('browserLink.pair.title')} dismissal="close" />;
  if (offer !== null) return <PairingForm header={header} offer={offer} />;
  return (
    <ScrollScreen header={header}>
      <PairingScanner onOffer={setOffer} />
    </ScrollScreen>
  );
}
