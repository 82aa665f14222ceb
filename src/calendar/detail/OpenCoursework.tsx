import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoursework } from '../../coursework/coursework';
import { CourseworkRow } from '../../coursework/CourseworkRow';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';

const MAX_ROW_COUNT = 3;

export function OpenCoursework({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useCoursework().filter((item) => item.courseId === courseId && !item.done);
  if (items.length === 0) return null;
  const showAll = {
    label: t('calendar.showAll', { count: items.length }),
    onPress: () => navigation.navigate('CourseDetail', { courseId }),
  };
  return (
    <Section
      title={t('calendar.detail.coursework')}
      action={items.length > MAX_ROW_COUNT ? showAll : undefined}
    >
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map(({ id }) => (
          <CourseworkRow key={id} courseworkId={id} variant="course" />
        ))}
      </RowGroup>
    </Section>
  );
}
