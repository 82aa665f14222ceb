import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttendanceSummary } from '../attendance/AttendanceSummary';
import { useAccount } from '../services/scopes';
import { SPACING } from '../theme/metrics';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { getCourseCollection } from './courseCollection';
import type { Course } from './courses';

/** Steps through "not set", 0, 1, 2 and so on. */
function AllowanceStepper({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const collection = getCourseCollection(useAccount());
  const allowance = course.absenceAllowance;
  const setAllowance = (absenceAllowance: number | null): void =>
    collection.update(course.id, { absenceAllowance });
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="outlined"
        label={t('courses.detail.decreaseAllowance')}
        disabled={allowance === null}
        onPress={() => setAllowance(allowance ? allowance - 1 : null)}
      />
      <Text aria-live="polite" variant="section" align="center" style={styles.value}>
        {allowance ?? '–'}
      </Text>
      <IconButton
        icon="add"
        variant="outlined"
        label={t('courses.detail.increaseAllowance')}
        onPress={() => setAllowance(allowance === null ? 0 : allowance + 1)}
      />
    </View>
  );
}

export function AttendanceSection({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('courses.detail.attendance')}>
      <RowGroup>
        <View style={styles.summary}>
          <AttendanceSummary courseId={course.id} />
        </View>
        <ListRow
          title={t('courses.detail.allowance')}
          subtitle={course.absenceAllowance === null ? t('courses.detail.noAllowance') : undefined}
          trailing={<AllowanceStepper course={course} />}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.card },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 36 },
});
