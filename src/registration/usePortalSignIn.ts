import { useNavigation } from '@react-navigation/native';

import { useRegistrationConnection } from './registrationConnections';

/** Returns a function that opens the sign-in of the connection's registration portal. */
export function usePortalSignIn(connectionId: string): () => void {
  const navigation = useNavigation();
  const portalKind = useRegistrationConnection(connectionId)?.registrationPortal.portal.kind;
  return () => navigation.navigate('PortalSignIn', { connectionId, portalKind });
}
