import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { MenuAction } from '../../ui/ActionMenu';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollScreen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { BackupOffer } from '../backup/BackupOffer';
import { searchEntries } from '../searchEntries';
import { useEntries, type AuthEntry } from '../vault/entries';
import type { UnlockedVault } from '../vault/Vault';
import { CodeList } from './CodeList';
import { DeleteEntryDialog } from './DeleteEntryDialog';

interface CodesOverviewProps {
  vault: UnlockedVault;
  header: ReactNode;
  /** Shown above the codes. */
  notice?: ReactNode;
  /** Shown below the codes. */
  footer?: ReactElement;
  getExtraActions?: (entry: AuthEntry) => MenuAction[];
}

/** The unlocked authenticator. */
export function CodesOverview(props: CodesOverviewProps): ReactNode {
  const { vault, header, notice, footer = null, getExtraActions } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useEntries();
  const [query, setQuery] = useState('');
  const [entryToDelete, setEntryToDelete] = useState<AuthEntry | null>(null);

  const getActions = (entry: AuthEntry): MenuAction[] => [
    ...(getExtraActions?.(entry) ?? []),
    {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditCode', { entryId: entry.id }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setEntryToDelete(entry),
    },
  ];
  const lockWarning = !vault.hasDeviceLock && (
    <Banner
      tone="warning"
      icon="lock-open-outline"
      message={t('authenticator.noLock.title')}
      detail={t('authenticator.noLock.message')}
    />
  );

  if (entries.length === 0) {
    return (
      <ScrollScreen header={header}>
        {notice}
        {lockWarning}
        <EmptyState
          icon="key-outline"
          title={t('authenticator.empty.title')}
          message={t('authenticator.empty.message')}
          action={{
            label: t('authenticator.empty.add'),
            onPress: () => navigation.navigate('AddCode'),
          }}
          secondaryAction={{
            label: t('authenticator.import.title'),
            onPress: () => navigation.navigate('ImportCodes'),
          }}
        />
        {footer}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <CodeList
        entries={searchEntries(entries, query)}
        getCode={vault.getCode}
        getActions={getActions}
        header={
          <View style={styles.listHeader}>
            <SearchField value={query} onChange={setQuery} />
            {notice}
            {lockWarning}
            {query === '' && <BackupOffer />}
          </View>
        }
        footer={query === '' ? footer : null}
      />
      {entryToDelete && (
        <DeleteEntryDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
