import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { signInWithPlatform } from '../account/signIn';
import { useAuthAction } from '../account/useAuthAction';
import { WelcomeIllustration } from '../account/WelcomeIllustration';
import type { ScreenProps } from '../navigation/types';
import { useDevice } from '../services/scopes';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const device = useDevice();
  const { provider } = device.services.platformSignIn;
  const platformSignIn = useAuthAction(() => signInWithPlatform(device));

  return (
    <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={44} />
            <Text variant="cardTitle" color="onGradient">
              {t('common.appName')}
            </Text>
          </View>
          <View style={styles.group}>
            <Text role="heading" variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
              {t('account.welcome.title')}
            </Text>
            <Text color="onGradientSecondary">{t('account.welcome.subtitle')}</Text>
          </View>
          <WelcomeIllustration />
        </ScrollView>
        <View style={[styles.group, styles.actions]}>
          {platformSignIn.errorMessage !== null && (
            <Banner tone="danger" message={platformSignIn.errorMessage} />
          )}
          <Button
            variant="white"
            icon={`logo-${provider}`}
            label={t(`account.continueWith.${provider}`)}
            isLoading={platformSignIn.isRunning}
            onPress={platformSignIn.run}
          />
          <Button
            variant="onGradient"
            icon="mail-outline"
            label={t('account.continueWith.email')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Touchable style={styles.link} onPress={() => navigation.navigate('Authenticator')}>
            <Text variant="row" color="onGradient" align="center">
              {t('account.welcome.authenticator')}
            </Text>
          </Touchable>
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.section, padding: SPACING.section, paddingBottom: 0 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  group: { gap: 10 },
  actions: { paddingHorizontal: SPACING.section, paddingVertical: SPACING.small },
  link: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
