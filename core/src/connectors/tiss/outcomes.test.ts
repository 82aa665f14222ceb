import { expect, it } from 'vitest';

import { systemClock } from '../../time/clock';
import { classifyMessage, classifyMissingButton, parseMessage } from './outcomes';

it('does not take a group named "Warteliste" for the waiting list', () => {
  expect(classifyMessage('Sie wurden erfolgreich zur Gruppe "Warteliste" angemeldet.')).toBe(
    'registered',
  );
});

it.each([
  'Sie wurden erfolgreich von der Gruppe "A" abgemeldet.',
  'You successfully deregistered.',
])('does not take "%s" for a registration', (message) => {
  expect(classifyMessage(message)).toBeUndefined();
});

it('reads the global messages of a page without a result form', () => {
  const html = '<div id="globalMessagesPanel"><div>Gruppe\n ist voll</div></div><p>Footer</p>';

  expect(parseMessage(html)).toBe('Gruppe ist voll');
});

it('reads a recorded request as a pre-registration, whatever follows it', () => {
  expect(classifyMessage('Ihr Anmeldewunsch zur Prüfung "Test 1" wurde erfasst.')).toBe(
    'pre_registered',
  );
});

it('reports an option without a registration period as not open', () => {
  const html = `<div class="groupHeaderWrapper"><div class="header_element"></div>
    <div class="header_element"><span class="bold">Anmeldung nicht möglich</span></div></div>`;

  expect(classifyMissingButton({ html }, { timeZone: 'Europe/Vienna', clock: systemClock })).toBe(
    'not_open',
  );
});
