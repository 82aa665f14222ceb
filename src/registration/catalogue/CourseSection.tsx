import type { CatalogueCourse } from '@belfry/core/model/catalogue';
import type { ReactNode } from 'react';

import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { CourseTile } from './CourseTile';

interface CourseSectionProps {
  title: string;
  courses: CatalogueCourse[];
  onSelect: (course: CatalogueCourse) => void;
}

export function CourseSection({ title, courses, onSelect }: CourseSectionProps): ReactNode {
  if (courses.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {courses.map((course) => (
          <ListRow
            key={course.externalId}
            title={course.title}
            subtitle={`${course.code} · ${course.termName}`}
            leading={<CourseTile course={course} />}
            onPress={() => onSelect(course)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
