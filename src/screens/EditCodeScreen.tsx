import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditEntryForm } from '../authenticator/EditEntryForm';
import { useEntries } from '../authenticator/vault/entries';
import type { ScreenProps } from '../navigation/types';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function EditCodeScreen({ route }: ScreenProps<'EditCode'>): ReactNode {
  const { t } = useTranslation();
  const entry = useEntries().find(({ id }) => id === route.params.entryId);
  const header = <StackHeader title={t('authenticator.edit.title')} dismissal="close" />;
  if (entry !== undefined) return <EditEntryForm header={header} entry={entry} />;
  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon="key-outline"
        tone="neutral"
        title={t('authenticator.deletion.done')}
        message={t('authenticator.edit.missing')}
      />
    </ScrollScreen>
  );
}
