import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { useJobTarget } from '../registration/catalogue/catalogueQueries';
import { CatalogueQueryState } from '../registration/catalogue/CatalogueQueryState';
import { CreditBalance } from '../registration/CreditBalance';
import { useDrafts } from '../registration/form/drafts';
import { JobEditor } from '../registration/form/JobEditor';
import { createEmptyValues, createRepeatedValues } from '../registration/form/jobForm';
import { useJob } from '../registration/jobs';
import { NoConnectionState } from '../registration/NoConnectionState';
import { useRegistrationConnections } from '../registration/registrationConnections';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { useNowMs } from '../ui/useNowMs';
import { usePrimaryConnection } from '../university/connectionCollection';

export function NewJobScreen({ route }: ScreenProps<'NewJob'>): ReactNode {
  const { t } = useTranslation();
  const { draftId, repeatedJobId, selection } = route.params ?? {};
  const nowMs = useNowMs();
  const draft = useDrafts().find(({ id }) => id === draftId);
  const repeatedJob = useJob(repeatedJobId);
  const repeatedTarget = useJobTarget(repeatedJob);
  const connections = useRegistrationConnections();
  const primaryConnectionId = usePrimaryConnection()?.id;
  const connectionId = repeatedJob?.connectionId ?? primaryConnectionId;
  const connection = connections.find(({ id }) => id === connectionId) ?? connections[0];
  const header = (
    <StackHeader title={t('registration.form.title')} dismissal="close">
      <CreditBalance />
    </StackHeader>
  );

  if (connection === undefined) {
    return (
      <ScrollScreen header={header}>
        <NoConnectionState />
      </ScrollScreen>
    );
  }
  if (repeatedJob !== undefined && repeatedTarget.data === undefined) {
    return (
      <ScrollScreen header={header}>
        <CatalogueQueryState connectionId={connection.id} query={repeatedTarget} />
      </ScrollScreen>
    );
  }
  const newValues = repeatedJob
    ? createRepeatedValues(connection, repeatedJob, repeatedTarget.data ?? null, nowMs)
    : createEmptyValues(connection, nowMs);
  return (
    <JobEditor
      header={header}
      initialValues={{ ...newValues, ...draft }}
      draftId={draftId}
      selection={selection}
      missingTargetTitle={repeatedTarget.data === null ? repeatedJob?.targetTitle : undefined}
    />
  );
}
