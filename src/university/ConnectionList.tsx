import type { Connection } from '@belfry/core/model/connection';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../ui/Card';
import { IconTile, InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { FILE_PORTAL_KIND } from './connectedPortal';
import { useConnections } from './connectionCollection';
import { getOldestImportAt, hasProblem, usePortalStatuses } from './portalStatus';
import { PortalStatusPill } from './PortalStatusPill';
import { useDataAge } from './useDataAge';

function ConnectionRow({ connection }: { connection: Connection }): ReactNode {
  const navigation = useNavigation();
  const statuses = usePortalStatuses([connection]);
  const fileImportAt = connection.portals[FILE_PORTAL_KIND]?.lastImportAt;
  const dataAge = useDataAge(fileImportAt ?? getOldestImportAt(statuses));
  const problem = statuses.find(hasProblem);
  const { name } = connection.institution;
  return (
    <ListRow
      title={name}
      subtitle={dataAge}
      leading={<InitialsTile name={name} />}
      trailing={problem && <PortalStatusPill status={problem} />}
      onPress={() => navigation.navigate('ConnectionDetail', { connectionId: connection.id })}
    />
  );
}

/** The Settings section that lists the connected universities, with its title. */
export function ConnectionList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  return (
    <Section title={t('university.detail.listTitle')}>
      <RowGroup>
        {connections.map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} />
        ))}
        <ListRow
          title={t('university.actions.add')}
          leading={<IconTile icon="add" />}
          onPress={() => navigation.navigate('UniversityConnect')}
        />
      </RowGroup>
    </Section>
  );
}
