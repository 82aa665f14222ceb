import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../services/scopes';
import { NoteField } from '../ui/NoteField';
import { Section } from '../ui/Section';
import { updateAttendance, useAttendance } from './attendance';

export function NoteSection({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { note } = useAttendance(eventId);
  return (
    <Section title={t('attendance.notes')}>
      <NoteField
        label={t('attendance.notes')}
        placeholder={t('attendance.notesPlaceholder')}
        value={note}
        onSave={(text) => updateAttendance(account, eventId, { note: text })}
      />
    </Section>
  );
}
