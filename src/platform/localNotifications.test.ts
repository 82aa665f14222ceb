import { scheduleNotificationAsync } from 'expo-notifications';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createLocalNotifications } from './localNotifications';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  getAllScheduledNotificationsAsync: async () => [
    { content: { data: { id: 'overdue', firesAt: 1000 } } },
    { content: { data: { id: 'upcoming', firesAt: 3000 } } },
  ],
}));

beforeEach(() => vi.setSystemTime(2000));
afterEach(() => {
  vi.useRealTimers();
  vi.clearAllMocks();
});

it('sets the alarm of an upcoming notification again, once per start on Android', async () => {
  const localNotifications = createLocalNotifications();

  await localNotifications.listScheduled();
  await localNotifications.listScheduled();

  expect(scheduleNotificationAsync).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ identifier: 'upcoming' }),
  );
});
