import ICAL from 'ical.js';

import type { EventFields } from '../model/event';
import { getEventDates } from '../time/eventDates';
import { addLocalDays } from '../time/localDate';

interface ExportedEvent extends Pick<
  EventFields,
  'title' | 'subtitle' | 'room' | 'startsAt' | 'endsAt' | 'allDay' | 'cancelled'
> {
  /** The same in every export, so that a calendar app updates the event instead of adding it. */
  uid: string;
}

interface ExportOptions {
  /** The zone of the all-day events' dates. */
  timeZone: string;
  nowMs: number;
}

/** A property in jCal form (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: object, type: string, value: string];

function createText(name: string, text: string): Property {
  // ical.js escapes LF, but not CR.
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function createDateTime(name: string, epochMs: number): Property {
  return [name, {}, 'date-time', `${new Date(epochMs).toISOString().slice(0, 19)}Z`];
}

function listBoundaries(event: ExportedEvent, timeZone: string): Property[] {
  if (!event.allDay) {
    return [createDateTime('dtstart', event.startsAt), createDateTime('dtend', event.endsAt)];
  }
  const [firstDate, lastDate] = getEventDates(event, timeZone);
  return [
    ['dtstart', {}, 'date', firstDate],
    ['dtend', {}, 'date', addLocalDays(lastDate, 1)],
  ];
}

function listEventProperties(event: ExportedEvent, { timeZone, nowMs }: ExportOptions): Property[] {
  return [
    createText('uid', event.uid),
    createDateTime('dtstamp', nowMs),
    ...listBoundaries(event, timeZone),
    createText('summary', event.title),
    createText('location', event.room ?? ''),
    createText('description', event.subtitle ?? ''),
    createText('status', event.cancelled ? 'CANCELLED' : 'CONFIRMED'),
  ].filter(([, , , value]) => value !== '');
}

/** The text of an .ics file with one VEVENT for each of `events`. */
export function serializeCalendar(events: ExportedEvent[], options: ExportOptions): string {
  return ICAL.stringify([
    'vcalendar',
    [createText('version', '2.0'), createText('prodid', '-//Belfry//Calendar//EN')],
    events.map((event) => ['vevent', listEventProperties(event, options), []]),
  ]);
}
