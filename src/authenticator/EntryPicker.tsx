import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { SearchField } from '../ui/SearchField';
import { EntrySection } from './EntrySection';
import { searchEntries } from './searchEntries';
import { useEntries, type AuthEntry } from './vault/entries';
import type { UnlockedVault } from './vault/Vault';

const MIN_ENTRY_COUNT_FOR_SEARCH = 7;
/** The picker is part of a scroll view, so its rows cannot be virtualized. */
const MAX_OTHER_ENTRY_COUNT = 25;

interface EntryPickerProps {
  vault: UnlockedVault;
  host: string;
  onPick: (entry: AuthEntry, code: string) => void;
}

/** Lists the entries linked to `host` first. It preselects none: a site can have several accounts. */
export function EntryPicker({ vault, host, onPick }: EntryPickerProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const entries = useEntries();
  const [query, setQuery] = useState('');
  const [isPickDamaged, setIsPickDamaged] = useState(false);
  const matches = searchEntries(entries, query);
  const linkedEntries = matches.filter((entry) => entry.linkedHosts.includes(host));
  const otherEntries = matches.filter((entry) => !entry.linkedHosts.includes(host));
  const omittedCount = otherEntries.length - MAX_OTHER_ENTRY_COUNT;

  function pickEntry(entry: AuthEntry): void {
    const code = vault.getCode(entry, clock.getNowMs());
    setIsPickDamaged(code === null);
    if (code !== null) onPick(entry, code);
  }

  return (
    <>
      {entries.length >= MIN_ENTRY_COUNT_FOR_SEARCH && (
        <SearchField value={query} onChange={setQuery} />
      )}
      {isPickDamaged && <Banner tone="danger" message={t('authenticator.list.damaged')} />}
      {matches.length === 0 && (
        <Banner
          tone="neutral"
          message={t(`authenticator.${entries.length === 0 ? 'empty' : 'noMatch'}.title`)}
        />
      )}
      <EntrySection
        title={t('authenticator.picker.linked')}
        entries={linkedEntries}
        onPress={pickEntry}
      />
      <EntrySection
        title={t(`authenticator.picker.${linkedEntries.length > 0 ? 'others' : 'all'}`)}
        entries={otherEntries.slice(0, MAX_OTHER_ENTRY_COUNT)}
        onPress={pickEntry}
      />
      {omittedCount > 0 && (
        <Banner
          tone="neutral"
          icon="search"
          message={t('authenticator.picker.omitted', { count: omittedCount })}
        />
      )}
    </>
  );
}
