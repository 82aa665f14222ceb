import { expect, it } from 'vitest';

import { createJobRecord, createTextContext } from '../../test/support/jobRecords';
import { planJobReminders } from './jobReminders';

function listReminders(jobProperties, timeZone) {
  const context = { ...createTextContext(timeZone), deviceId: 'this-phone' };
  return planJobReminders(createJobRecord(jobProperties), context).map(({ firesAt, body }) => [
    new Date(firesAt).toISOString().slice(0, 16),
    body,
  ]);
}

it('reminds of a Server Mode job on the evening before', () => {
  expect(listReminders({})).toEqual([
    ['2027-01-12T19:00', 'The bot runs tomorrow at 08:00. Check that your job is ready.'],
  ]);
});

it('asks for a new session a week before a Server Mode job that was scheduled earlier', () => {
  expect(listReminders({ createdAt: Date.parse('2027-01-01T12:00:00Z') })[0]).toEqual([
    '2027-01-06T07:00',
    'The bot runs in a week. Reconnect now, so that the server keeps your session.',
  ]);
});

it('uses the evening and the clock of the phone’s time zone', () => {
  expect(listReminders({}, 'America/Los_Angeles')).toEqual([
    ['2027-01-12T04:00', 'The bot runs tomorrow at 23:00. Check that your job is ready.'],
  ]);
});

it('warns 15 and 2 minutes before a Local Mode job of this phone', () => {
  expect(listReminders({ mode: 'local', deviceId: 'this-phone' }).slice(1)).toEqual([
    ['2027-01-13T06:45', 'Registration starts in 15 minutes. Open Belfry and keep it open.'],
    ['2027-01-13T06:58', 'Registration starts in 2 minutes. Belfry must be open and online now.'],
  ]);
});

it('sends only the evening reminder for a Local Mode job of another phone', () => {
  expect(listReminders({ mode: 'local', deviceId: 'other-phone' })).toHaveLength(1);
});
