import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAccount, type AccountScope } from '../services/scopes';
import { findLocalState, getLocalStateStore } from '../university/sessions/portalStates';
import {
  toConnectedPortal,
  useRegistrationConnection,
  type RegistrationConnection,
} from './registrationConnections';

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

/** Returns a function that opens the sign-in of the connection's registration portal. */
export function usePortalSignIn(connectionId: string): () => void {
  const navigation = useNavigation();
  const portalKind = useRegistrationConnection(connectionId)?.registrationPortal.portal.kind;
  return () => navigation.navigate('PortalSignIn', { connectionId, portalKind });
}
