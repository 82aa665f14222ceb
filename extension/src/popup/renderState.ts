import {
  getOriginHost,
  REPLY_LIFETIME_MS,
  REQUEST_LIFETIME_MS,
} from '@belfry/core/model/relayMessage';
import { formatCode } from '@belfry/core/relay/formatCode';
import { toCanvas } from 'qrcode';

import type { LinkState, PendingRequest, PopupCommand, RequestTarget } from '../linkState';
import { createIconTile } from './createIconTile';
import { createButton, createCountdownBar, createElement, createTexts } from './elements';
import { getMessage } from './messages/getMessage';
import { renderNotice } from './renderNotice';

interface PopupContext {
  /** Null when the current tab is not a web page. */
  target: RequestTarget | null;
  sendCommand: (command: PopupCommand) => void;
}

function renderLoading(): Node[] {
  const skeleton = createElement(
    'div',
    'skeleton',
    ...['tile', 'line', 'line short'].map((shape) => createElement('div', shape)),
  );
  skeleton.role = 'progressbar';
  skeleton.ariaLabel = getMessage('loading');
  return [skeleton];
}

function renderPairing(pairingCode: string): Node[] {
  const canvas = createElement('canvas', 'qr-code', pairingCode);
  canvas.role = 'img';
  canvas.ariaLabel = getMessage('pairingQrCode');
  toCanvas(canvas, pairingCode, { scale: 8, margin: 3 }).catch((error: unknown) =>
    console.warn('Drawing the QR code failed', error),
  );
  return [canvas, ...createTexts(getMessage('pairingTitle'), getMessage('pairingMessage'))];
}

function renderReady(accountName: string, { target, sendCommand }: PopupContext): Node[] {
  const footer = createElement(
    'footer',
    'account',
    createElement('span', 'account-name', getMessage('pairedWith', accountName)),
    createButton('text', 'unpair', () => sendCommand({ type: 'unpair' })),
  );
  if (target === null) {
    const texts = createTexts(getMessage('noSiteTitle'), getMessage('noSiteMessage'));
    return [createIconTile('key', 'neutral'), ...texts, footer];
  }
  return [
    createIconTile('key', 'brand'),
    ...createTexts(getOriginHost(target.origin), getMessage('readyMessage')),
    createButton('primary', 'requestCode', () => sendCommand({ type: 'request', target })),
    footer,
  ];
}

function renderWaiting(
  { origin, expiresAt }: PendingRequest,
  { sendCommand }: PopupContext,
): Node[] {
  return [
    createIconTile('phone', 'brand'),
    ...createTexts(getMessage('waitingTitle'), getMessage('waitingMessage', getOriginHost(origin))),
    createCountdownBar(expiresAt, REQUEST_LIFETIME_MS),
    createButton('secondary', 'cancel', () => sendCommand({ type: 'cancel' })),
  ];
}

function renderCode(
  state: Extract<LinkState, { name: 'code' }>,
  { sendCommand }: PopupContext,
): Node[] {
  const copyButton = createButton('primary', 'copy', () => {
    navigator.clipboard.writeText(state.code).then(
      () => copyButton.replaceChildren(getMessage('copied')),
      () => copyButton.replaceChildren(getMessage('copyFailed')),
    );
  });
  return [
    ...createTexts(getMessage('codeTitle'), getMessage(`${state.reason}Message`)),
    createElement(
      'div',
      'code-card',
      createElement('span', 'entry-name', state.entryName),
      createElement('output', 'code', formatCode(state.code)),
      createCountdownBar(state.expiresAt, REPLY_LIFETIME_MS),
    ),
    copyButton,
    createButton('text', 'done', () => sendCommand({ type: 'refresh' })),
  ];
}

export function renderState(state: LinkState, context: PopupContext): Node[] {
  switch (state.name) {
    case 'loading':
      return renderLoading();
    case 'pairing':
      return renderPairing(state.pairingCode);
    case 'ready':
      return renderReady(state.accountName, context);
    case 'waiting':
      return renderWaiting(state.request, context);
    case 'code':
      return renderCode(state, context);
    default:
      return renderNotice(state.name, context.sendCommand);
  }
}
