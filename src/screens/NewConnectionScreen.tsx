import type { ReactNode } from 'react';

import type { ScreenProps } from '../navigation/types';
import { SignInFlow } from '../university/connect/SignInFlow';
import { useOpenFirstImport } from '../university/connect/useOpenFirstImport';
import { listConnectedPortals } from '../university/connectedPortal';

export function NewConnectionScreen({ route }: ScreenProps<'NewConnection'>): ReactNode {
  const { connection } = route.params;
  const openFirstImport = useOpenFirstImport();
  return (
    <SignInFlow
      targets={listConnectedPortals(connection)}
      onFinish={() => openFirstImport(connection.id)}
    />
  );
}
