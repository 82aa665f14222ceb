import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { getSessionStore } from '../account/session';
import { RootNavigator } from '../navigation/RootNavigator';
import { AccountContext, useDevice } from '../services/scopes';
import { getDeviceSettingsStore } from '../settings/deviceSettings';
import { ToastHost } from '../ui/toast';
import { SilentSignInHost } from '../university/SilentSignInHost';
import { AppearanceProvider } from './AppearanceProvider';
import { StorageAlert } from './StorageAlert';

export function AppContent(): ReactNode {
  const device = useDevice();
  const { account } = useStore(getSessionStore(device));
  const { appearance } = useStore(getDeviceSettingsStore(device));
  useEffect(() => device.services.setColorScheme(appearance), [device, appearance]);

  const content = (
    <AppearanceProvider appearance={appearance}>
      {account && <SilentSignInHost />}
      <RootNavigator />
      <StorageAlert storage={device.storage} />
      {account && <StorageAlert storage={account.storage} />}
      <ToastHost />
    </AppearanceProvider>
  );
  if (account === null) return content;
  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>{content}</QueryClientProvider>
    </AccountContext>
  );
}
