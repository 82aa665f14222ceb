import { useStore } from 'zustand';

import { useAccount, type AccountScope } from '../services/scopes';
import { findLocalState, getLocalStateStore } from '../university/sessions/portalStates';
import { toConnectedPortal, type RegistrationConnection } from './registrationConnections';

/** True when this phone's session with the registration portal is valid or can be renewed silently. */
export function hasPhoneSession(
  account: AccountScope,
  connection: RegistrationConnection,
): boolean {
  return findLocalState(account, toConnectedPortal(connection))?.isExpired === false;
}

export function useHasPhoneSession(connection: RegistrationConnection | undefined): boolean {
  const account = useAccount();
  return useStore(
    getLocalStateStore(account),
    () => connection !== undefined && hasPhoneSession(account, connection),
  );
}
