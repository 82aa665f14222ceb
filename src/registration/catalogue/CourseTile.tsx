import type { CatalogueCourse } from '@belfry/core/model/catalogue';
import type { ReactNode } from 'react';

import { useCourses } from '../../courses/courses';
import { deriveShortName } from '../../courses/deriveShortName';
import { InitialsTile } from '../../ui/IconTile';

const MAX_INITIALS_LENGTH = 3;

/** A course that the student already takes keeps its colour and short name. */
export function CourseTile({ course }: { course: CatalogueCourse }): ReactNode {
  const ownCourse = [...useCourses().values()].find(({ code }) => code === course.code);
  const shortName = ownCourse?.shortName ?? deriveShortName(course.title);
  return (
    <InitialsTile
      name={course.title}
      initials={shortName.slice(0, MAX_INITIALS_LENGTH).toUpperCase()}
      color={ownCourse?.color}
    />
  );
}
