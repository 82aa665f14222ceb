import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/localNotifications';

export interface FakeLocalNotifications extends LocalNotifications {
  permission: NotificationPermission;
  /** Every call of `present`. */
  presented: LocalNotification[];
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const scheduled = new Map<string, ScheduledNotification>();
  const deliveredIds = new Set<string>();
  const fake: FakeLocalNotifications = {
    permission: 'granted',
    presented: [],
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'requestable') fake.permission = 'granted';
      return fake.permission;
    },
    setChannelNames: async () => {},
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
