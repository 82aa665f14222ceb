import type { Unsubscribe } from '@belfry/core/model/primitives';
import { useCallback, useSyncExternalStore } from 'react';

import { createFormatter, type Formatter } from '../i18n/createFormatter';
import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { getAppLanguage, getDeviceSettingsStore } from '../settings/deviceSettings';
import { findPrimaryConnection, getConnectionCollection } from '../university/connectionCollection';
import { getProfileStore } from './profile';

const getFormattersByZone = memoizeByScope(
  (_account: AccountScope) => new Map<string, Formatter>(),
);

function getAccountTimeZone(account: AccountScope): string {
  const institution = findPrimaryConnection(account)?.institution;
  return institution?.timeZone ?? account.services.locale.getState().timeZone;
}

/**
 * `timeZone` defaults to that of the primary university, or the phone's when there is none. The
 * result keeps its identity until the zone, the language or the phone's locale changes.
 */
export function getFormatter(
  account: AccountScope,
  timeZone = getAccountTimeZone(account),
): Formatter {
  const language = getAppLanguage(account.device);
  const deviceLocale = account.services.locale.getState();
  const cached = getFormattersByZone(account).get(timeZone);
  if (cached?.language === language && cached.deviceLocale === deviceLocale) return cached;

  const t = account.device.i18n.getFixedT(language);
  const formatter = createFormatter(t, { language, timeZone, deviceLocale });
  getFormattersByZone(account).set(timeZone, formatter);
  return formatter;
}

/** Calls `listener` whenever the result of `getFormatter` may have changed. */
export function subscribeToFormatter(account: AccountScope, listener: () => void): Unsubscribe {
  return combineUnsubscribes([
    getConnectionCollection(account).store.subscribe(listener),
    getProfileStore(account).subscribe(listener),
    getDeviceSettingsStore(account.device).subscribe(listener),
    account.services.locale.subscribe(listener),
  ]);
}

export function useFormatter(timeZone?: string): Formatter {
  const account = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToFormatter(account, listener),
    [account],
  );
  return useSyncExternalStore(subscribe, () => getFormatter(account, timeZone));
}
