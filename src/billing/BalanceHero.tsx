import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../account/profile';
import { SPACING } from '../theme/metrics';
import { Button } from '../ui/Button';
import { GradientPanel } from '../ui/GradientPanel';
import { Text } from '../ui/Text';
import { usePlanStatus } from './usePlanStatus';

export function BalanceHero(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const credits = useProfile((profile) => profile.credits);
  const { description } = usePlanStatus();
  return (
    <GradientPanel style={styles.panel}>
      <View accessible style={styles.texts}>
        <Text variant="label" color="onGradientSecondary">
          {t('billing.balance')}
        </Text>
        <Text testID="credit-balance" variant="display" color="onGradient">
          {t('registration.credits', { count: credits })}
        </Text>
        <Text variant="rowRegular" color="onGradientSecondary">
          {description}
        </Text>
      </View>
      <Button
        variant="onGradient"
        isCompact
        label={t('billing.history.open')}
        onPress={() => navigation.navigate('CreditHistory')}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.section,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
