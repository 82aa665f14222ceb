import { toLocalDate } from '@belfry/core/time/localDate';
import { useState, type ReactNode } from 'react';

import type { Formatter } from '../i18n/createFormatter';
import { useServices } from '../services/scopes';
import { ListRow } from './ListRow';

interface DateTimeRowProps {
  mode: 'date' | 'time';
  title: string;
  formatter: Formatter;
  wallTimeMs: number;
  /** Receives `wallTimeMs` with its date or its time of day replaced. */
  onChange: (wallTimeMs: number) => void;
}

/** A row that opens the system's date or time picker. */
export function DateTimeRow({
  mode,
  title,
  formatter,
  wallTimeMs,
  onChange,
}: DateTimeRowProps): ReactNode {
  const { DateTimePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isCurrentYear =
    new Date(wallTimeMs).getUTCFullYear() === new Date(clock.getNowMs()).getUTCFullYear();
  const dateStyle = isCurrentYear ? 'shortWithWeekday' : 'shortWithYear';

  function confirmValue(pickedWallTimeMs: number): void {
    setIsOpen(false);
    onChange(pickedWallTimeMs);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={
          mode === 'date'
            ? formatter.formatDate(toLocalDate(wallTimeMs), dateStyle)
            : formatter.formatWallTime(wallTimeMs)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={title}
          wallTimeMs={wallTimeMs}
          language={formatter.language}
          uses24HourClock={formatter.deviceLocale.uses24HourClock}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
