import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { AboutSection } from '../settings/AboutSection';
import { AccountRows } from '../settings/AccountRows';
import { ManageSection } from '../settings/ManageSection';
import { PreferencesSection } from '../settings/PreferencesSection';
import { SignOutRow } from '../settings/SignOutRow';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { SyncNotice } from '../ui/SyncNotice';
import { ConnectionList } from '../university/ConnectionList';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <SyncNotice />
      <AccountRows />
      <ConnectionList />
      <PreferencesSection />
      <ManageSection />
      <AboutSection />
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
