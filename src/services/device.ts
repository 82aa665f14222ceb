import type { Language, Unsubscribe } from '@belfry/core/model/primitives';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** The iOS keychain or the Android keystore. A key has only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Logger {
  /** `message` and `error` never contain a cookie, token, feed URL or secret. */
  logError: (message: string, error: unknown) => void;
}

export interface DeviceLocale {
  /** BCP 47 tags in the student's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  bytes: number;
}

export interface Files {
  /** Null when the student cancels. */
  pickFile: () => Promise<PickedFile | null>;
  readText: (uri: string) => Promise<string>;
  shareTextFile: (file: { name: string; mime: string; text: string }) => Promise<void>;
}

export interface Links {
  /** The deep link or tapped notification's link that arrived without a listener. It is returned once. */
  takeInitialLink: () => Promise<string | null>;
  onLink: (listener: (url: string) => void) => Unsubscribe;
  openExternalUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** The picker is open while it is mounted. It edits a wall time, so it knows no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  wallTimeMs: number;
  language: Language;
  uses24HourClock: boolean;
  onConfirm: (wallTimeMs: number) => void;
  onDismiss: () => void;
}

/** iOS reports `inactive` while Control Centre, the app switcher or a system prompt is open. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface DeviceServices {
  appVersion: string;
  appState: ReadonlyStore<{ status: AppStatus }>;
  network: ReadonlyStore<{ isOnline: boolean }>;
  locale: ReadonlyStore<DeviceLocale>;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  logger: Logger;
  files: Files;
  links: Links;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  playHaptic: () => void;
  /** Applies to native views, such as pickers, share sheets and Android's navigation bar. */
  setColorScheme: (scheme: 'system' | 'light' | 'dark') => void;
  hideSplashScreen: () => void;
}
