import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  ScheduledNotification,
} from '../services/localNotifications';

/** Android can report `granted: true` with the status `denied`, so only the status counts. */
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'requestable' : 'blocked';
}

/** `data` repeats the whole notification, because iOS does not return a pending item's time. */
async function submitNotification(
  notification: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...notification } },
    trigger,
  });
}

function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  return submitNotification(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: notification.firesAt,
    channelId: notification.channel,
  });
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ content }) => content.data as unknown as ScheduledNotification);
}

async function renewAlarms(): Promise<void> {
  const upcoming = (await listScheduled()).filter(({ firesAt }) => firesAt > Date.now());
  await Promise.all(upcoming.map(scheduleNotification));
}

/** An alarm that was set without the permission stays inexact, so each is set again. */
async function requestExactAlarmPermission(): Promise<void> {
  const { granted } = await Notifications.requestExactAlarmPermissionsAsync();
  if (granted) await renewAlarms();
}

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // A force stop cancels Android's alarms, but the library still lists their notifications.
  let needsAlarmRenewal = Platform.OS === 'android';
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    hasExactAlarmPermission: async () =>
      (await Notifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarmPermission,
    setChannelNames: async (names) => {
      if (Platform.OS !== 'android') return;
      for (const [channelId, name] of Object.entries(names)) {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(channelId, {
          name,
          importance,
          enableVibrate: true,
        });
      }
    },
    present: (notification) =>
      submitNotification(notification, { channelId: notification.channel }),
    schedule: scheduleNotification,
    listScheduled: async () => {
      if (needsAlarmRenewal) {
        needsAlarmRenewal = false;
        await renewAlarms();
      }
      return listScheduled();
    },
    listDeliveredIds: async () => {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    remove: async (id) => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
  };
}
