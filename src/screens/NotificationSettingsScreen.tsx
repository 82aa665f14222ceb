import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExactAlarmBanner } from '../notifications/ExactAlarmBanner';
import { NotificationPermissionBanner } from '../settings/NotificationPermissionBanner';
import { NotificationToggles } from '../settings/NotificationToggles';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';
import { SyncNotice } from '../ui/SyncNotice';
import { Text } from '../ui/Text';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.notifications.title')} />}>
      <NotificationPermissionBanner />
      <Section title={t('settings.notifications.reminders')}>
        <NotificationToggles categories={['deadlines', 'exams', 'classes']} />
        <ExactAlarmBanner />
      </Section>
      <Section title={t('settings.notifications.updates')}>
        <NotificationToggles categories={['registration', 'session', 'changes', 'replies']} />
        <Text variant="secondary" color="textSecondary">
          {t('settings.notifications.delivery')}
        </Text>
      </Section>
      <SyncNotice />
    </ScrollScreen>
  );
}
