import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { SourceForm } from '../university/connect/SourceForm';
import { importCalendar } from '../university/connect/unlistedSources';
import { findCalendarKind } from '../university/connectedPortal';
import { useConnection } from '../university/connectionCollection';
import { MissingConnection } from '../university/MissingConnection';

export function ReplaceCalendarScreen({
  navigation,
  route,
}: ScreenProps<'ReplaceCalendar'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const connection = useConnection(route.params.connectionId);
  if (connection === undefined) return <MissingConnection />;
  return (
    <SourceForm
      title={t('university.unlisted.updateTitle')}
      defaultName={connection.institution.name}
      fixedKind={findCalendarKind(connection)}
      onSubmit={async ({ source }, allowLeaving) => {
        const result = await importCalendar(account, connection, source);
        if (!result.ok) return result.failure;
        allowLeaving();
        if (navigation.isFocused()) navigation.goBack();
        return null;
      }}
    />
  );
}
