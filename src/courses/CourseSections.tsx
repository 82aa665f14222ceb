import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '../calendar/EventRow';
import { useEvents } from '../calendar/events';
import { useCoursework } from '../coursework/coursework';
import { CourseworkRow } from '../coursework/CourseworkRow';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useNowMs } from '../ui/useNowMs';

const MAX_EVENT_COUNT = 3;
const MAX_COURSEWORK_COUNT = 4;

function EmptyCard({ message }: { message: string }): ReactNode {
  return (
    <Card>
      <Text variant="rowRegular" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

export function NextClassesSection({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const events = useEvents().filter((event) => event.courseId === courseId && event.endsAt > nowMs);
  return (
    <Section
      title={t('courses.detail.nextClasses')}
      action={{
        label: t('courses.detail.addClass'),
        onPress: () => navigation.navigate('EventForm', { courseId }),
      }}
    >
      {events.slice(0, MAX_EVENT_COUNT).map((event) => (
        <EventRow key={event.id} event={event} showsDate />
      ))}
      {events.length === 0 && <EmptyCard message={t('courses.detail.noClasses')} />}
    </Section>
  );
}

export function CourseworkSection({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useCoursework().filter((item) => item.courseId === courseId);
  const openItems = items.filter((item) => !item.done);

  function showAllItems(): void {
    navigation.navigate('Tabs', { screen: 'Coursework', params: { courseId } }, { pop: true });
  }

  return (
    <Section
      title={t('coursework.title')}
      action={{
        label: t('courses.detail.addCoursework'),
        onPress: () => navigation.navigate('CourseworkForm', { courseId }),
      }}
    >
      {items.length === 0 ? (
        <EmptyCard message={t('courses.detail.noCoursework')} />
      ) : (
        <RowGroup>
          {openItems.slice(0, MAX_COURSEWORK_COUNT).map(({ id }) => (
            <CourseworkRow key={id} courseworkId={id} variant="course" />
          ))}
          <ListRow
            title={t('courses.detail.showAll')}
            value={t('courses.detail.doneCount', {
              doneCount: items.length - openItems.length,
              itemCount: items.length,
            })}
            onPress={showAllItems}
          />
        </RowGroup>
      )}
    </Section>
  );
}
