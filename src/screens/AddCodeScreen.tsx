import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddCodeFlow } from '../authenticator/add/AddCodeFlow';
import type { ScreenProps } from '../navigation/types';
import { StackHeader } from '../ui/StackHeader';

export function AddCodeScreen({ route }: ScreenProps<'AddCode'>): ReactNode {
  const { t } = useTranslation();
  const uri = route.params?.uri;
  const header = <StackHeader title={t('authenticator.add.title')} dismissal="close" />;
  return <AddCodeFlow key={uri} header={header} uri={uri} />;
}
