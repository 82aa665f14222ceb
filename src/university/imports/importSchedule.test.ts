import { HOUR_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { describe, expect, it } from 'vitest';

import { hasSessionTimedOut, isImportDue } from './importSchedule';

const IMPORTED_AT_ZERO = {
  hasFeedUrl: false,
  isExpired: false,
  sessionExpiresAt: null,
  lastImportAttemptAt: 0,
  importFailure: null,
  importFailureCount: 0,
};

describe('isImportDue', () => {
  it('is true after a sign-in', () => {
    expect(isImportDue({ ...IMPORTED_AT_ZERO, lastImportAttemptAt: null }, 0)).toBe(true);
  });

  it('is false without a session on this phone', () => {
    expect(isImportDue(undefined, 0)).toBe(false);
  });

  it.each([
    [0, 6 * HOUR_MS],
    [1, 2 * MINUTE_MS],
    [3, 8 * MINUTE_MS],
    [20, 6 * HOUR_MS],
  ])('after %i failures becomes true at %i ms', (importFailureCount, delayMs) => {
    const state = { ...IMPORTED_AT_ZERO, importFailureCount };

    expect([isImportDue(state, delayMs - 1), isImportDue(state, delayMs)]).toEqual([false, true]);
  });

  it('is false for an expired session', () => {
    expect(isImportDue({ ...IMPORTED_AT_ZERO, isExpired: true }, 7 * HOUR_MS)).toBe(false);
  });

  it('is false for a feed URL that the portal refused', () => {
    const state = {
      ...IMPORTED_AT_ZERO,
      isExpired: true,
      hasFeedUrl: true,
      importFailure: 'session_expired',
    };

    expect(isImportDue(state, 7 * HOUR_MS)).toBe(false);
  });
});

describe('hasSessionTimedOut', () => {
  it('becomes true at sessionExpiresAt', () => {
    const state = { ...IMPORTED_AT_ZERO, sessionExpiresAt: 1000 };

    expect([hasSessionTimedOut(state, 999), hasSessionTimedOut(state, 1000)]).toEqual([
      false,
      true,
    ]);
  });

  it('is false for a session without an idle timeout', () => {
    expect(hasSessionTimedOut(IMPORTED_AT_ZERO, 1000 * HOUR_MS)).toBe(false);
  });
});
