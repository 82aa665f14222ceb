import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createI18n, selectLanguage } from '../i18n/createI18n';
import type { DeviceServices } from '../services/device';
import { runInBackground } from '../services/runInBackground';
import { createStyles } from '../theme/createStyles';
import { loadFonts } from '../theme/loadFonts';
import { SPACING } from '../theme/metrics';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { AppearanceProvider } from './AppearanceProvider';

interface ConfigurationNoticeProps {
  services: Pick<DeviceServices, 'locale' | 'logger' | 'hideSplashScreen'>;
  missingVariables: string[];
}

function ConfigurationMessage({ services, missingVariables }: ConfigurationNoticeProps): ReactNode {
  const styles = useStyles();
  const { t } = createI18n(selectLanguage(services.locale.getState().languageTags));
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <SafeAreaView>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('settings.configuration.title')}
          message={t('settings.configuration.message')}
        />
        <Card>
          {missingVariables.map((name) => (
            <Text key={name} variant="monoSmall" selectable>
              {name}
            </Text>
          ))}
        </Card>
      </SafeAreaView>
    </ScrollView>
  );
}

/** Replaces the app in a build that lacks its Firebase settings. */
export function ConfigurationNotice(props: ConfigurationNoticeProps): ReactNode {
  const { logger, hideSplashScreen } = props.services;
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    hideSplashScreen();
    runInBackground(
      logger,
      'Loading the fonts',
      loadFonts().finally(() => setIsReady(true)),
    );
  }, [logger, hideSplashScreen]);

  return (
    <AppearanceProvider appearance="system">
      {isReady && <ConfigurationMessage {...props} />}
    </AppearanceProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.screen },
}));
