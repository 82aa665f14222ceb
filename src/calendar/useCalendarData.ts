import { useMemo } from 'react';

import { useFormatter } from '../account/formatter';
import { useCoursework } from '../coursework/coursework';
import { usePrimaryConnection } from '../university/connectionCollection';
import type { CalendarData } from './calendarDays';
import { useEvents } from './events';

export function useCalendarData(): CalendarData {
  const events = useEvents();
  const coursework = useCoursework();
  const countryCode = usePrimaryConnection()?.institution.countryCode ?? null;
  const { timeZone } = useFormatter();
  return useMemo(
    () => ({ events, coursework, countryCode, timeZone }),
    [events, coursework, countryCode, timeZone],
  );
}
