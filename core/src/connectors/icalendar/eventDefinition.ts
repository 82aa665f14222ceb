import { groupBy } from '../../import/groupBy';
import { getProperties, getText, getValues, type CalendarComponent } from './calendarComponent';
import type { CalendarZones } from './calendarZones';
import { readSchedule, type EventSchedule } from './eventSchedule';

export interface EventDetails {
  /** Empty when the event has no SUMMARY. */
  title: string;
  /** LOCATION */
  room: string | null;
  /** Unfit for change detection: ADE appends the time of the export. */
  description: string | null;
  url: string | null;
  categories: string[];
  cancelled: boolean;
}

/** One VEVENT. */
export interface EventDefinition {
  uid: string | null;
  sequence: number;
  /** RANGE=THISANDFUTURE: the override also applies to the later occurrences. */
  overridesFuture: boolean;
  details: EventDetails;
  schedule: EventSchedule;
}

/** TISS starts each UID with the time of the download. Other producers' timestamps are stable. */
const TISS_UID_PREFIX = /^\d{8}T\d{6}Z-/;

export function isTissProduct(productId: string | null): boolean {
  return /\btiss\b/i.test(productId ?? '');
}

function readUid(event: CalendarComponent, calendar: CalendarComponent): string | null {
  const uid = getText(event, 'uid');
  if (uid === null || !TISS_UID_PREFIX.test(uid)) return uid;
  const isTiss = /@tiss\./i.test(uid) || isTissProduct(getText(calendar, 'prodid'));
  return isTiss ? uid.replace(TISS_UID_PREFIX, '') : uid;
}

/** Null for an event whose schedule is unreadable. */
export function readEventDefinition(
  event: CalendarComponent,
  calendar: CalendarComponent,
  zones: CalendarZones,
): EventDefinition | null {
  const schedule = readSchedule(event, zones);
  if (schedule === null) return null;
  const [recurrenceId] = getProperties(event, 'recurrence-id');
  return {
    uid: readUid(event, calendar),
    sequence: Number(getText(event, 'sequence')) || 0,
    overridesFuture: recurrenceId?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
    details: {
      title: getText(event, 'summary') ?? '',
      room: getText(event, 'location'),
      description: getText(event, 'description'),
      url: getText(event, 'url'),
      categories: getProperties(event, 'categories').flatMap(getValues),
      cancelled:
        /^CANCELL?ED$/i.test(getText(event, 'status') ?? '') ||
        getText(calendar, 'method')?.toUpperCase() === 'CANCEL',
    },
    schedule,
  };
}

/** Of `definitions` with one UID, those with the highest SEQUENCE for each RECURRENCE-ID. */
export function selectLatestRevisions(definitions: EventDefinition[]): EventDefinition[] {
  const groups = groupBy(definitions, ({ schedule }) => schedule.recurrenceId?.wallTimeMs);
  return [...groups.values()].flatMap((revisions) => {
    const maxSequence = revisions.reduce((max, { sequence }) => Math.max(max, sequence), -Infinity);
    return revisions.filter(({ sequence }) => sequence === maxSequence);
  });
}
