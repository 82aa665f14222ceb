import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOptionalAccount } from '../../services/scopes';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { IconButton } from '../../ui/IconButton';
import { useEntries } from '../vault/entries';

export function CodesHeaderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useOptionalAccount() !== null;
  const hasEntries = useEntries().length > 0;
  const actions: (MenuAction | false)[] = [
    hasEntries && {
      label: t('authenticator.export.title'),
      icon: 'share-outline',
      onPress: () => navigation.navigate('ExportCodes'),
    },
    {
      label: t('authenticator.import.title'),
      icon: 'download-outline',
      onPress: () => navigation.navigate('ImportCodes'),
    },
    isSignedIn && {
      label: t('browserLink.title'),
      icon: 'laptop-outline',
      onPress: () => navigation.navigate('BrowserLink'),
    },
  ];
  return (
    <>
      <ActionMenu variant="outlined" actions={actions.filter((action) => action !== false)} />
      <IconButton
        icon="add"
        variant="filled"
        label={t('authenticator.add.title')}
        onPress={() => navigation.navigate('AddCode')}
      />
    </>
  );
}
