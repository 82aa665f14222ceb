import { randomUUID } from 'node:crypto';

import {
  pairBrowserContract,
  replyToBrowserContract,
  revokeBrowserContract,
  type ReplyRequest,
} from '@belfry/core/model/browserLinkCallables';
import { codeRequestSchema, type CodeRequest } from '@belfry/core/model/relayMessage';
import { parsePairingCode, type PairingOffer } from '@belfry/core/relay/pairingCode';
import { sealCode } from '@belfry/core/relay/sealedCode';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ServerServices } from '../../functions/src/ServerServices';
import type { Services } from '../../src/services/Services';
import { callFunction } from '../../src/sync/callFunction';
import { createEmulatorClient } from '../emulatorClient';
import { createFakeDeviceState } from '../fakes/fakeDeviceState';
import { createAccount } from '../seed/createAccount';
import { STUDENT_LOGIN } from '../testLogins';

/** The phone's side of Browser Link without the app: it calls the same Cloud Functions. */
export class PhoneClient {
  private constructor(
    readonly userId: string,
    readonly browser: PairingOffer,
    private readonly services: Pick<Services, 'firebase' | 'network'>,
    private readonly serverFirestore: Firestore,
  ) {}

  /** Creates a student on Pro, and pairs the browser that shows `pairingCode`. */
  static async pairBrowser(server: ServerServices, pairingCode: string): Promise<PhoneClient> {
    const offer = parsePairingCode(pairingCode);
    if (offer === null) throw new Error(`Invalid pairingCode ${pairingCode}`);
    const login = { ...STUDENT_LOGIN, email: `${randomUUID()}@belfry.test` };
    const userId = await createAccount(server, { ...login, plan: 'pro' });
    const firebase = createEmulatorClient(randomUUID());
    await signInWithEmailAndPassword(firebase.auth, login.email, login.password);
    const services = { firebase, network: createFakeDeviceState(firebase.firestore).network };
    await callFunction(services, pairBrowserContract, { ...offer, name: 'Chrome on Linux' });
    return new PhoneClient(userId, offer, services, server.firestore);
  }

  async readRequest(): Promise<CodeRequest> {
    const messages = this.serverFirestore.collection('relayMessages');
    const { docs } = await messages.where('browserId', '==', this.browser.id).get();
    return codeRequestSchema.parse(docs[0]?.data());
  }

  sendCode(code: string, request: CodeRequest | null): Promise<void> {
    const payload = { code, entryName: 'University sign-in', origin: request?.origin ?? null };
    const sealedCode = sealCode(payload, this.browser.publicKey);
    return this.sendReply({ requestId: request?.id ?? null, sealedCode });
  }

  async approveRequest(code: string): Promise<void> {
    await this.sendCode(code, await this.readRequest());
  }

  async declineRequest(): Promise<void> {
    await this.sendReply({ requestId: (await this.readRequest()).id, sealedCode: null });
  }

  /** Lets the browser make its next request at once. */
  async resetThrottle(): Promise<void> {
    await this.serverFirestore
      .doc(`pairedBrowsers/${this.browser.id}`)
      .update({ lastRequestAt: null });
  }

  async expirePlan(): Promise<void> {
    await this.serverFirestore.doc(`users/${this.userId}`).update({ planExpiresAt: 0 });
  }

  async revokeBrowser(): Promise<void> {
    await callFunction(this.services, revokeBrowserContract, { browserId: this.browser.id });
  }

  close(): Promise<void> {
    return deleteApp(this.services.firebase.auth.app);
  }

  private async sendReply(reply: Omit<ReplyRequest, 'browserId'>): Promise<void> {
    const request = { ...reply, browserId: this.browser.id };
    const response = await callFunction(this.services, replyToBrowserContract, request);
    if (!response.ok) throw new Error(`replyToBrowser refused with ${response.refusal}`);
  }
}
