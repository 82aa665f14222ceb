import type { LocalDate } from '@belfry/core/time/localDate';
import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '../../account/formatter';
import { useServices } from '../../services/scopes';
import { getDefaultStartsAt, getHourStartsAt } from '../editing/eventTimes';

/** Opens the form for a new event. Saving it returns to the calendar on the event's date. */
export function useOpenEventForm(): (date: LocalDate, hour?: number) => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { timeZone } = useFormatter();
  return (date, hour) => {
    const startsAt =
      hour === undefined
        ? getDefaultStartsAt(clock.getNowMs(), timeZone, date)
        : getHourStartsAt(date, hour, timeZone);
    navigation.navigate('EventForm', { startsAt, returnsToCalendar: true });
  };
}
