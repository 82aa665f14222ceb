import type { NotificationCategory } from '@belfry/core/model/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProfile, useProfile } from '../account/profile';
import { useAccount } from '../services/scopes';
import { RowGroup } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

export function NotificationToggles({
  categories,
}: {
  categories: NotificationCategory[];
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const preferences = useProfile((profile) => profile.preferences.notifications);
  return (
    <RowGroup>
      {categories.map((category) => (
        <SwitchRow
          key={category}
          title={t(`settings.notifications.categories.${category}.title`)}
          subtitle={t(`settings.notifications.categories.${category}.detail`)}
          value={preferences[category]}
          onChange={(isEnabled) =>
            updateProfile(account, { [`preferences.notifications.${category}`]: isEnabled })
          }
        />
      ))}
    </RowGroup>
  );
}
