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

export function createLinks(): Links {
  let takenInitialUrl: string | null = null;
  return {
    takeInitialLink: async () => {
      const initialUrl = (await Linking.getInitialURL()) ?? null;
      const isNew = initialUrl !== null && initialUrl !== takenInitialUrl;
      takenInitialUrl = initialUrl;
      return isNew ? initialUrl : takeNotificationLink(getLastNotificationResponse());
    },
    onLink: (listener) => {
      const urlSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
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
}
