import { getActivePlan, type Plan } from '@belfry/core/model/user';
import { getLocalDate } from '@belfry/core/time/localDate';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useProfile } from '../account/profile';
import { useNowMs } from '../ui/useNowMs';

/** The active plan, and a text that names the end of the current or last paid period. */
export function usePlanStatus(): { activePlan: Plan; description: string } {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const plan = useProfile((profile) => profile.plan);
  const planExpiresAt = useProfile((profile) => profile.planExpiresAt);
  const activePlan = getActivePlan({ plan, planExpiresAt }, useNowMs());

  const name = t(`billing.plans.${plan}`);
  if (planExpiresAt === null) {
    return { activePlan, description: t('billing.status.plan', { name }) };
  }
  const date = formatDate(getLocalDate(planExpiresAt, timeZone), 'shortWithYear');
  const key = activePlan === plan ? 'billing.status.until' : 'billing.status.ended';
  return { activePlan, description: t(key, { name, date }) };
}
