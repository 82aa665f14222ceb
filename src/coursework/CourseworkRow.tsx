import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import { useCourse } from '../courses/courses';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNowMs } from '../ui/useNowMs';
import { useCourseworkItem, type CourseworkItem } from './coursework';
import { describeDeadline, findRecentChange } from './describeDeadline';
import { DoneCheckbox } from './DoneCheckbox';

/**
 * `summary` names the course, `list` the course and the kind, and `course` only the kind. `day`
 * is `summary` under a heading that names the day, so its deadline is "Due 18:00".
 */
type RowVariant = 'summary' | 'list' | 'course' | 'day';

interface RowPartProps {
  item: CourseworkItem;
  variant: RowVariant;
}

function RowSubtitle({ item, variant }: RowPartProps): ReactNode {
  const { t } = useTranslation();
  const { courseColors } = useTheme();
  const course = useCourse(item.courseId);
  const courseTitle = variant === 'course' ? undefined : course?.title;
  const showsKind = variant === 'list' || courseTitle === undefined;
  const parts = [courseTitle, showsKind && t(`coursework.kinds.${item.kind}`)];
  return (
    <View style={styles.subtitle}>
      {course && <Dot color={courseColors[course.color].accent} />}
      <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {item.note !== '' && <Icon name="document-text-outline" size={13} color="textSecondary" />}
    </View>
  );
}

function RowDeadline({ item, variant }: RowPartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const label = describeDeadline(item, { t, formatter, nowMs });
  if (label === null || item.dueAt === null) return null;

  const change = findRecentChange(item, nowMs);
  // The list's group heading already says "Today".
  const time = variant === 'list' ? label.timeToday : undefined;
  const text =
    variant === 'day'
      ? t('coursework.dueAtTime', { time: formatter.formatTime(item.dueAt) })
      : (time ?? label.text);
  return (
    <View style={styles.deadline}>
      {label.tone === null ? (
        <Text variant="secondary" color="textSecondary" align="right">
          {text}
        </Text>
      ) : (
        <Pill label={text} tone={label.tone} icon={time ? 'time-outline' : undefined} />
      )}
      {change && (
        <Text variant="pill" color="info">
          {t(`coursework.changes.${change.kind}`)}
        </Text>
      )}
    </View>
  );
}

interface CourseworkRowProps {
  courseworkId: string;
  variant?: RowVariant;
}

/** A row for a `RowGroup`. It subscribes to its own item, so a tick renders no other row. */
export const CourseworkRow = memo(function CourseworkRow({
  courseworkId,
  variant = 'summary',
}: CourseworkRowProps): ReactNode {
  const navigation = useNavigation();
  const item = useCourseworkItem(courseworkId);
  if (item === undefined) return null;
  return (
    <View style={styles.row}>
      <DoneCheckbox item={item} />
      <Touchable
        onPress={() => navigation.navigate('CourseworkDetail', { courseworkId })}
        style={styles.content}
      >
        <View style={styles.texts}>
          <Text variant="row" color={item.done ? 'textSecondary' : 'text'} numberOfLines={2}>
            {item.title}
          </Text>
          <RowSubtitle item={item} variant={variant} />
        </View>
        <RowDeadline item={item} variant={variant} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingRight: SPACING.card,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  deadline: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
});
