import type {
  LocalNotification,
  LocalNotifications,
  NotificationChannel,
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/localNotifications';

export interface FakeLocalNotifications extends LocalNotifications {
  permission: NotificationPermission;
  allowsExactAlarms: boolean;
  /** Every call of `present`. */
  presented: LocalNotification[];
  channelNames: Record<NotificationChannel, string> | null;
  /** Moves a scheduled notification to the tray, as the system does at its time. */
  deliverScheduled: (id: string) => void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const scheduled = new Map<string, ScheduledNotification>();
  const deliveredIds = new Set<string>();
  const fake: FakeLocalNotifications = {
    permission: 'granted',
    allowsExactAlarms: true,
    presented: [],
    channelNames: null,
    deliverScheduled: (id) => {
      if (scheduled.delete(id)) deliveredIds.add(id);
    },
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'requestable') fake.permission = 'granted';
      return fake.permission;
    },
    hasExactAlarmPermission: async () => fake.allowsExactAlarms,
    requestExactAlarmPermission: async () => {
      fake.allowsExactAlarms = true;
    },
    setChannelNames: async (names) => {
      fake.channelNames = names;
    },
    present: async (notification) => {
      fake.presented.push(notification);
      deliveredIds.add(notification.id);
    },
    schedule: async (notification) => {
      scheduled.set(notification.id, notification);
    },
    listScheduled: async () => [...scheduled.values()],
    listDeliveredIds: async () => [...deliveredIds],
    remove: async (id) => {
      scheduled.delete(id);
      deliveredIds.delete(id);
    },
  };
  return fake;
}
