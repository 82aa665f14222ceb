import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useEvents } from '../calendar/events';
import { joinDetails } from '../calendar/eventText';
import { useCourse } from '../courses/courses';
import { useAccount } from '../services/scopes';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from '../ui/Text';
import { getAttendanceCollection } from './attendanceCollection';
import { ATTENDANCE_TONES } from './attendanceTones';
import { countAttendance } from './countAttendance';

function RemainingAbsences({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      variant={count > 0 ? 'secondary' : 'label'}
      color={count > 0 ? 'textSecondary' : 'danger'}
    >
      {count < 0
        ? t('attendance.overAllowance', { count: -count })
        : t('attendance.remaining', { count })}
    </Text>
  );
}

/** A course's attendance bar and totals, as the content of a `Card`. */
export function AttendanceSummary({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { records } = useStore(getAttendanceCollection(useAccount()).store);
  const allowance = useCourse(courseId)?.absenceAllowance ?? null;
  const totals = countAttendance(courseId, useEvents(), records);
  const { states, markedCount, presentCount, absentCount, excusedCount } = totals;
  return (
    <View style={styles.summary}>
      {states.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {states.map((state, index) => {
            const backgroundColor = colors[state ? ATTENDANCE_TONES[state] : 'border'];
            return <View key={index} style={[styles.segment, { backgroundColor }]} />;
          })}
        </View>
      )}
      <View style={styles.totals}>
        <Text variant="row">
          {joinDetails([
            markedCount === 0
              ? t('attendance.nothingMarked')
              : t('attendance.attended', { presentCount, markedCount }),
            excusedCount > 0 && t('attendance.excused', { count: excusedCount }),
          ])}
        </Text>
        {allowance !== null && <RemainingAbsences count={allowance - absentCount} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: SPACING.tiny },
  segment: { flexGrow: 1, minWidth: 3, height: 8, borderRadius: RADIUS.pill },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
