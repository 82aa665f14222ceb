import { originSchema } from '@belfry/core/model/relayMessage';

import type { LinkState, PopupCommand, RequestTarget } from '../linkState';
import { getMessage } from './messages/getMessage';
import { renderState } from './renderState';

async function findRequestTarget(): Promise<RequestTarget | null> {
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
  if (tab?.id === undefined || !tab.url) return null;
  const origin = originSchema.safeParse(new URL(tab.url).origin).data;
  return origin === undefined ? null : { tabId: tab.id, origin };
}

async function startPopup(): Promise<void> {
  document.documentElement.lang = getMessage('language');
  const target = await findRequestTarget();
  const port = chrome.runtime.connect();
  const sendCommand = (command: PopupCommand): void => port.postMessage(command);
  let expiryTimer: number | undefined;

  port.onMessage.addListener((state: LinkState) => {
    document.body.dataset.state = state.name;
    document.querySelector('main')?.replaceChildren(...renderState(state, { target, sendCommand }));
    document.querySelector<HTMLElement>('button.primary')?.focus();
    window.clearTimeout(expiryTimer);
    if (state.name !== 'code') return;
    expiryTimer = window.setTimeout(
      () => sendCommand({ type: 'refresh' }),
      state.expiresAt - Date.now(),
    );
  });
  // Chrome has stopped the idle service worker; connecting again starts it.
  port.onDisconnect.addListener(() => location.reload());
}

startPopup().catch((error: unknown) => console.error('Starting the popup failed', error));
