import { registerRootComponent } from 'expo';

import type { DeviceServices } from '../services/device';
import type { Services } from '../services/Services';
import { App } from './App';
import { ConfigurationNotice } from './ConfigurationNotice';

export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}

export function registerConfigurationNotice(
  services: DeviceServices,
  missingVariables: string[],
): void {
  registerRootComponent(() => (
    <ConfigurationNotice services={services} missingVariables={missingVariables} />
  ));
}
