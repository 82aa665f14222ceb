import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../theme/tones';
import { Banner } from '../ui/Banner';
import type { StoreOutcome } from './purchases';

const OUTCOME_TONES = {
  purchased: 'success',
  restored: 'success',
  cancelled: 'neutral',
  nothing_to_restore: 'neutral',
  pending: 'info',
  undelivered: 'warning',
  other_account: 'warning',
  failed: 'danger',
  not_verified: 'danger',
} satisfies Record<StoreOutcome, Tone>;

interface OutcomeBannerProps {
  outcome: StoreOutcome;
  onDismiss: () => void;
}

export function OutcomeBanner({ outcome, onDismiss }: OutcomeBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      message={t(`billing.outcomes.${outcome}.message`)}
      detail={t(`billing.outcomes.${outcome}.detail`)}
      action={{ label: t('billing.dismiss'), onPress: onDismiss }}
    />
  );
}
