import { expect, it } from 'vitest';

import { findTimeTicket } from './campusTime';

const LOCALE = { timeZone: 'America/Chicago', dateFormat: 'MM/dd/yyyy' };

it.each([
  ['07:30 AM', '2027-04-05T12:30Z'],
  ['12:00 AM', '2027-04-05T05:00Z'],
  ['12:15 PM', '2027-04-05T17:15Z'],
  ['19:30', '2027-04-06T00:30Z'],
])('reads the opening time %s', (time, expected) => {
  const ticket = findTimeTicket([`04/05/2027 ${time} - 08/30/2027 11:59 PM`], LOCALE, 0);

  expect(ticket).toEqual({
    startsAt: Date.parse(expected),
    endsAt: Date.parse('2027-08-31T04:59Z'),
  });
});

it('skips a ticket that has ended', () => {
  const lines = [
    '04/05/2027 07:30 AM - 04/09/2027 11:59 PM',
    '08/02/2027 08:00 AM - 08/30/2027 11:59 PM',
  ];

  const ticket = findTimeTicket(lines, LOCALE, Date.parse('2027-05-01T00:00Z'));

  expect(ticket.startsAt).toBe(Date.parse('2027-08-02T13:00Z'));
});

it('does not take the dates of a hold for a ticket', () => {
  expect(findTimeTicket(['From Date: 11/03/2026', 'To Date: 01/25/2027'], LOCALE, 0)).toBeNull();
});
