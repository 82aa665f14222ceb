import { base64 } from '@scure/base';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { describe, expect, it } from 'vitest';

import cases from './fixtures/otp.json';
import { parseOtpInput } from './parseOtpInput';
import { generateCode, getTimeStep } from './totp';

const CASE_TIME_MS = 1_800_000_000_000;
const URI = 'otpauth://totp/Lindau:mira?secret=JBSWY3DPEHPK3PXP';

function toCaseResult(result) {
  if (!result.ok) return { error: result.error };
  const entries = result.entries.map(({ secret, ...entry }) => ({
    ...entry,
    code: generateCode({ ...entry, secret }, getTimeStep(entry.periodSec, CASE_TIME_MS)),
  }));
  return { entries };
}

function writeAccount({ name, type = 2, algorithm = 1 }, writer) {
  writer.writeStringField(2, name);
  writer.writeVarintField(4, algorithm);
  writer.writeVarintField(6, type);
  writer.writeStringField(8, 'unique-id');
  writer.writeBytesField(1, new Uint8Array(20).fill(0xfb));
}

function encodeExport(accounts) {
  const writer = new PbfWriter();
  writer.writeVarintField(3, 3);
  writer.writeVarintField(4, 1);
  writer.writeVarintField(5, -1234);
  for (const account of accounts) writer.writeMessage(1, writeAccount, account);
  return writer.finish();
}

const parseExport = (bytes) =>
  parseOtpInput(`otpauth-migration://offline?data=${base64.encode(bytes)}`);

it.each(cases)('parses $id', ({ input, expected }) => {
  expect(toCaseResult(parseOtpInput(input))).toEqual(expected);
});

it.each([
  ['surrounding whitespace', `\n ${URI}\r\n`],
  [
    'an upper-case scheme, type and parameter',
    'OTPAUTH://TOTP/Lindau:mira?SECRET=JBSWY3DPEHPK3PXP',
  ],
  ['empty parameters', `${URI}&issuer=&algorithm=&digits=&period=`],
  ['a hyphen in the algorithm', `${URI}&algorithm=SHA-1`],
  ['percent-encoded padding', `${URI}%3D%3D`],
])('parses a URI with %s like the clean one', (_name, input) => {
  expect(parseOtpInput(input)).toEqual(parseOtpInput(URI));
});

it.each([
  ['hyphens', 'JBSW-Y3DP-EHPK-3PXP'],
  ['en dashes', 'JBSW – Y3DP – EHPK – 3PXP'],
  ['direction marks', '\u202aJBSWY3DPEHPK3PXP\u202c'],
])('ignores %s in a secret', (_name, input) => {
  expect(parseOtpInput(input)).toMatchObject({ entries: [{ secret: 'JBSWY3DPEHPK3PXP' }] });
});

it.each(['mira+uni@lindau.example', 'room #4', '100%ab'])('keeps the label %s', (label) => {
  const { entries } = parseOtpInput(`otpauth://totp/${label}?secret=JBSWY3DPEHPK3PXP`);

  expect(entries[0].label).toBe(label);
});

it.each([
  ['  ', 'missing-secret'],
  ['234567', 'invalid-secret'],
  ['JBSWY3DPEHPK3Pß', 'invalid-secret'],
  [`${URI}&algorithm=MD5`, 'unsupported-algorithm'],
  [`${URI}&period=0`, 'invalid-period'],
  [`${URI}&period=soon`, 'invalid-period'],
  ['otpauth-migration://offline?data=!!!', 'invalid-export'],
  ['otpauth-migration://offline', 'invalid-export'],
])('rejects %j with %s', (input, error) => {
  expect(parseOtpInput(input)).toEqual({ ok: false, error });
});

describe('a Google Authenticator export', () => {
  it('reports its position in the batch', () => {
    expect(parseExport(encodeExport([{ name: 'mira' }])).batch).toEqual({ index: 1, size: 3 });
  });

  it('names the HOTP and MD5 accounts that it skips', () => {
    const accounts = [{ name: 'hotp', type: 1 }, { name: 'totp' }, { name: 'md5', algorithm: 4 }];

    expect(parseExport(encodeExport(accounts))).toMatchObject({
      entries: [{ label: 'totp' }],
      skippedEntries: [{ label: 'hotp' }, { label: 'md5' }],
    });
  });

  it('is rejected when it ends inside a secret', () => {
    const truncatedBytes = encodeExport([{ name: 'mira' }]).slice(0, -5);

    expect(parseExport(truncatedBytes)).toEqual({ ok: false, error: 'invalid-export' });
  });

  it('gives a result for any bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 80 }), (bytes) => 'ok' in parseExport(bytes)));
  });
});
