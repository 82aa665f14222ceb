import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useCourseworkItem } from '../coursework/coursework';
import {
  createCourseworkFormSchema,
  toCourseworkFields,
  toCourseworkFormValues,
  type CourseworkFormValues,
} from '../coursework/courseworkForm';
import { CourseworkFormFields } from '../coursework/CourseworkFormFields';
import { createCoursework, editCoursework } from '../coursework/editCoursework';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { EditorScreen } from '../ui/EditorScreen';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';

export function CourseworkFormScreen({
  navigation,
  route,
}: ScreenProps<'CourseworkForm'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { timeZone } = useFormatter();
  const { courseworkId, courseId } = route.params ?? {};
  const item = useCourseworkItem(courseworkId);
  const [defaultValues] = useState(() =>
    toCourseworkFormValues(item ?? { courseId }, timeZone, account.services.clock.getNowMs()),
  );
  const form = useForm({ resolver: zodResolver(createCourseworkFormSchema(t)), defaultValues });

  function saveCoursework(values: CourseworkFormValues): void {
    const before = toCourseworkFields(defaultValues, timeZone);
    const after = toCourseworkFields(values, timeZone);
    if (item === undefined) createCoursework(account, after);
    else editCoursework(account, item, { before, after });
    navigation.goBack();
  }

  if (courseworkId !== undefined && item === undefined) {
    return <MissingRecordScreen {...t('coursework.missing', { returnObjects: true })} />;
  }
  return (
    <EditorScreen
      title={t(item ? 'coursework.form.editTitle' : 'coursework.form.createTitle')}
      form={form}
      onSave={saveCoursework}
    >
      <CourseworkFormFields control={form.control} autoFocus={item === undefined} />
      {item?.source === 'imported' && (
        <Banner tone="neutral" message={t('coursework.form.importedNotice')} />
      )}
    </EditorScreen>
  );
}
