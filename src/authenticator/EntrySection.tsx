import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../ui/Card';
import { InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { getEntryFullName, getEntrySubtitle, getEntryTitle } from './entryNames';
import type { EntryNames } from './otpEntry';

interface EntrySectionProps<Entry> {
  title: string;
  entries: Entry[];
  onPress?: (entry: Entry) => void;
}

/** Lists entries by name, without their codes. It renders nothing when there are none. */
export function EntrySection<Entry extends EntryNames>({
  title,
  entries,
  onPress,
}: EntrySectionProps<Entry>): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            aria-label={getEntryFullName(t, entry)}
            title={getEntryTitle(t, entry)}
            subtitle={getEntrySubtitle(entry)}
            leading={<InitialsTile name={getEntryTitle(t, entry)} />}
            onPress={onPress && (() => onPress(entry))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
