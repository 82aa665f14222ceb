import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ZoneNotice } from '../calendar/ZoneNotice';
import { ReminderPrompt } from '../notifications/ReminderPrompt';
import { SPACING } from '../theme/metrics';
import type { Action } from '../ui/Button';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/Section';
import { SyncNotice } from '../ui/SyncNotice';
import { Text } from '../ui/Text';
import type { Refresh } from '../ui/useRefreshControl';
import { ConnectionBanners } from '../university/ConnectionBanners';
import { useConnections } from '../university/connectionCollection';
import { getOldestImportAt } from '../university/portalStatus';
import { useDataAge } from '../university/useDataAge';
import { CourseworkRow } from './CourseworkRow';
import type { CourseworkListEntry, CourseworkStatus } from './listCourseworkEntries';
import { useCourseworkPortals } from './useCourseworkPortals';

const EMPTY_ICONS: Record<CourseworkStatus, IconName> = {
  open: 'checkmark-done',
  overdue: 'happy-outline',
  done: 'archive-outline',
};

function renderEntry({ item: entry }: ListRenderItemInfo<CourseworkListEntry>): ReactElement {
  if (entry.type === 'header') return <GroupHeader {...entry} />;
  return (
    <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
      <CourseworkRow courseworkId={entry.id} variant="list" />
    </RowGroupItem>
  );
}

function GroupHeader({ id, itemCount }: CourseworkListEntry & { type: 'header' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.groupHeader}>
      <SectionHeader
        title={t(`coursework.groups.${id}`)}
        color={id === 'overdue' ? 'danger' : 'text'}
        detail={String(itemCount)}
      />
    </View>
  );
}

function ListNotices(): ReactNode {
  return (
    <View style={styles.notices}>
      <ConnectionBanners />
      <SyncNotice />
      <ZoneNotice />
      <ReminderPrompt />
    </View>
  );
}

/** The age of the imported data, or the note that nothing can be imported. */
function ImportFootnote(): ReactNode {
  const { t } = useTranslation();
  const hasConnection = useConnections().length > 0;
  const portals = useCourseworkPortals();
  const dataAge = useDataAge(getOldestImportAt(portals));
  if (!hasConnection) return null;
  return (
    <Text variant="secondary" color="textSecondary" align="center" style={styles.footnote}>
      {portals.length === 0 ? t('coursework.empty.unsupported') : dataAge}
    </Text>
  );
}

interface CourseworkListProps {
  entries: CourseworkListEntry[];
  status: CourseworkStatus;
  addAction: Action;
  refresh: Refresh;
}

export function CourseworkList({
  entries,
  status,
  addAction,
  refresh,
}: CourseworkListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      refresh={refresh}
      ListHeaderComponent={ListNotices}
      ListFooterComponent={ImportFootnote}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            icon={EMPTY_ICONS[status]}
            tone={status === 'done' ? 'primary' : 'success'}
            title={t(`coursework.empty.${status}Title`)}
            message={t(`coursework.empty.${status}`)}
            action={status === 'open' ? addAction : undefined}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.small, paddingTop: SPACING.tiny },
  groupHeader: { paddingTop: SPACING.gap, paddingBottom: SPACING.small },
  empty: { paddingTop: 2 * SPACING.section },
  footnote: { paddingTop: SPACING.screen },
});
