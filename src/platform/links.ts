import { clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { Links } from '../services/device';

/** An uncleared response would open the same screen at each later launch. */
function takeNotificationLink(response: NotificationResponse | null): string | null {
  clearLastNotificationResponse();
  const link = response?.notification.request.content.data?.link;
  return typeof link === 'string' ? link : null;
}

export const links: Links = {
  // `Linking.getInitialURL` misses a link that restores an Android task whose process has ended.
  takeInitialLink: async () => {
    const url = getLinkingURL();
    clearInitialURL();
    // A restored task repeats the URL that created it, so a tapped notification takes precedence.
    return takeNotificationLink(getLastNotificationResponse()) ?? url;
  },
  onLink: (listener) => {
    const urlSubscription = Linking.addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    const tapSubscription = addNotificationResponseReceivedListener((response) => {
      const link = takeNotificationLink(response);
      if (link !== null) listener(link);
    });
    return () => {
      urlSubscription.remove();
      tapSubscription.remove();
    };
  },
  openExternalUrl: async (url) => {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
