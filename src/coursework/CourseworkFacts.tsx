import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { ZoneNotice } from '../calendar/ZoneNotice';
import { useCourse } from '../courses/courses';
import { useAccount } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { useNowMs } from '../ui/useNowMs';
import type { CourseworkItem } from './coursework';
import { describeChange, describeProgress } from './describeDeadline';
import { discardOverrides } from './undoableActions';

function DeadlineRow({ item }: { item: CourseworkItem }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const { dueAt } = item;
  const progress = describeProgress(item, { t, formatter, nowMs });
  return (
    <ListRow
      icon="time-outline"
      title={
        dueAt === null ? t('coursework.groups.undated') : formatter.formatRelativeDay(dueAt, nowMs)
      }
      subtitle={
        dueAt === null
          ? undefined
          : t('coursework.dueAtTime', { time: formatter.formatTime(dueAt) })
      }
      trailing={progress && <Pill {...progress} />}
    />
  );
}

/** The deadline and course of `item`, with notices of what an import or the student changed. */
export function CourseworkFacts({ item }: { item: CourseworkItem }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const course = useCourse(item.courseId);
  const changeText = describeChange(item, { t, formatter: useFormatter(), nowMs: useNowMs() });
  return (
    <>
      {changeText !== null && <Banner tone="info" message={changeText} />}
      <RowGroup>
        <DeadlineRow item={item} />
        {course && (
          <ListRow
            icon="school-outline"
            title={course.title}
            subtitle={course.code ?? undefined}
            onPress={() =>
              navigation.navigate('CourseDetail', { courseId: course.id }, { pop: true })
            }
          />
        )}
      </RowGroup>
      {item.dueAt !== null && <ZoneNotice />}
      {Object.keys(item.overrides).length > 0 && (
        <Banner
          tone="neutral"
          icon="create-outline"
          message={t('coursework.detail.edited')}
          action={{
            label: t('coursework.detail.restore'),
            onPress: () => discardOverrides(account, item),
          }}
        />
      )}
    </>
  );
}
