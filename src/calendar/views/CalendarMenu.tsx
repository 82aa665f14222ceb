import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { ActionMenu } from '../../ui/ActionMenu';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { listEvents } from '../events';
import { exportCalendar } from '../exportCalendar';

export function CalendarMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const exportAction = useAsyncAction(async () => {
    const events = listEvents(account);
    if (events.length === 0) showToast(t('calendar.export.nothing'));
    else await exportCalendar(account, events);
  });
  return (
    <ActionMenu
      variant="outlined"
      actions={[
        {
          label: t('calendar.courses'),
          icon: 'school-outline',
          onPress: () => navigation.navigate('Courses'),
        },
        {
          label: t('calendar.hidden.title'),
          icon: 'eye-off-outline',
          onPress: () => navigation.navigate('HiddenItems'),
        },
        { label: t('calendar.export.action'), icon: 'share-outline', onPress: exportAction.run },
      ]}
    />
  );
}
