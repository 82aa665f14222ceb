import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { usePrimaryConnection } from '../university/connectionCollection';
import { useImportRefresh } from '../university/useImportRefresh';
import { useTimetableStatus } from './useTimetableStatus';

/** States why there are no events, and what to do next. */
export function EmptyTimetable({ onAddEvent }: { onAddEvent: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useTimetableStatus();
  const connectionId = usePrimaryConnection()?.id;
  const { onRefresh } = useImportRefresh();
  if (status === 'loading') return <SkeletonRows rowCount={3} />;

  const texts = {
    title: t(`calendar.empty.${status}.title`),
    message: t(`calendar.empty.${status}.message`),
  };
  const addEvent = { label: t('calendar.empty.addEvent'), onPress: onAddEvent };
  if (status === 'unconnected' || connectionId === undefined) {
    const connect = {
      label: t('calendar.connect'),
      onPress: () => navigation.navigate('UniversityConnect'),
    };
    return <EmptyState {...texts} action={connect} secondaryAction={addEvent} />;
  }
  if (status === 'failed') {
    const retry = { label: t('calendar.empty.importAgain'), onPress: onRefresh };
    return <EmptyState {...texts} icon="alert-circle-outline" tone="danger" action={retry} />;
  }
  if (status === 'neverImported') {
    const openConnection = {
      label: t('calendar.empty.openConnection'),
      onPress: () => navigation.navigate('ConnectionDetail', { connectionId }),
    };
    return <EmptyState {...texts} icon="cloud-download-outline" action={openConnection} />;
  }
  return <EmptyState {...texts} action={addEvent} />;
}
