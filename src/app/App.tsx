import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n, selectLanguage } from '../i18n/createI18n';
import { DeviceContext, type DeviceScope } from '../services/scopes';
import type { Services } from '../services/Services';
import { AppContent } from './AppContent';
import { CrashNotice } from './CrashNotice';
import { loadDevice, startDeviceTasks } from './deviceLifecycle';

/** Renders nothing, behind the splash screen, until the stored data and the fonts are loaded. */
function DeviceLoader({ services, i18n }: Omit<DeviceScope, 'storage'>): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const [device, setDevice] = useState<DeviceScope | null>(null);

  useEffect(() => {
    loadDevice(services, i18n).then(setDevice, showBoundary);
  }, [services, i18n, showBoundary]);
  useEffect(() => (device === null ? undefined : startDeviceTasks(device)), [device]);

  if (device === null) return null;
  return (
    <DeviceContext value={device}>
      <AppContent />
    </DeviceContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [i18n] = useState(() =>
    createI18n(selectLanguage(services.locale.getState().languageTags)),
  );

  function handleError(error: unknown): void {
    services.logger.logError('Rendering failed', error);
    services.hideSplashScreen();
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary FallbackComponent={CrashNotice} onError={handleError}>
          <DeviceLoader services={services} i18n={i18n} />
        </ErrorBoundary>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
