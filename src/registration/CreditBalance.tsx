import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProfile } from '../account/profile';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

/** A header action that shows the balance and opens the Store. */
export function CreditBalance(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const credits = useProfile((profile) => profile.credits);
  return (
    <Touchable onPress={() => navigation.navigate('Store')} style={styles.button}>
      <Pill label={t('registration.credits', { count: credits })} icon="flash" tone="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', marginRight: SPACING.tiny },
});
