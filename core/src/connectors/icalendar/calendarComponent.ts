import ICAL from 'ical.js';

import { FeedParseError } from './FeedParseError';

export interface CalendarProperty {
  parameters: Partial<Record<string, string>>;
  values: string[];
}

/** All names are lower case. */
export interface CalendarComponent {
  name: string;
  properties: Map<string, CalendarProperty[]>;
  children: CalendarComponent[];
  hasMalformedProperty: boolean;
}

type JCalProperty = [name: string, parameters: Record<string, string>, type: string, ...string[]];

const PROPERTY_NAME = /^[\w-]+(?=[:;])/;
const COMPONENT_BOUNDARY = /^(?:begin|end): ?(v[a-z]+|x-[\w-]+|standard|daylight)\s*$/i;

const TEXT = { defaultType: 'text' };
const TEXT_LIST = { defaultType: 'text', multiValue: ',' };

const PROPERTY_TYPES = {
  categories: TEXT_LIST,
  description: TEXT,
  dtend: TEXT,
  dtstart: TEXT,
  duration: TEXT,
  exdate: TEXT_LIST,
  location: TEXT,
  method: TEXT,
  prodid: TEXT,
  rdate: TEXT_LIST,
  'recurrence-id': TEXT,
  rrule: TEXT,
  sequence: TEXT,
  status: TEXT,
  summary: TEXT,
  tzid: TEXT,
  tzoffsetfrom: TEXT,
  tzoffsetto: TEXT,
  uid: TEXT,
  url: TEXT,
  'x-wr-timezone': TEXT,
};
const PROPERTY_NAMES = new Set(Object.keys(PROPERTY_TYPES));

/** Reads every value as text: the default design set corrupts a date that lacks `VALUE=DATE`. */
const DESIGN_SET = {
  value: { text: (ICAL.design.icalendar.value as { text: unknown }).text },
  param: {},
  property: PROPERTY_TYPES,
  propertyGroups: false,
};

function unfoldLines(text: string): string[] {
  const lines: string[] = [];
  for (const line of text.trim().split(/[\r\n]+\ufeff?/)) {
    const isContinuation = line.startsWith(' ') || line.startsWith('\t');
    lines.push(isContinuation ? (lines.pop() ?? '') + line.slice(1) : line);
  }
  return lines;
}

function createComponent(name: string): CalendarComponent {
  return { name, properties: new Map(), children: [], hasMalformedProperty: false };
}

function addProperty(component: CalendarComponent, line: string): void {
  try {
    const [name, parameters, , ...values] = ICAL.parse.property(line, DESIGN_SET) as JCalProperty;
    const properties = getProperties(component, name);
    properties.push({ parameters, values });
    component.properties.set(name, properties);
  } catch (error) {
    if (!(error instanceof ICAL.parse.ParserError)) throw error;
    component.hasMalformedProperty = true;
  }
}

/** Parses line by line, because `ICAL.parse` rejects a whole feed for one malformed line. */
export function parseCalendars(text: string): CalendarComponent[] {
  const root = createComponent('root');
  const ancestors: CalendarComponent[] = [];
  let component = root;
  for (const line of unfoldLines(text)) {
    const name = PROPERTY_NAME.exec(line)?.[0].toLowerCase() ?? '';
    if (PROPERTY_NAMES.has(name)) addProperty(component, line);
    const componentName = COMPONENT_BOUNDARY.exec(line)?.[1];
    if (componentName === undefined) continue;
    if (name === 'begin') {
      const child = createComponent(componentName.toLowerCase());
      component.children.push(child);
      ancestors.push(component);
      component = child;
    } else {
      component = ancestors.pop() ?? root;
    }
  }

  const calendars = getChildren(root, 'vcalendar');
  if (calendars.length === 0) throw new FeedParseError('not-icalendar', 'text has no VCALENDAR');
  if (component !== root || calendars.length !== root.children.length) {
    throw new FeedParseError('truncated', 'text has unbalanced BEGIN and END lines');
  }
  return calendars;
}

export function getChildren(component: CalendarComponent, name: string): CalendarComponent[] {
  return component.children.filter((child) => child.name === name);
}

export function getProperties(component: CalendarComponent, name: string): CalendarProperty[] {
  return component.properties.get(name) ?? [];
}

/** Trimmed, without empty values. */
export function getValues(property: CalendarProperty): string[] {
  return property.values.map((value) => value.trim()).filter((value) => value !== '');
}

/** Trimmed; null for a missing or blank property. */
export function getText(component: CalendarComponent, name: string): string | null {
  return component.properties.get(name)?.[0]?.values[0]?.trim() || null;
}
