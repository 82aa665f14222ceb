import { serializeCalendar } from '@belfry/core/export/serializeCalendar';

import { getFormatter } from '../account/formatter';
import type { AccountScope } from '../services/scopes';
import type { CalendarEvent } from './events';

export function exportCalendar(account: AccountScope, events: CalendarEvent[]): Promise<void> {
  const { clock, files } = account.services;
  // An event's id starts with the user id, which stays out of a shared file.
  const exportedEvents = events.map((event) => ({
    ...event,
    uid: `${event.id.replace(`${account.userId}_`, '')}@belfry`,
  }));
  const { timeZone } = getFormatter(account);
  const text = serializeCalendar(exportedEvents, { timeZone, nowMs: clock.getNowMs() });
  return files.shareTextFile({ name: 'belfry.ics', mime: 'text/calendar', text });
}
