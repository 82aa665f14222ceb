import type { AttendanceState } from '@belfry/core/model/attendance';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '../calendar/events';
import { useAccount } from '../services/scopes';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { updateAttendance, useAttendance } from './attendance';
import { AttendanceSummary } from './AttendanceSummary';

const STATES: AttendanceState[] = ['present', 'absent', 'excused'];

export function AttendanceSection({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { state } = useAttendance(event.id);
  const { courseId } = event;
  const courseAction =
    courseId === null
      ? undefined
      : {
          label: t('calendar.detail.course'),
          onPress: () => navigation.navigate('CourseDetail', { courseId }),
        };

  function toggleState(pressedState: AttendanceState): void {
    account.services.playHaptic();
    updateAttendance(account, event.id, { state: pressedState === state ? null : pressedState });
  }

  return (
    <Section title={t('attendance.title')} action={courseAction}>
      <Card>
        <SegmentedControl
          options={STATES.map((value) => ({ value, label: t(`attendance.states.${value}`) }))}
          value={state}
          onChange={toggleState}
        />
        {courseId !== null && <AttendanceSummary courseId={courseId} />}
      </Card>
    </Section>
  );
}
