import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { generateId } from '../../storage/generateId';
import { Banner } from '../../ui/Banner';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ScrollScreen } from '../../ui/Screen';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { NotificationWarning } from '../NotificationWarning';
import { useRegistrationConnection } from '../registrationConnections';
import { DraftActions } from './DraftActions';
import { getDraftStore } from './drafts';
import type { JobFormValues } from './jobForm';
import { ModeFields } from './ModeFields';
import { RequiredInputFields, StudyCodeField } from './PortalInputFields';
import { RunTimeFields } from './RunTimeFields';
import { ScheduleFooter } from './ScheduleFooter';
import { TargetFields } from './TargetFields';
import { useJobForm, type TargetSelection } from './useJobForm';
import { useJobSubmission } from './useJobSubmission';

interface JobEditorProps {
  header: ReactNode;
  /** Read once, on mount. */
  initialValues: JobFormValues;
  draftId: string | undefined;
  selection: TargetSelection | undefined;
  /** The title of a repeated job whose target the portal no longer lists. */
  missingTargetTitle: string | undefined;
}

export function JobEditor({
  header,
  initialValues,
  draftId,
  selection,
  missingTargetTitle,
}: JobEditorProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // The id outlives a failed request, so that submitting again cannot create a second job.
  const [jobId] = useState(() => draftId ?? generateId());
  const form = useJobForm(initialValues, selection);
  const { control } = form;
  const [connectionId, target] = useWatch({ control, name: ['connectionId', 'target'] });
  const university = useRegistrationConnection(connectionId)?.institution.name;
  const submission = useJobSubmission(form, jobId);
  const { isDirty, dirtyFields } = useFormState({ control });
  const guard = useDiscardGuard(isDirty && (target !== null || dirtyFields.time !== undefined));

  const openScheduledJob = useEffectEvent(() => {
    guard.allowLeaving();
    getDraftStore(account).removeRecords([jobId]);
    navigation.dispatch(StackActions.replace('JobDetail', { jobId }));
  });
  useEffect(() => {
    if (submission.isScheduled && isFocused) openScheduledJob();
  }, [submission.isScheduled, isFocused]);

  function closeEditor(): void {
    // A button can be tapped again while the screen slides down.
    if (!navigation.isFocused()) return;
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <ScrollScreen header={header} footer={<ScheduleFooter form={form} submission={submission} />}>
      {missingTargetTitle !== undefined && target === null && (
        <Banner
          tone="warning"
          message={t('registration.errors.targetMissing', { title: missingTargetTitle })}
        />
      )}
      <TargetFields form={form} />
      <RequiredInputFields form={form} />
      <RunTimeFields form={form} />
      <ModeFields form={form} />
      <NotificationWarning />
      <StudyCodeField form={form} />
      <Banner tone="info" message={t('registration.disclaimer')} />
      <DraftActions form={form} draftId={jobId} onDone={closeEditor} />
      <ConfirmDialog
        {...submission.notice}
        title={t('registration.form.noticeTitle')}
        message={t('registration.form.noticeMessage', { university })}
        confirmLabel={t('registration.form.noticeConfirm')}
      />
      {guard.dialog}
    </ScrollScreen>
  );
}
