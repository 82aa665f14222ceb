import { readFileSync } from 'node:fs';

import { DAY_MS } from '@belfry/core/time/durations';
import { describe, expect, it } from 'vitest';

import { createCourseRecord, createEventRecord } from '../../dev/seed/records';
import {
  createTextContext,
  parseJanuaryTime,
  resolveRecords,
} from '../../test/support/courseworkViews';
import { widgetTimelineSchema } from '../services/widget';
import { createScheduleTimeline } from './createScheduleTimeline';
import { selectCurrentEntry } from './widgetTimeline';

const NOW = '12T08:00';

function createEvent(title, startTime, fields, properties) {
  const startsAt = parseJanuaryTime(startTime);
  return createEventRecord('user', { title, startsAt, ...fields }, { id: title, ...properties });
}

/** The timeline as a widget reads it from storage. */
function createStoredTimeline(records, textOptions) {
  const { events } = resolveRecords(records);
  const timeline = createScheduleTimeline(
    events,
    createTextContext(textOptions),
    parseJanuaryTime(NOW),
  );
  return widgetTimelineSchema.parse(JSON.parse(JSON.stringify(timeline)));
}

const getEntry = (timeline, time) => selectCurrentEntry(timeline, parseJanuaryTime(time));
const listTitles = (entry) => entry.events.map(({ title }) => title);

const events = [
  createEvent('Algebra', '12T10:15', { format: 'lecture' }),
  createEvent('Algorithms', '12T13:00'),
  createEvent('Databases', '12T15:00'),
  createEvent('Ethics', '12T19:00'),
  createEvent('Statistics', '15T09:00'),
];
const weekTimeline = createStoredTimeline({ events });

it.each([
  ['12T08:00', 'Today', ['Algebra', 'Algorithms']],
  ['12T11:14', 'Today', ['Algebra', 'Algorithms']],
  ['12T11:15', 'Today', ['Algorithms', 'Databases']],
  ['12T16:00', 'Today', ['Ethics']],
  ['12T20:00', 'Fri 15 Jan', ['Statistics']],
  ['14T00:00', 'Tomorrow', ['Statistics']],
  ['15T00:00', 'Today', ['Statistics']],
])(
  'advances without the app: at %s it shows %s with %j',
  (time, expectedHeading, expectedTitles) => {
    const entry = getEntry(weekTimeline, time);
    expect([entry.heading, listTitles(entry)]).toEqual([expectedHeading, expectedTitles]);
  },
);

it('shows time and room, and links to the event', () => {
  expect(getEntry(weekTimeline, NOW).events[0]).toMatchObject({
    startTime: '10:15',
    endTime: '11:15',
    details: 'HS 8 · Lecture',
    link: 'belfry://events/Algebra',
  });
});

it('counts the events of the day that do not fit', () => {
  expect(getEntry(weekTimeline, NOW).headingDetail).toBe('+2 more');
});

it("names the next day with events below the day's last one", () => {
  expect(getEntry(weekTimeline, '12T16:00').message).toBe('Next: Fri 15 Jan, 09:00');
});

it('says that nothing is coming up after the last event', () => {
  expect(getEntry(weekTimeline, '15T10:00')).toMatchObject({
    events: [],
    message: 'Nothing coming up',
  });
});

it('asks to open the app when the timeline ends before the timetable does', () => {
  const dailyEvents = Array.from({ length: 61 }, (_, index) =>
    createEventRecord('user', { startsAt: parseJanuaryTime(NOW) + index * DAY_MS }),
  );
  expect(createStoredTimeline({ events: dailyEvents }).entries.at(-1).message).toBe(
    'Open Belfry to see your schedule',
  );
});

it('omits the events that Home omits', () => {
  const timeline = createStoredTimeline({
    courses: [createCourseRecord('user', {}, { id: 'hiddenCourse', hidden: true })],
    events: [
      createEvent('Cancelled', '12T09:00', { cancelled: true }),
      createEvent('Hidden', '12T09:00', {}, { hidden: true }),
      createEvent('Deleted', '12T09:00', {}, { deleted: true }),
      createEvent('InHiddenCourse', '12T09:00', { courseId: 'hiddenCourse' }),
      createEvent('Visible', '12T12:00'),
    ],
  });
  expect(listTitles(getEntry(timeline, NOW))).toEqual(['Visible']);
});

it("lists an overnight event with the next day's events after midnight", () => {
  const timeline = createStoredTimeline({
    events: [createEvent('Observatory', '12T23:30'), createEvent('Algebra', '13T10:15')],
  });
  expect(listTitles(getEntry(timeline, '13T00:10'))).toEqual(['Observatory', 'Algebra']);
});

it("labels the university's zone while abroad", () => {
  const timeline = createStoredTimeline({ events }, { deviceTimeZone: 'Pacific/Noumea' });
  expect(getEntry(timeline, '12T16:00').headingDetail).toBe('Vienna time');
});

it("uses the app's language", () => {
  expect(getEntry(createStoredTimeline({ events }, { language: 'de' }), NOW).heading).toBe('Heute');
});

describe('the Swift decoder', () => {
  const swiftSource = readFileSync('targets/widget/ScheduleTimeline.swift', 'utf8');
  const [entry] = weekTimeline.entries;

  it.each([
    ['ScheduleTimeline', weekTimeline],
    ['ScheduleEntry', entry],
    ['ScheduleEvent', entry.events[0]],
    ['ScheduleColor', weekTimeline.textColor],
  ])('declares the serialized keys of %s', (structName, value) => {
    const [, body] = swiftSource.match(new RegExp(`struct ${structName}: Decodable {([^}]*)}`));
    const propertyNames = [...body.matchAll(/let (\w+):/g)].map(([, name]) => name);
    expect(propertyNames).toEqual(Object.keys(value));
  });
});
