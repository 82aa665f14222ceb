import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceSection } from '../courses/AttendanceSection';
import { useCourse } from '../courses/courses';
import { CourseworkSection, NextClassesSection } from '../courses/CourseSections';
import { CourseSettingsSection } from '../courses/CourseSettingsSection';
import type { ScreenProps } from '../navigation/types';
import { Banner } from '../ui/Banner';
import { DetailScreen } from '../ui/DetailScreen';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';

export function CourseDetailScreen({ navigation, route }: ScreenProps<'CourseDetail'>): ReactNode {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const course = useCourse(courseId);
  if (course === undefined) {
    return <MissingRecordScreen {...t('courses.missing', { returnObjects: true })} />;
  }

  const openForm = (): void => navigation.navigate('CourseForm', { courseId });
  return (
    <DetailScreen
      color={course.color}
      badge={{
        icon: 'school-outline',
        label: t(course.source === 'manual' ? 'courses.detail.manual' : 'courses.course'),
      }}
      title={course.title}
      subtitle={course.code ?? undefined}
      actions={[{ icon: 'create-outline', label: t('common.edit'), onPress: openForm }]}
    >
      {course.hidden ? (
        <Banner tone="neutral" icon="eye-off-outline" message={t('courses.detail.hiddenNotice')} />
      ) : (
        <>
          <NextClassesSection courseId={courseId} />
          <CourseworkSection courseId={courseId} />
          <AttendanceSection course={course} />
        </>
      )}
      <CourseSettingsSection course={course} />
    </DetailScreen>
  );
}
