import { groupBy } from '@belfry/core/import/groupBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourseCollection } from '../courses/courseCollection';
import { CourseRow } from '../courses/CourseRow';
import { useCourses } from '../courses/courses';
import { useCoursework } from '../coursework/coursework';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen, ScrollScreen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StackHeader } from '../ui/StackHeader';

export function CoursesScreen({ navigation }: ScreenProps<'Courses'>): ReactNode {
  const { t } = useTranslation();
  const courses = [...useCourses().values()].sort(
    (first, second) => Number(first.hidden) - Number(second.hidden),
  );
  const isFirstPullPending = useIsFirstPullPending(getCourseCollection(useAccount()));
  const openItems = useCoursework().filter((item) => !item.done);
  const openItemsByCourse = groupBy(openItems, (item) => item.courseId);

  const addAction = {
    label: t('courses.addOwn'),
    onPress: () => navigation.navigate('CourseForm'),
  };
  const header = (
    <StackHeader title={t('courses.title')}>
      <IconButton icon="add" label={t('courses.add')} onPress={addAction.onPress} />
    </StackHeader>
  );
  if (courses.length === 0) {
    return (
      <ScrollScreen header={header}>
        {isFirstPullPending ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="school-outline"
            title={t('courses.emptyTitle')}
            message={t('courses.empty')}
            action={addAction}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        data={courses}
        keyExtractor={(course) => course.id}
        renderItem={({ item: course, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === courses.length - 1}>
            <CourseRow
              course={course}
              openItemCount={openItemsByCourse.get(course.id)?.length ?? 0}
            />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
