import { SECOND_MS } from '@belfry/core/time/durations';
import { HOTP, Secret } from 'otpauth/slim';

import type { OtpEntryInput } from './otpEntry';

/** The RFC 6238 time step that contains `nowMs`. */
export function getTimeStep(periodSec: number, nowMs: number): number {
  return Math.floor(nowMs / SECOND_MS / periodSec);
}

/** From `periodSec` down to 1. */
export function getRemainingSec(periodSec: number, nowMs: number): number {
  return periodSec - (Math.floor(nowMs / SECOND_MS) % periodSec);
}

export function generateCode(
  { secret, algorithm, digits }: Pick<OtpEntryInput, 'secret' | 'algorithm' | 'digits'>,
  timeStep: number,
): string {
  return HOTP.generate({ secret: Secret.fromBase32(secret), algorithm, digits, counter: timeStep });
}
