import { toLocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventFormValues } from '../calendar/editing/eventForm';
import { EventFormFields } from '../calendar/editing/EventFormFields';
import { useEventRecord } from '../calendar/editing/eventRecords';
import { useEventForm } from '../calendar/editing/useEventForm';
import type { ScreenProps } from '../navigation/types';
import { EditorScreen } from '../ui/EditorScreen';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';

export function EventFormScreen({ navigation, route }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, returnsToCalendar, ...defaults } = route.params ?? {};
  const record = useEventRecord(eventId);
  const { form, saveEvent } = useEventForm(record, defaults);

  function saveAndClose(values: EventFormValues): void {
    saveEvent(values);
    const date = toLocalDate(values.times.startMs);
    if (returnsToCalendar) navigation.popTo('Tabs', { screen: 'Calendar', params: { date } });
    else navigation.goBack();
  }

  if (eventId !== undefined && record === undefined) {
    return (
      <MissingRecordScreen
        title={t('calendar.detail.missingTitle')}
        message={t('calendar.detail.missingMessage')}
      />
    );
  }
  const title = t(record ? 'calendar.form.editTitle' : 'calendar.form.newTitle');
  return (
    <EditorScreen title={title} form={form} onSave={saveAndClose}>
      <EventFormFields control={form.control} record={record} />
    </EditorScreen>
  );
}
