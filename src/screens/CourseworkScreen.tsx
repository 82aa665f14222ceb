import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useCourses } from '../courses/courses';
import { isDueSoon } from '../coursework/coursework';
import { CourseFilter, StatusFilter } from '../coursework/CourseworkFilters';
import { CourseworkList } from '../coursework/CourseworkList';
import {
  filterByCourse,
  groupByStatus,
  listCourseworkEntries,
  type CourseworkStatus,
} from '../coursework/listCourseworkEntries';
import { NoCourseworkState } from '../coursework/NoCourseworkState';
import { useDebouncedCoursework } from '../coursework/useDebouncedCoursework';
import type { ScreenProps, TabParams } from '../navigation/types';
import { IconButton } from '../ui/IconButton';
import { Screen, ScrollScreen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';
import { useNowMs } from '../ui/useNowMs';
import { useImportRefresh } from '../university/useImportRefresh';

type CourseworkScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParams, 'Coursework'>,
  ScreenProps<'Tabs'>
>;

export function CourseworkScreen({ navigation, route }: CourseworkScreenProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const nowMs = useNowMs();
  const refresh = useImportRefresh();
  const [status, setStatus] = useState<CourseworkStatus>('open');
  const allItems = useDebouncedCoursework();
  const { courses, courseId, items } = filterByCourse(
    allItems,
    useCourses(),
    route.params?.courseId,
  );
  const itemsByStatus = groupByStatus(items, nowMs);
  const dueSoonCount = items.filter((item) => isDueSoon(item, nowMs)).length;
  // Without any item, "Nothing due" would be false after a failed import.
  const subtitle =
    allItems.length === 0
      ? t('coursework.subtitle')
      : t('coursework.dueSoon', { count: dueSoonCount });

  function openForm(): void {
    setStatus('open');
    navigation.navigate('CourseworkForm', { courseId: courseId ?? undefined });
  }

  const addAction = { label: t('coursework.addOwn'), onPress: openForm };
  const titleBar = (
    <TabHeader title={t('coursework.title')} subtitle={subtitle}>
      <IconButton
        icon="school-outline"
        variant="outlined"
        label={t('courses.title')}
        onPress={() => navigation.navigate('Courses')}
      />
      <IconButton icon="add" variant="filled" label={t('coursework.add')} onPress={openForm} />
    </TabHeader>
  );

  if (allItems.length === 0) {
    return (
      <ScrollScreen header={titleBar} refresh={refresh}>
        <NoCourseworkState addAction={addAction} />
      </ScrollScreen>
    );
  }
  const header = (
    <>
      {titleBar}
      <StatusFilter itemsByStatus={itemsByStatus} value={status} onChange={setStatus} />
      {courses.length > 0 && (
        <CourseFilter
          courses={courses}
          value={courseId}
          onChange={(selectedId) => navigation.setParams({ courseId: selectedId })}
        />
      )}
    </>
  );
  return (
    <Screen header={header}>
      <CourseworkList
        // A new filter starts at the top of the list.
        key={`${status}/${courseId}`}
        entries={listCourseworkEntries(itemsByStatus[status], nowMs, timeZone)}
        status={status}
        addAction={addAction}
        refresh={refresh}
      />
    </Screen>
  );
}
