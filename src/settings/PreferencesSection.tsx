import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useDevice } from '../services/scopes';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SelectRow } from '../ui/SelectRow';
import { getDeviceSettingsStore } from './deviceSettings';

/** A language is named in itself, so that it can be found from any other. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = getDeviceSettingsStore(useDevice());
  const settings = useStore(store);
  const { permission = 'granted' } = useNotificationPermission();
  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications.title')}
          value={permission === 'granted' ? undefined : t('settings.notifications.off')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <SelectRow
          icon="language-outline"
          title={t('settings.language')}
          options={[{ value: 'system', label: t('settings.system') }, ...LANGUAGE_OPTIONS]}
          value={settings.language}
          onChange={(language) => store.setState({ language })}
        />
        <SelectRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          options={[
            { value: 'system', label: t('settings.system') },
            { value: 'light', label: t('settings.light') },
            { value: 'dark', label: t('settings.dark') },
          ]}
          value={settings.appearance}
          onChange={(appearance) => store.setState({ appearance })}
        />
      </RowGroup>
    </Section>
  );
}
