import type { AttendanceState } from '@belfry/core/model/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { ATTENDANCE_TONES } from './attendanceTones';

const ICONS: Record<AttendanceState, IconName> = {
  present: 'checkmark-circle',
  absent: 'close-circle',
  excused: 'remove-circle',
};

export function AttendancePill({ state }: { state: AttendanceState }): ReactNode {
  const { t } = useTranslation();
  const label = t(`attendance.states.${state}`);
  return <Pill label={label} tone={ATTENDANCE_TONES[state]} icon={ICONS[state]} isOnTint />;
}
