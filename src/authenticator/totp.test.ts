import { base32nopad, utf8 } from '@scure/base';
import { describe, expect, it } from 'vitest';

import { parseOtpInput } from './parseOtpInput';
import { generateCode, getRemainingSec, getTimeStep } from './totp';

/** RFC 6238, appendix B. */
const SEED_LENGTHS = { SHA1: 20, SHA256: 32, SHA512: 64 };
const VECTORS = [
  [59, { SHA1: '94287082', SHA256: '46119246', SHA512: '90693936' }],
  [1111111109, { SHA1: '07081804', SHA256: '68084774', SHA512: '25091201' }],
  [1111111111, { SHA1: '14050471', SHA256: '67062674', SHA512: '99943326' }],
  [1234567890, { SHA1: '89005924', SHA256: '91819424', SHA512: '93441116' }],
  [2000000000, { SHA1: '69279037', SHA256: '90698825', SHA512: '38618901' }],
  [20000000000, { SHA1: '65353130', SHA256: '77737706', SHA512: '47863826' }],
];

describe.each(VECTORS)('at Unix time %i', (unixTime, codes) => {
  it.each(Object.entries(codes))('%s gives %s', (algorithm, expectedCode) => {
    const seed = '1234567890'.repeat(7).slice(0, SEED_LENGTHS[algorithm]);
    const secret = base32nopad.encode(utf8.decode(seed));
    const { entries } = parseOtpInput(
      `otpauth://totp/RFC?secret=${secret}&algorithm=${algorithm}&digits=8`,
    );

    expect(generateCode(entries[0], getTimeStep(30, unixTime * 1000))).toBe(expectedCode);
  });
});

it.each([
  [0, 30],
  [29_999, 1],
  [30_000, 30],
])('at %i ms a 30 s code has %i s left', (nowMs, expectedSec) => {
  expect(getRemainingSec(30, nowMs)).toBe(expectedSec);
});
