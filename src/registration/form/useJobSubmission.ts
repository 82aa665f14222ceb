import type { ScheduleRefusal } from '@belfry/core/model/jobCallables';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '../../services/scopes';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { getConnectionCollection } from '../../university/connectionCollection';
import { useJob } from '../jobs';
import { findRegistrationConnection } from '../registrationConnections';
import type { JobForm, JobInput } from './jobForm';
import { scheduleJob } from './scheduleJob';

export interface JobSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** Also true when the job exists although the server's response was lost. */
  isScheduled: boolean;
  refusal: ScheduleRefusal | null;
  /** The notice on automated registration, which precedes the first job at an institution. */
  notice: { isVisible: boolean; onConfirm: () => void; onDismiss: () => void };
}

export function useJobSubmission(form: JobForm, jobId: string): JobSubmission {
  const account = useAccount();
  const connections = getConnectionCollection(account);
  const jobExists = useJob(jobId) !== undefined;
  const [isAccepted, setIsAccepted] = useState(false);
  const [refusal, setRefusal] = useState<ScheduleRefusal | null>(null);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  // A refusal applies only to the values that were submitted.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => setRefusal(null),
      }),
    [form],
  );

  async function submitInput(input: JobInput): Promise<void> {
    Keyboard.dismiss();
    // A draft outlives its connection.
    const connection = findRegistrationConnection(account, input.connectionId);
    if (connection === undefined) return setRefusal('not_connected');
    if (!connection.automationNoticeAccepted) return setIsNoticeVisible(true);
    const response = await scheduleJob(account, jobId, input);
    if (response.ok) setIsAccepted(true);
    else setRefusal(response.refusal);
  }

  const { run: submit, isRunning: isSubmitting } = useAsyncAction(() => {
    setRefusal(null);
    return form.handleSubmit(submitInput)();
  });

  function acceptNotice(): void {
    connections.update(form.getValues('connectionId'), { automationNoticeAccepted: true });
    setIsNoticeVisible(false);
    submit();
  }

  return {
    submit,
    isSubmitting,
    isScheduled: jobExists || isAccepted,
    refusal,
    notice: {
      isVisible: isNoticeVisible,
      onConfirm: acceptNotice,
      onDismiss: () => setIsNoticeVisible(false),
    },
  };
}
