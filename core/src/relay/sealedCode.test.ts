import { expect, it } from 'vitest';

import { codeReplySchema } from '../model/relayMessage';
import { generateBrowserCredentials } from './pairingCode';
import { openSealedCode, sealCode } from './sealedCode';

const PAYLOAD = { code: '048213', entryName: 'Bücherei', origin: 'https://login.example' };
const browser = generateBrowserCredentials();

it('opens with the key of the browser that it was sealed for', () => {
  expect(openSealedCode(sealCode(PAYLOAD, browser.publicKey), browser.secretKey)).toEqual(PAYLOAD);
});

it("does not open with another browser's key", () => {
  const { secretKey } = generateBrowserCredentials();

  expect(openSealedCode(sealCode(PAYLOAD, browser.publicKey), secretKey)).toBeNull();
});

it("stays within the relay's size limit with a long entry name", () => {
  const sealedCode = sealCode(
    { ...PAYLOAD, entryName: `a${'🔑'.repeat(2000)}` },
    browser.publicKey,
  );

  expect(codeReplySchema.shape.sealedCode.safeParse(sealedCode).success).toBe(true);
});
