import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '../services/localNotifications';
import { useAccount } from '../services/scopes';
import { useAsyncAction } from '../ui/useAsyncAction';
import { getReminderSchedule } from './ReminderSchedule';

interface NotificationPermissionControl {
  /** Undefined until it has been read. It is read again on return to the foreground. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, or opens the system settings when the prompt is blocked. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const account = useAccount();
  const { localNotifications, links } = account.services;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: localNotifications.getPermission,
  });
  const { run } = useAsyncAction(async () => {
    if (permission === 'blocked') return links.openSystemSettings();
    await localNotifications.requestPermission();
    getReminderSchedule(account).refresh();
    await refetch();
  });
  return { permission, requestPermission: run };
}
