import { getSourceId } from '@belfry/core/model/syncedRecord';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { useTheme } from '../../theme/theme';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useNowMs } from '../../ui/useNowMs';
import { FILE_PORTAL_KIND } from '../../university/connectedPortal';
import { useConnections } from '../../university/connectionCollection';
import { usePortalStatuses } from '../../university/portalStatus';
import type { CalendarEvent } from '../events';
import { describeSchedule } from './describeSchedule';

function useLastImportAt(sourceId: string | null): number | null {
  const connections = useConnections();
  const portalStatus = usePortalStatuses(connections).find(
    ({ connection, portal }) => getSourceId(connection.institutionId, portal.kind) === sourceId,
  );
  const fileConnection = connections.find(
    ({ institutionId }) => getSourceId(institutionId, FILE_PORTAL_KIND) === sourceId,
  );
  return (portalStatus ?? fileConnection?.portals[FILE_PORTAL_KIND])?.lastImportAt ?? null;
}

export function EventFacts({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const formatter = useFormatter();
  const phoneFormatter = useFormatter(formatter.deviceLocale.timeZone);
  const tint = useTheme().courseColors[event.color].text;
  const importedAt = useLastImportAt(event.sourceId);
  const origin =
    importedAt === null
      ? t(`calendar.detail.${event.source}`)
      : t('calendar.detail.importedAge', { age: formatter.formatAge(importedAt, nowMs) });
  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="time-outline" tint={tint} />}
        {...describeSchedule(event, { t, formatter, phoneFormatter, nowMs })}
      />
      <ListRow
        leading={<Icon name="location-outline" tint={tint} />}
        title={event.room ?? t('calendar.detail.noRoom')}
        subtitle={origin}
      />
    </RowGroup>
  );
}
