import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { getDraftStore, jobDraftSchema, useDrafts, type JobDraft } from './drafts';
import type { JobForm } from './jobForm';

interface DraftActionsProps {
  form: JobForm;
  draftId: string;
  onDone: () => void;
}

export function DraftActions({ form, draftId, onDone }: DraftActionsProps): ReactNode {
  const { t } = useTranslation();
  const store = getDraftStore(useAccount());
  const storedDraft = useDrafts().find(({ id }) => id === draftId);
  const hasTarget = useWatch({ control: form.control, name: 'target' }) !== null;

  function saveDraft(): void {
    store.putRecords([jobDraftSchema.parse({ ...form.getValues(), id: draftId })]);
    showToast(t('registration.form.draftSaved'));
    onDone();
  }

  function deleteDraft(draft: JobDraft): void {
    store.removeRecords([draft.id]);
    showToast(t('registration.form.draftDeleted'), {
      label: t('common.undo'),
      onPress: () => store.putRecords([draft]),
    });
    onDone();
  }

  return (
    <>
      {hasTarget && (
        <Button
          variant="secondary"
          isCompact
          label={t('registration.form.saveDraft')}
          onPress={saveDraft}
        />
      )}
      {storedDraft !== undefined && (
        <Button
          variant="danger"
          isCompact
          label={t('registration.form.deleteDraft')}
          onPress={() => deleteDraft(storedDraft)}
        />
      )}
    </>
  );
}
