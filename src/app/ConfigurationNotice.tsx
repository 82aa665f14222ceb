import { useEffect, useState, type ReactNode } from 'react';

import { createI18n, selectLanguage } from '../i18n/createI18n';
import type { DeviceServices } from '../services/device';
import { runInBackground } from '../services/runInBackground';
import { loadFonts } from '../theme/loadFonts';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { AppearanceProvider } from './AppearanceProvider';
import { NoticePage } from './NoticePage';

interface ConfigurationNoticeProps {
  services: Pick<DeviceServices, 'locale' | 'logger' | 'hideSplashScreen'>;
  missingVariables: string[];
}

function ConfigurationMessage({ services, missingVariables }: ConfigurationNoticeProps): ReactNode {
  const { t } = createI18n(selectLanguage(services.locale.getState().languageTags));
  return (
    <NoticePage>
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
    </NoticePage>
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
