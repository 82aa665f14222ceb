import {
  generateBrowserCredentials,
  type BrowserCredentials,
} from '@belfry/core/relay/pairingCode';

export async function resetCredentials(): Promise<BrowserCredentials> {
  // By default, a script injected into a page can read `storage.local`.
  await chrome.storage.local.setAccessLevel({ accessLevel: 'TRUSTED_CONTEXTS' });
  const credentials = generateBrowserCredentials();
  await chrome.storage.local.set({ credentials });
  return credentials;
}

export async function loadCredentials(): Promise<BrowserCredentials> {
  const stored = await chrome.storage.local.get<{ credentials?: BrowserCredentials }>(
    'credentials',
  );
  return stored.credentials ?? resetCredentials();
}
