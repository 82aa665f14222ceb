import type { ScreenDefinitions } from '../types';

export type SettingsParams = {
  Settings: undefined;
  Store: undefined;
};

export const settingsScreens: Partial<ScreenDefinitions<SettingsParams>> = {};
