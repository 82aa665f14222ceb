export type NotificationChannel = 'registration' | 'reminders' | 'updates';

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The `belfry://` link that a tap opens. */
  link: string;
}

export interface ScheduledNotification extends LocalNotification {
  firesAt: number;
}

/** `blocked`: the system no longer asks, so only its settings can allow notifications. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Without this permission, which Android 14 denies by default, a reminder can be an hour late. */
  hasExactAlarmPermission: () => Promise<boolean>;
  /** Opens the system settings, and resolves on return. */
  requestExactAlarmPermission: () => Promise<void>;
  /** Android shows these names in its settings. */
  setChannelNames: (names: Record<NotificationChannel, string>) => Promise<void>;
  present: (notification: LocalNotification) => Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  schedule: (notification: ScheduledNotification) => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  listDeliveredIds: () => Promise<string[]>;
  /** Removes the notification from the schedule and from the tray. */
  remove: (id: string) => Promise<void>;
}
