import { readFileSync } from 'node:fs';

import { expect, it, onTestFinished } from 'vitest';

import { getStateDirectory } from '../../../dev/backend/startEmulators';
import { readInheritedEnvironment } from '../../../dev/environment';
import { PhoneClient } from '../../../dev/extension/PhoneClient';
import { SimulatedBrowser } from '../../../dev/extension/SimulatedBrowser';
import { readDocument, serverServices } from '../../../test/support/server';

const CODE = '71512992';
const environment = readInheritedEnvironment();

const readLog = () => readFileSync(`${getStateDirectory(environment)}/emulators.log`, 'utf8');

it('logs neither a relayed code, its ciphertext nor the browser’s token', async () => {
  const browser = new SimulatedBrowser(environment);
  const phone = await PhoneClient.pairBrowser(serverServices, browser.pairingCode);
  onTestFinished(() => phone.close());
  await browser.callRelay({ action: 'request', origin: 'https://login.example' });
  await phone.approveRequest(CODE);
  const { sealedCode } = await readDocument(`relayMessages/reply_${phone.browser.id}`);
  const logOffset = readLog().length;

  await browser.receiveCode();

  await expect
    .poll(() => readLog().slice(logOffset), { timeout: 30_000 })
    .toMatch(/Finished .*relay/);
  const secrets = [CODE, sealedCode, browser.credentials.token];
  expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
});
