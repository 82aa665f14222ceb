import { expect, it } from 'vitest';

import { classifyMessage, parseMessage } from './outcomes';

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
