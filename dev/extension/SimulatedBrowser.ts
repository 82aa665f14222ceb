import { formatPairingCode, generateBrowserCredentials } from '@belfry/core/relay/pairingCode';
import {
  relayResponseSchema,
  type RelayCommand,
  type RelayResponse,
} from '@belfry/core/relay/relayProtocol';
import { openSealedCode, type CodePayload } from '@belfry/core/relay/sealedCode';

import type { DevEnvironment } from '../environment';
import { getRelayUrl } from './getRelayUrl';

/** The extension's side of Browser Link without Chromium, for driving the app. */
export class SimulatedBrowser {
  readonly credentials = generateBrowserCredentials();
  readonly pairingCode: string;

  constructor(
    private readonly environment: DevEnvironment,
    platform = 'Windows',
  ) {
    this.pairingCode = formatPairingCode(this.credentials, platform);
  }

  async callRelay(command: RelayCommand): Promise<RelayResponse> {
    const response = await fetch(getRelayUrl(this.environment), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: this.credentials.token, command }),
    });
    return relayResponseSchema.parse(await response.json());
  }

  async receiveCode(): Promise<CodePayload | null> {
    const response = await this.callRelay({ action: 'receive' });
    if (response.status !== 'replied' || response.sealedCode === null) return null;
    return openSealedCode(response.sealedCode, this.credentials.secretKey);
  }
}
