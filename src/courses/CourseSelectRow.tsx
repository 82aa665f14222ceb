import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme/theme';
import { Dot } from '../ui/Dot';
import { SelectRow } from '../ui/SelectRow';
import { useCourses } from './courses';

interface CourseSelectRowProps {
  /** A course id, or null for no course. */
  value: string | null;
  onChange: (courseId: string | null) => void;
}

/** A form row for choosing one of the visible courses, or none. */
export function CourseSelectRow({ value, onChange }: CourseSelectRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, courseColors } = useTheme();
  const courses = useCourses();
  const courseOptions = [...courses.values()]
    .filter((course) => !course.hidden || course.id === value)
    .map((course) => ({
      value: course.id,
      label: course.title,
      leading: <Dot size={12} color={courseColors[course.color].accent} />,
    }));
  return (
    <SelectRow
      title={t('courses.course')}
      icon="school-outline"
      options={[
        { value: null, label: t('courses.none'), leading: <Dot size={12} color={colors.border} /> },
        ...courseOptions,
      ]}
      value={value !== null && courses.has(value) ? value : null}
      onChange={onChange}
    />
  );
}
