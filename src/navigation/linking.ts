import type { LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '../notifications/appLinks';
import type { Links } from '../services/device';
import type { Screens } from './screens';
import type { StackParams } from './types';

const TAB_PATHS = {
  Calendar: 'calendar',
  Coursework: 'coursework',
  Home: 'home',
  Discuss: 'communities',
  Codes: 'codes',
};

/** An `otpauth:` or `otpauth-migration:` link opens the screen that adds a code. */
function toAppLink(url: string): string {
  return /^otpauth/i.test(url) ? `${APP_LINK_PREFIX}codes/add?uri=${encodeURIComponent(url)}` : url;
}

export function createLinking(links: Links, screens: Screens): LinkingOptions<StackParams> {
  const paths = Object.fromEntries(
    Object.entries(screens).flatMap(([name, { path }]) => (path ? [[name, path] as const] : [])),
  );
  return {
    prefixes: [APP_LINK_PREFIX],
    config: screens.Tabs
      ? { initialRouteName: 'Tabs', screens: { ...paths, Tabs: { screens: TAB_PATHS } } }
      : { initialRouteName: 'Welcome', screens: paths },
    getInitialURL: async () => {
      const url = await links.takeInitialLink();
      return url === null ? null : toAppLink(url);
    },
    subscribe: (listener) => links.onLink((url) => listener(toAppLink(url))),
  };
}
