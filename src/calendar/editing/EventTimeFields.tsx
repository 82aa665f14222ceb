import { getMidnightMs } from '@belfry/core/time/wallTime';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { DateTimeRow } from '../../ui/DateTimeRow';
import { SelectRow } from '../../ui/SelectRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { OverlapWarning } from '../OverlapWarning';
import { ZoneNotice } from '../ZoneNotice';
import { getRepeatUntilMs, listOccurrenceTimes, REPEATS, type EventFormValues } from './eventForm';
import { setEndTime, setStart, toTimeFields } from './eventTimes';

interface EventTimeFieldsProps {
  control: Control<EventFormValues>;
  /** Absent for a new event. Only a new event can be made to repeat. */
  eventId?: string;
}

export function EventTimeFields({ control, eventId }: EventTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timesField = useController({ control, name: 'times', rules: { deps: 'repeatUntilMs' } });
  const repeat = useController({ control, name: 'repeat', rules: { deps: 'repeatUntilMs' } }).field;
  const until = useController({ control, name: 'repeatUntilMs' });
  const { value: times, onChange: setTimes } = timesField.field;
  const schedule = { times, repeat: repeat.value, repeatUntilMs: until.field.value };
  const showsEndDate = times.allDay || getMidnightMs(times.endMs) !== getMidnightMs(times.startMs);
  const error = timesField.fieldState.error?.message ?? until.fieldState.error?.message;
  const startProps = {
    formatter,
    wallTimeMs: times.startMs,
    onChange: (startMs: number) => setTimes(setStart(times, startMs)),
  };
  const endProps = { formatter, wallTimeMs: times.endMs };

  return (
    <>
      {error !== undefined && <Banner tone="danger" message={error} />}
      <RowGroup>
        <SwitchRow
          title={t('calendar.event.allDay')}
          icon="sunny-outline"
          value={times.allDay}
          onChange={(allDay) => setTimes({ ...times, allDay })}
        />
        <DateTimeRow
          {...startProps}
          mode="date"
          title={t(showsEndDate ? 'calendar.form.startDate' : 'calendar.form.date')}
        />
        {!times.allDay && (
          <DateTimeRow {...startProps} mode="time" title={t('calendar.form.startTime')} />
        )}
        {!times.allDay && (
          <DateTimeRow
            {...endProps}
            mode="time"
            title={t('calendar.form.endTime')}
            onChange={(endMs) => setTimes(setEndTime(times, endMs))}
          />
        )}
        {showsEndDate && (
          <DateTimeRow
            {...endProps}
            mode="date"
            title={t('calendar.form.endDate')}
            onChange={(endMs) => setTimes({ ...times, endMs })}
          />
        )}
        {eventId === undefined && (
          <SelectRow
            title={t('calendar.form.repeat')}
            icon="repeat-outline"
            options={REPEATS.map((value) => ({
              value,
              label: t(`calendar.form.repeats.${value}`),
            }))}
            value={repeat.value}
            onChange={repeat.onChange}
          />
        )}
        {repeat.value !== 'never' && (
          <DateTimeRow
            mode="date"
            title={t('calendar.form.repeatUntil')}
            formatter={formatter}
            wallTimeMs={getRepeatUntilMs(schedule)}
            onChange={until.field.onChange}
          />
        )}
      </RowGroup>
      <ZoneNotice />
      <OverlapWarning
        eventId={eventId}
        occurrences={listOccurrenceTimes(schedule).map((occurrence) =>
          toTimeFields(occurrence, formatter.timeZone),
        )}
      />
    </>
  );
}
