import type { EventRecord } from '@belfry/core/model/event';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../courses/courses';
import { CourseSelectRow } from '../../courses/CourseSelectRow';
import { useAccount } from '../../services/scopes';
import { RowGroup } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SelectRow } from '../../ui/SelectRow';
import { EVENT_KINDS, SERIES_SCOPES, type EventFormValues } from './eventForm';
import { hasOtherOccurrences } from './eventRecords';
import { EventTimeFields } from './EventTimeFields';

interface EventFormFieldsProps {
  control: Control<EventFormValues>;
  /** Undefined for a new event. */
  record: EventRecord | undefined;
}

export function EventFormFields({ control, record }: EventFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const scope = useController({ control, name: 'scope' }).field;
  const kind = useController({ control, name: 'kind' }).field;
  const courseId = useController({ control, name: 'courseId', rules: { deps: 'title' } }).field;
  const course = useCourse(courseId.value);
  return (
    <>
      {record && hasOtherOccurrences(account, record) && (
        <RowGroup>
          <SelectRow
            title={t('calendar.form.scopeTitle')}
            icon="repeat-outline"
            options={SERIES_SCOPES.map((value) => ({ value, label: t(`calendar.scope.${value}`) }))}
            value={scope.value}
            onChange={scope.onChange}
          />
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('calendar.form.title')}
        placeholder={course?.title ?? t('calendar.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <SegmentedControl
        options={EVENT_KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <EventTimeFields control={control} eventId={record?.id} />
      <RowGroup>
        <CourseSelectRow value={courseId.value} onChange={courseId.onChange} />
      </RowGroup>
      <FormTextField
        control={control}
        name="room"
        label={t('calendar.form.room')}
        placeholder={t('calendar.form.roomPlaceholder')}
        returnKeyType="done"
      />
    </>
  );
}
