import { Linking } from 'react-native';
import { expect, it, vi } from 'vitest';

import { links } from './links';

const pending = vi.hoisted(() => ({ url: null, response: null }));

vi.mock('react-native', () => ({ Linking: { addEventListener: vi.fn() } }));
vi.mock('expo-linking', () => ({
  getLinkingURL: () => pending.url,
  clearInitialURL: () => (pending.url = null),
}));
vi.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: vi.fn(),
  getLastNotificationResponse: () => pending.response,
  clearLastNotificationResponse: () => (pending.response = null),
}));

it('returns a launch link once', async () => {
  pending.url = 'belfry://calendar';
  await links.takeInitialLink();

  expect(await links.takeInitialLink()).toBeNull();
});

it('returns the same link again when it launches the app again', async () => {
  pending.url = 'belfry://calendar';
  await links.takeInitialLink();
  pending.url = 'belfry://calendar';

  expect(await links.takeInitialLink()).toBe('belfry://calendar');
});

it('prefers a tapped notification to the URL of a restored task', async () => {
  pending.url = 'belfry://calendar';
  pending.response = {
    notification: { request: { content: { data: { link: 'belfry://home' } } } },
  };

  expect(await links.takeInitialLink()).toBe('belfry://home');
});

it('does not repeat a link that a listener received', async () => {
  links.onLink(vi.fn());
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  pending.url = 'belfry://calendar';

  emitUrl({ url: 'belfry://calendar' });

  expect(await links.takeInitialLink()).toBeNull();
});
