import type { ReactNode } from 'react';

import type { ScreenProps } from '../navigation/types';
import { ImportProgress } from '../university/connect/ImportProgress';
import { useConnection } from '../university/connectionCollection';
import { MissingConnection } from '../university/MissingConnection';

export function FirstImportScreen({ navigation, route }: ScreenProps<'FirstImport'>): ReactNode {
  const connection = useConnection(route.params.connectionId);
  if (connection === undefined) return <MissingConnection />;
  return <ImportProgress connection={connection} onClose={() => navigation.goBack()} />;
}
