import type { Links } from '../../src/services/device';

export interface FakeLinks extends Links {
  /** Acts like a tapped deep link, notification or widget. */
  emitLink: (url: string) => void;
  /** The URLs that the app passed to the system; `app-settings:` for the system settings. */
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  const openedUrls: string[] = [];
  const openExternalUrl = async (url: string): Promise<void> => {
    openedUrls.push(url);
  };
  return {
    openedUrls,
    emitLink: (url) => listeners.forEach((listener) => listener(url)),
    takeInitialLink: async () => null,
    onLink: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openExternalUrl,
    openSystemSettings: () => openExternalUrl('app-settings:'),
  };
}
