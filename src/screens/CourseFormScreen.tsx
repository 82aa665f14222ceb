import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../courses/courses';
import { deriveShortName } from '../courses/deriveShortName';
import {
  createCourse,
  createCourseFormSchema,
  editCourse,
  toCourseFormValues,
  type CourseFormValues,
} from '../courses/editCourse';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { EditorScreen } from '../ui/EditorScreen';
import { FormTextField } from '../ui/FormTextField';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';

export function CourseFormScreen({ navigation, route }: ScreenProps<'CourseForm'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const courseId = route.params?.courseId ?? null;
  const course = useCourse(courseId);
  const [defaultValues] = useState(() => toCourseFormValues(course));
  const form = useForm({ resolver: zodResolver(createCourseFormSchema(t)), defaultValues });
  const { control, setFocus } = form;
  const title = useWatch({ control, name: 'title' });

  function saveCourse(values: CourseFormValues): void {
    if (course === undefined) {
      navigation.replace('CourseDetail', { courseId: createCourse(account, values) });
    } else {
      editCourse(account, course, { before: defaultValues, after: values });
      navigation.goBack();
    }
  }

  if (courseId !== null && course === undefined) {
    return <MissingRecordScreen {...t('courses.missing', { returnObjects: true })} />;
  }
  return (
    <EditorScreen
      title={t(course ? 'courses.form.editTitle' : 'courses.form.createTitle')}
      form={form}
      onSave={saveCourse}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('courses.form.title')}
        placeholder={t('courses.form.titlePlaceholder')}
        autoFocus={course === undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('code')}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('courses.form.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('shortName')}
      />
      <FormTextField
        control={control}
        name="shortName"
        label={t('courses.form.shortName')}
        hint={t('courses.form.shortNameHint')}
        placeholder={deriveShortName(title.trim())}
        autoCorrect={false}
        returnKeyType="done"
      />
    </EditorScreen>
  );
}
