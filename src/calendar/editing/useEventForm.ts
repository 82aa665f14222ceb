import type { EventRecord } from '@belfry/core/model/event';
import { resolveFields } from '@belfry/core/model/recordPatch';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { useAccount } from '../../services/scopes';
import { showToast } from '../../ui/toast';
import { getEventCollection } from '../eventCollection';
import { planEventCreation, planEventEdit } from './eventChanges';
import {
  createBlankFields,
  createEventFormSchema,
  toFormValues,
  type EventFormValues,
} from './eventForm';
import { listRecordsInScope } from './eventRecords';
import { getDefaultStartsAt } from './eventTimes';

interface EventForm {
  form: UseFormReturn<EventFormValues>;
  saveEvent: (values: EventFormValues) => void;
}

/** Edits `record`, or without one creates an event that starts from `defaults`. */
export function useEventForm(
  record: EventRecord | undefined,
  defaults: { startsAt?: number; courseId?: string },
): EventForm {
  const { t } = useTranslation();
  const account = useAccount();
  const { timeZone } = useFormatter();
  const [initialValues] = useState(() => {
    if (record !== undefined) return toFormValues(resolveFields(record), timeZone);
    const nowMs = account.services.clock.getNowMs();
    const { startsAt = getDefaultStartsAt(nowMs, timeZone), courseId = null } = defaults;
    return toFormValues(createBlankFields(startsAt, courseId), timeZone);
  });
  const schema = createEventFormSchema(t, { allowsUntitled: record?.source === 'imported' });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });

  function saveEvent(values: EventFormValues): void {
    const collection = getEventCollection(account);
    if (record === undefined) {
      const changes = planEventCreation(account.userId, values, timeZone);
      collection.applyChanges(changes);
      showToast(t('calendar.form.added', { count: changes.length }));
    } else {
      const records = listRecordsInScope(account, record, values.scope);
      collection.applyChanges(planEventEdit(records, { initialValues, values, timeZone }));
    }
  }

  return { form, saveEvent };
}
