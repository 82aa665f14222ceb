export interface RequestTarget {
  tabId: number;
  origin: string;
}

export interface PendingRequest extends RequestTarget {
  id: string;
  expiresAt: number;
}

/** Why a code is offered for copying. */
export type CopyReason = 'unrequested' | 'noField' | 'originChanged';

/** A state that has only a message and one button. */
export type NoticeName =
  'filled' | 'declined' | 'timeout' | 'throttled' | 'revoked' | 'inactive' | 'offline' | 'error';

/** The service worker owns this state, and the popup renders it. */
export type LinkState =
  | { name: 'loading' }
  | { name: 'pairing'; pairingCode: string }
  | { name: 'ready'; accountName: string }
  | { name: 'waiting'; request: PendingRequest }
  | { name: 'code'; code: string; entryName: string; reason: CopyReason; expiresAt: number }
  | { name: NoticeName };

export type PopupCommand =
  { type: 'request'; target: RequestTarget } | { type: 'refresh' | 'cancel' | 'unpair' };
