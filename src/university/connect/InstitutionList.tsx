import type { Institution } from '@belfry/core/model/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { InitialsTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ScreenList } from '../../ui/ScreenList';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { listSupportedPortals } from '../connectedPortal';
import { useConnections } from '../connectionCollection';
import { listFeatures, searchInstitutions, useInstitutions } from './institutions';

interface InstitutionListProps {
  query: string;
  onSelect: (institution: Institution) => void;
}

export function InstitutionList({ query, onSelect }: InstitutionListProps): ReactNode {
  const { t } = useTranslation();
  const connections = useConnections();
  const { data, error, isFetching, refetch } = useInstitutions();
  const institutions = searchInstitutions(data ?? [], query);

  function describeInstitution(institution: Institution): string {
    if (connections.some(({ institutionId }) => institutionId === institution.id)) {
      return t('university.status.active');
    }
    if (listSupportedPortals(institution).length === 0) return t('university.connect.notSupported');
    return listFeatures(institution, { isSupported: true })
      .map((feature) => t(`university.features.${feature}`))
      .join(' · ');
  }

  function renderEmptyList(): ReactNode {
    if (data === undefined) {
      return isFetching ? (
        <SkeletonRows rowCount={7} />
      ) : (
        <ErrorState error={error} onRetry={() => void refetch()} />
      );
    }
    return (
      <EmptyState
        icon="search"
        title={t('university.connect.noMatchTitle')}
        message={t('university.connect.noMatchMessage')}
      />
    );
  }

  return (
    <ScreenList
      data={institutions}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<>{renderEmptyList()}</>}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === institutions.length - 1}>
          <ListRow
            title={item.name}
            subtitle={describeInstitution(item)}
            leading={<InitialsTile name={item.name} initials={item.countryCode} />}
            onPress={() => onSelect(item)}
          />
        </RowGroupItem>
      )}
    />
  );
}
