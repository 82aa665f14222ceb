import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceHero } from '../billing/BalanceHero';
import { OutcomeBanner } from '../billing/OutcomeBanner';
import { StoreOffers } from '../billing/StoreOffers';
import { StoreUnavailable } from '../billing/StoreUnavailable';
import { useCheckout } from '../billing/useCheckout';
import { useServices } from '../services/scopes';
import { useTheme } from '../theme/theme';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function StoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const checkout = useCheckout();
  const { outcome, dismissOutcome } = checkout;
  return (
    <ScrollScreen
      header={<StackHeader title={t('billing.title')} tint={colors.onGradient} />}
      headerColor={colors.gradientStart}
      hero={<BalanceHero />}
      footer={outcome && <OutcomeBanner outcome={outcome} onDismiss={dismissOutcome} />}
    >
      {billing ? <StoreOffers billing={billing} checkout={checkout} /> : <StoreUnavailable />}
    </ScrollScreen>
  );
}
