import type { AttendanceState } from '@belfry/core/model/attendance';

import type { Tone } from '../theme/tones';

export const ATTENDANCE_TONES = {
  present: 'success',
  absent: 'danger',
  excused: 'warning',
} as const satisfies Record<AttendanceState, Tone>;
