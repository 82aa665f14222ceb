import { languageSchema, type Language } from '@belfry/core/model/primitives';
import { z } from 'zod';

import { selectLanguage } from '../i18n/createI18n';
import { memoizeByScope, type DeviceScope } from '../services/scopes';
import { createValueStore } from '../storage/createValueStore';

const deviceSettingsSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]),
  appearance: z.enum(['system', 'light', 'dark']),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const getDeviceSettingsStore = memoizeByScope((device: DeviceScope) =>
  createValueStore(device.storage, {
    key: 'settings',
    schema: deviceSettingsSchema,
    initialState: { language: 'system', appearance: 'system' },
  }),
);

export function getAppLanguage(device: DeviceScope): Language {
  const { language } = getDeviceSettingsStore(device).getState();
  if (language !== 'system') return language;
  return selectLanguage(device.services.locale.getState().languageTags);
}
