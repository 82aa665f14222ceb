import type { Unsubscribe } from '@belfry/core/model/primitives';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createContext, useContext } from 'react';

import type { ScopedStorage } from '../storage/ScopedStorage';
import type { Outbox } from '../sync/Outbox';
import type { Services } from './Services';

/** Exists while the app runs. Its storage survives signing out. */
export interface DeviceScope {
  services: Services;
  storage: ScopedStorage;
  i18n: i18n;
}

/** Exists while one student is signed in. Signing out clears its storage. */
export interface AccountScope {
  userId: string;
  device: DeviceScope;
  services: Services;
  storage: ScopedStorage;
  outbox: Outbox;
  queryClient: QueryClient;
  /** Each handler removes something that the account left outside `storage`, such as cookies. */
  signOutHandlers: (() => Promise<void>)[];
}

/** Work that runs for a signed-in student, whichever screen is open. */
export type AccountTask = (account: AccountScope) => Unsubscribe;

export const DeviceContext = createContext<DeviceScope | null>(null);
export const AccountContext = createContext<AccountScope | null>(null);

export function useDevice(): DeviceScope {
  const device = useContext(DeviceContext);
  if (device === null) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}

export function useServices(): Services {
  return useDevice().services;
}

export function useOptionalAccount(): AccountScope | null {
  return useContext(AccountContext);
}

export function useAccount(): AccountScope {
  const account = useOptionalAccount();
  if (account === null) throw new Error('useAccount requires a signed-in account');
  return account;
}

/** Returns a getter that calls `createValue` once per scope, so that no state outlives its scope. */
export function memoizeByScope<Scope extends object, Value>(
  createValue: (scope: Scope) => Value,
): (scope: Scope) => Value {
  const values = new WeakMap<Scope, Value>();
  return (scope) => {
    if (!values.has(scope)) values.set(scope, createValue(scope));
    return values.get(scope) as Value;
  };
}
