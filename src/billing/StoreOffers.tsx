import { PRODUCT_CONTENTS, productIdSchema } from '@belfry/core/model/products';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Billing, Product } from '../services/billing';
import { useServices } from '../services/scopes';
import { assertOnline } from '../sync/callFunction';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ErrorState } from '../ui/ErrorState';
import { Section } from '../ui/Section';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { CreditPackRow, type OfferProps } from './CreditPackRow';
import { PlanCard } from './PlanCard';
import { StoreUnavailable } from './StoreUnavailable';
import type { Checkout } from './useCheckout';

function sortProducts(products: Product[]): Product[] {
  return productIdSchema.options.flatMap((id) => products.filter((product) => product.id === id));
}

interface StoreOffersProps {
  billing: Billing;
  checkout: Checkout;
}

export function StoreOffers({ billing, checkout }: StoreOffersProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const {
    data: products,
    error,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      assertOnline(services);
      return sortProducts(await billing.getProducts());
    },
  });
  if (products === undefined) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />;
  }
  if (products.length === 0) return <StoreUnavailable />;

  const getOfferProps = (product: Product): OfferProps => ({
    product,
    isPurchasing: checkout.runningRequest === product.id,
    onPurchase: () => checkout.startRequest(billing, product.id),
  });
  const packs = products.filter(({ id }) => PRODUCT_CONTENTS[id].plan === null);
  return (
    <>
      <Section title={t('billing.packs.title')}>
        <RowGroup>
          {packs.map((product) => (
            <CreditPackRow key={product.id} {...getOfferProps(product)} />
          ))}
        </RowGroup>
        <Text variant="secondary" color="textSecondary">
          {t('billing.packs.terms')}
        </Text>
      </Section>
      <Section title={t('billing.plansTitle')}>
        {products.map((product) => {
          const { plan } = PRODUCT_CONTENTS[product.id];
          return plan && <PlanCard key={plan} plan={plan} {...getOfferProps(product)} />;
        })}
        <Text variant="secondary" color="textSecondary">
          {t('billing.renewalTerms')}
        </Text>
      </Section>
      <Button
        variant="secondary"
        label={t('billing.restore')}
        isLoading={checkout.runningRequest === 'restore'}
        onPress={() => checkout.startRequest(billing, 'restore')}
      />
    </>
  );
}
