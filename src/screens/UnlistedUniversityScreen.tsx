import type { PortalFailure } from '@belfry/core/portal/PortalError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { SourceForm } from '../university/connect/SourceForm';
import type { SourceInput } from '../university/connect/sourceSchema';
import { createUnlistedConnection, importCalendar } from '../university/connect/unlistedSources';
import { useOpenFirstImport } from '../university/connect/useOpenFirstImport';
import { isCalendarKind } from '../university/connectedPortal';

export function UnlistedUniversityScreen({
  navigation,
  route,
}: ScreenProps<'UnlistedUniversity'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const openFirstImport = useOpenFirstImport();
  const institution = route.params?.institution;

  async function connectSource(
    input: SourceInput,
    allowLeaving: () => void,
  ): Promise<PortalFailure | null> {
    const connection = createUnlistedConnection(account, input, institution);
    if (!isCalendarKind(input.source.kind)) {
      allowLeaving();
      navigation.navigate('NewConnection', { connection });
      return null;
    }
    const result = await importCalendar(account, connection, input.source);
    if (!result.ok) return result.failure;
    allowLeaving();
    if (navigation.isFocused()) openFirstImport(connection.id);
    return null;
  }

  return (
    <SourceForm
      title={t('university.unlisted.title')}
      defaultName={institution?.name ?? ''}
      onSubmit={connectSource}
    />
  );
}
