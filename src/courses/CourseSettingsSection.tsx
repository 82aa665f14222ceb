import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../account/profile';
import { ExactAlarmBanner } from '../notifications/ExactAlarmBanner';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useAccount } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SelectRow } from '../ui/SelectRow';
import { SwitchRow } from '../ui/SwitchRow';
import { showToast } from '../ui/toast';
import { getCourseCollection } from './courseCollection';
import { CourseColorPicker } from './CourseColorPicker';
import type { Course } from './courses';
import { deleteCourse } from './editCourse';

/** Asks for the permission that a class reminder still lacks. */
function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined) return null;
  if (permission === 'granted') return <ExactAlarmBanner />;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('reminders.notAllowed')}
      action={{ label: t('reminders.allow'), onPress: requestPermission }}
    />
  );
}

function DeleteCourseRow({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();

  function handlePress(): void {
    navigation.goBack();
    const undoDeletion = deleteCourse(account, course);
    showToast(t('courses.detail.deleted'), { label: t('common.undo'), onPress: undoDeletion });
  }

  return (
    <ListRow
      icon="trash-outline"
      title={t('courses.detail.delete')}
      subtitle={t('courses.detail.deleteHint')}
      isDestructive
      trailing={null}
      onPress={handlePress}
    />
  );
}

export function CourseSettingsSection({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collection = getCourseCollection(useAccount());
  const remindsByDefault = useProfile(({ preferences }) => preferences.notifications.classes);
  const reminderOptions = [
    {
      value: null,
      label: t(`courses.detail.${remindsByDefault ? 'remindersDefaultOn' : 'remindersDefaultOff'}`),
    },
    { value: true, label: t('courses.detail.remindersOn') },
    { value: false, label: t('courses.detail.remindersOff') },
  ];
  return (
    <Section title={t('courses.detail.settings')}>
      <RowGroup>
        <CourseColorPicker
          value={course.color}
          onChange={(color) => collection.update(course.id, { color })}
        />
        <ListRow
          icon="text-outline"
          title={t('courses.form.shortName')}
          value={course.shortName}
          onPress={() => navigation.navigate('CourseForm', { courseId: course.id })}
        />
        <SelectRow
          icon="notifications-outline"
          title={t('courses.detail.classReminders')}
          options={reminderOptions}
          value={course.classReminders}
          onChange={(classReminders) => collection.update(course.id, { classReminders })}
        />
      </RowGroup>
      {(course.classReminders ?? remindsByDefault) && <PermissionBanner />}
      <RowGroup>
        <SwitchRow
          icon="eye-off-outline"
          title={t('courses.detail.hide')}
          subtitle={t('courses.detail.hideHint')}
          value={course.hidden}
          onChange={(hidden) => collection.update(course.id, { hidden })}
        />
        {course.source === 'manual' && <DeleteCourseRow course={course} />}
      </RowGroup>
    </Section>
  );
}
