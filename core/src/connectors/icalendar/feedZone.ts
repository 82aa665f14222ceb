import { toEpochMs, toWallTimeMs } from '../../time/wallTime';

export interface FeedZone {
  toEpochMs: (wallTimeMs: number) => number;
  toWallTimeMs: (epochMs: number) => number;
}

export const UTC_ZONE: FeedZone = {
  toEpochMs: (wallTimeMs) => wallTimeMs,
  toWallTimeMs: (epochMs) => epochMs,
};

export function createNamedZone(timeZone: string): FeedZone {
  return {
    toEpochMs: (wallTimeMs) => toEpochMs(wallTimeMs, timeZone),
    toWallTimeMs: (epochMs) => toWallTimeMs(epochMs, timeZone),
  };
}
