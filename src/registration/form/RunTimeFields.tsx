import type { RegistrationTarget } from '@belfry/core/model/catalogue';
import { HOUR_MS } from '@belfry/core/time/durations';
import { toLocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import type { Formatter } from '../../i18n/createFormatter';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { DateTimeRow } from '../../ui/DateTimeRow';
import { FieldNote } from '../../ui/FieldNote';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useNowMs } from '../../ui/useNowMs';
import { formatRunTime } from '../formatRunTime';
import type { JobForm } from './jobForm';
import { parseRunTime, toRunTime } from './runTime';
import { TimeInput } from './TimeInput';

/** The date picker gets a time of day that exists in every zone. */
const NOON_MS = 12 * HOUR_MS;

interface RunTimeNotesProps {
  runAt: number;
  target: RegistrationTarget | null;
  formatter: Formatter;
  onSelect: (runAt: number) => void;
}

/** Relates `runAt` to the portal's registration period and to the phone's time zone. */
function RunTimeNotes({ runAt, target, formatter, onSelect }: RunTimeNotesProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const phoneFormatter = useFormatter(formatter.deviceLocale.timeZone);
  const opensAt = target?.opensAt ?? -Infinity;
  const closesAt = target?.closesAt ?? Infinity;
  return (
    <>
      {runAt === opensAt && <FieldNote hint={t('registration.form.prefilled')} />}
      {formatter.differsFromPhoneZone(runAt) && (
        <FieldNote
          hint={t('registration.form.phoneTime', {
            time: formatRunTime(phoneFormatter, runAt, nowMs),
          })}
        />
      )}
      {runAt !== opensAt && opensAt > nowMs && (
        <Banner
          tone="warning"
          message={t(
            runAt < opensAt ? 'registration.form.beforeOpening' : 'registration.form.afterOpening',
            {
              time: formatRunTime(formatter, opensAt, nowMs),
            },
          )}
          action={{ label: t('registration.form.useOpening'), onPress: () => onSelect(opensAt) }}
        />
      )}
      {runAt >= closesAt && closesAt > nowMs && (
        <Banner
          tone="warning"
          message={t('registration.form.afterClosing', {
            time: formatRunTime(formatter, closesAt, nowMs),
          })}
        />
      )}
    </>
  );
}

export function RunTimeFields({ form: { control } }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const [timeZone, target] = useWatch({ control, name: ['timeZone', 'target'] });
  const { field, fieldState } = useController({ control, name: 'time' });
  const { value, onChange } = field;
  const formatter = useFormatter(timeZone);
  const time = parseRunTime(value, timeZone);
  const error = time.ok ? fieldState.error?.message : t(`registration.errors.${time.error}`);
  const isRepeated = time.ok ? time.isRepeated : time.error === 'repeated_time';

  return (
    <Section title={t('registration.form.when')} detail={formatter.formatZoneName()}>
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t('registration.form.date')}
          formatter={formatter}
          wallTimeMs={Date.parse(value.date) + NOON_MS}
          onChange={(wallTimeMs) => onChange({ ...value, date: toLocalDate(wallTimeMs) })}
        />
        <ListRow
          icon="time-outline"
          title={t('registration.form.time')}
          trailing={<TimeInput value={value} hasError={error !== undefined} onChange={onChange} />}
        />
      </RowGroup>
      <FieldNote error={error} />
      {isRepeated && (
        <SegmentedControl
          options={[
            { value: 0, label: t('registration.form.firstOccurrence') },
            { value: 1, label: t('registration.form.secondOccurrence') },
          ]}
          value={value.occurrenceIndex}
          onChange={(occurrenceIndex) => onChange({ ...value, occurrenceIndex })}
        />
      )}
      {time.ok && (
        <RunTimeNotes
          runAt={time.runAt}
          target={target}
          formatter={formatter}
          onSelect={(runAt) => onChange(toRunTime(runAt, timeZone))}
        />
      )}
    </Section>
  );
}
