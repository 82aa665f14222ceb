import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttendanceCollection } from '../attendance/attendanceCollection';
import { AttendanceSection } from '../attendance/AttendanceSection';
import { NoteSection } from '../attendance/NoteSection';
import { describeHeading } from '../calendar/detail/describeHeading';
import { EventFacts } from '../calendar/detail/EventFacts';
import { EventNotices } from '../calendar/detail/EventNotices';
import { OpenCoursework } from '../calendar/detail/OpenCoursework';
import { RemoveEventRow } from '../calendar/detail/RemoveEventRow';
import { useEventRecord } from '../calendar/editing/eventRecords';
import { getEventCollection } from '../calendar/eventCollection';
import { resolveEvent } from '../calendar/events';
import { findCourse, useCourses } from '../courses/courses';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { DetailScreen } from '../ui/DetailScreen';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { SyncNotice } from '../ui/SyncNotice';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const courses = useCourses();
  const record = useEventRecord(eventId);
  if (record === undefined) {
    return (
      <MissingRecordScreen
        title={t('calendar.detail.missingTitle')}
        message={t('calendar.detail.missingMessage')}
      />
    );
  }

  const event = resolveEvent(record, courses);
  const openForm = (): void => navigation.navigate('EventForm', { eventId });
  const documentKeys = [
    getEventCollection(account).getDocumentKey(eventId),
    getAttendanceCollection(account).getDocumentKey(eventId),
  ];
  return (
    <DetailScreen
      key={eventId}
      {...describeHeading(event, findCourse(courses, event.courseId), t)}
      color={event.color}
      actions={[{ icon: 'create-outline', label: t('common.edit'), onPress: openForm }]}
    >
      <EventNotices event={event} record={record} />
      <EventFacts event={event} />
      {!event.cancelled && <AttendanceSection event={event} />}
      <NoteSection eventId={eventId} />
      <SyncNotice documentKeys={documentKeys} />
      {event.courseId !== null && <OpenCoursework courseId={event.courseId} />}
      {!record.hidden && <RemoveEventRow record={record} courseId={event.courseId} />}
    </DetailScreen>
  );
}
