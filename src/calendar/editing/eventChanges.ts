import type { EventFields, EventRecord } from '@belfry/core/model/event';
import {
  createNestedPatch,
  resolveFields,
  type RecordChange,
} from '@belfry/core/model/recordPatch';
import { getMidnightMs } from '@belfry/core/time/wallTime';
import { dequal } from 'dequal';

import { generateRecordId } from '../../storage/generateId';
import { listOccurrenceTimes, type EventFormValues } from './eventForm';
import { shiftTimes, toEventTimes, toTimeFields } from './eventTimes';

interface EventEdit {
  initialValues: EventFormValues;
  values: EventFormValues;
  timeZone: string;
}

type DetailFields = Pick<EventFields, 'title' | 'kind' | 'courseId' | 'room'>;

function toDetailFields({ title, kind, courseId, room }: EventFormValues): DetailFields {
  return { title, kind, courseId, room: room || null };
}

/** One record for each occurrence, so that each has its own attendance and can be edited alone. */
export function planEventCreation(
  userId: string,
  values: EventFormValues,
  timeZone: string,
): RecordChange<EventRecord>[] {
  const seriesId = values.repeat === 'never' ? null : generateRecordId(userId);
  const details = { ...toDetailFields(values), format: null, subtitle: null, cancelled: false };
  return listOccurrenceTimes(values).map((times) => ({
    kind: 'create',
    record: {
      id: generateRecordId(userId),
      userId,
      deleted: false,
      source: 'manual',
      sourceId: null,
      externalId: null,
      seriesId,
      fields: { ...details, ...toTimeFields(times, timeZone) },
      overrides: {},
      change: null,
      hidden: false,
    },
  }));
}

function getEditedDetails({ initialValues, values }: EventEdit): Partial<DetailFields> {
  const initialDetails: Record<string, unknown> = toDetailFields(initialValues);
  const entries = Object.entries(toDetailFields(values));
  return Object.fromEntries(entries.filter(([name, value]) => value !== initialDetails[name]));
}

/** `record` takes the edited times, and keeps its distance in days from the edited occurrence. */
function getEditedTimes(
  record: EventRecord,
  { initialValues, values, timeZone }: EventEdit,
): Partial<EventFields> {
  if (dequal(initialValues.times, values.times)) return {};
  const { startMs } = toEventTimes(resolveFields(record), timeZone);
  const offsetMs = getMidnightMs(startMs) - getMidnightMs(initialValues.times.startMs);
  return toTimeFields(shiftTimes(values.times, offsetMs), timeZone);
}

/** Patches only the fields that the student changed; of an imported record, in `overrides`. */
export function planEventEdit(
  records: EventRecord[],
  edit: EventEdit,
): RecordChange<EventRecord>[] {
  const details = getEditedDetails(edit);
  return records.flatMap((record) => {
    const fields = { ...details, ...getEditedTimes(record, edit) };
    if (Object.keys(fields).length === 0) return [];
    const patch = createNestedPatch(record.source === 'imported' ? 'overrides' : 'fields', fields);
    return [{ kind: 'update', id: record.id, patch }];
  });
}
