import ICAL from 'ical.js';

import type { EventFields } from '../model/event';
import { getLocalDate } from '../time/localDate';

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

function listEventProperties(event: ExportedEvent, { timeZone, nowMs }: ExportOptions): Property[] {
  const createBoundary = (name: string, epochMs: number): Property =>
    event.allDay
      ? [name, {}, 'date', getLocalDate(epochMs, timeZone)]
      : createDateTime(name, epochMs);
  return [
    createText('uid', event.uid),
    createDateTime('dtstamp', nowMs),
    createBoundary('dtstart', event.startsAt),
    createBoundary('dtend', event.endsAt),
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
