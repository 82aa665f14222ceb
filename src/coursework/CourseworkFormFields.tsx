import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { ZoneNotice } from '../calendar/ZoneNotice';
import { CourseSelectRow } from '../courses/CourseSelectRow';
import { RowGroup } from '../ui/Card';
import { DateTimeRow } from '../ui/DateTimeRow';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import type { CourseworkFormValues } from './courseworkForm';

const KINDS = ['assignment', 'quiz'] as const;
const PICKER_MODES = ['date', 'time'] as const;

interface CourseworkFormFieldsProps {
  control: Control<CourseworkFormValues>;
  autoFocus: boolean;
}

export function CourseworkFormFields({ control, autoFocus }: CourseworkFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const kind = useController({ control, name: 'kind' }).field;
  const courseId = useController({ control, name: 'courseId' }).field;
  const hasDeadline = useController({ control, name: 'hasDeadline' }).field;
  const dueWallTime = useController({ control, name: 'dueWallTimeMs' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('coursework.form.title')}
        placeholder={t('coursework.form.titlePlaceholder')}
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <SegmentedControl
        options={KINDS.map((value) => ({ value, label: t(`coursework.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <RowGroup>
        <CourseSelectRow value={courseId.value} onChange={courseId.onChange} />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="flag-outline"
          title={t('coursework.form.deadline')}
          value={hasDeadline.value}
          onChange={hasDeadline.onChange}
        />
        {hasDeadline.value &&
          PICKER_MODES.map((mode) => (
            <DateTimeRow
              key={mode}
              mode={mode}
              title={t(`coursework.form.${mode}`)}
              formatter={formatter}
              wallTimeMs={dueWallTime.value}
              onChange={dueWallTime.onChange}
            />
          ))}
      </RowGroup>
      {hasDeadline.value && <ZoneNotice />}
    </>
  );
}
