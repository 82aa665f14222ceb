import { PRODUCT_CONTENTS } from '@belfry/core/model/products';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Product } from '../services/billing';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export interface OfferProps {
  product: Product;
  isPurchasing: boolean;
  onPurchase: () => void;
}

export function CreditPackRow({ product, isPurchasing, onPurchase }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = PRODUCT_CONTENTS[product.id].credits;
  const name = t('registration.credits', { count });
  return (
    <ListRow
      aria-label={t('billing.packs.buy', { name, price: product.price })}
      title={name}
      subtitle={isPurchasing ? t('billing.purchasing') : t('billing.packs.jobs', { count })}
      leading={<IconTile icon="flash" />}
      trailing={
        <View style={styles.price}>
          {isPurchasing ? (
            <ActivityIndicator size={20} />
          ) : (
            <Text variant="row" color="primary">
              {product.price}
            </Text>
          )}
        </View>
      }
      onPress={onPurchase}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  price: {
    minWidth: 80,
    alignItems: 'center',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
