import { MAX_BROWSER_COUNT_BY_PLAN, outranksPlan } from '@belfry/core/model/plans';
import { PRODUCT_CONTENTS } from '@belfry/core/model/products';
import type { Plan } from '@belfry/core/model/user';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import type { OfferProps } from './CreditPackRow';
import { usePlanStatus } from './usePlanStatus';

function listFeatures(t: TFunction, plan: Plan, credits: number): string[] {
  if (plan === 'free') return [t('billing.features.studies'), t('billing.features.authenticator')];
  return [
    ...(credits > 0 ? [t('billing.features.credits', { credits })] : []),
    t('billing.features.browsers', { count: MAX_BROWSER_COUNT_BY_PLAN[plan] }),
    t('billing.features.autofill'),
  ];
}

export function PlanCard({
  plan,
  product,
  isPurchasing,
  onPurchase,
}: OfferProps & { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activePlan } = usePlanStatus();
  const { id, price, period } = product;
  const name = t(`billing.plans.${plan}`);
  const isCurrent = plan === activePlan;
  return (
    <Card style={isCurrent && styles.current}>
      <View style={[styles.row, styles.header]}>
        <Text role="heading" variant="cardTitle">
          {name}
        </Text>
        {isCurrent && <Pill label={t('billing.currentPlan')} tone="primary" />}
        <Text variant="row" align="right" style={styles.price}>
          {period === null ? price : t(`billing.pricePer.${period}`, { price })}
        </Text>
      </View>
      {listFeatures(t, plan, PRODUCT_CONTENTS[id].credits).map((feature) => (
        <View key={feature} style={styles.row}>
          <Icon name="checkmark" color="primary" />
          <Text variant="rowRegular" style={styles.feature}>
            {feature}
          </Text>
        </View>
      ))}
      {outranksPlan(plan, activePlan) && (
        <Button
          variant={plan === 'pro' ? 'primary' : 'tonal'}
          isCompact
          label={isPurchasing ? t('billing.purchasing') : t('billing.subscribe', { name })}
          isLoading={isPurchasing}
          onPress={onPurchase}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  current: { borderColor: colors.primary },
  row: { flexDirection: 'row', gap: SPACING.small },
  header: { alignItems: 'center', flexWrap: 'wrap' },
  price: { flexGrow: 1 },
  feature: { flex: 1 },
  action: { marginTop: SPACING.tiny },
}));
