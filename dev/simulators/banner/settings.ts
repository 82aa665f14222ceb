import { MINUTE_MS } from '@belfry/core/time/durations';

/** What differs between installations or is not publicly known. A test can change any field. */
export interface BannerSettings {
  idleTimeoutMs: number;
  /** When set, a request without a session needs this `mepCode`. */
  mepCode: string | null;
  dateFormat: 'MM/dd/yyyy' | 'dd/MM/yyyy';
  /** A student's POST without the latest page's token is treated like a signed-out request. */
  requiresToken: boolean;
  /** A session works only from its first client address, as given by `X-Forwarded-For`. */
  bindsSessionToAddress: boolean;
  landingPageEndsSession: boolean;
  /** When false, `registrationHistory/reset` returns an HTTP 500. */
  hasHistoryReset: boolean;
  hasGuestCatalogue: boolean;
  ignoresTitleFilter: boolean;
  maxPageSize: number;
  /** The response to opening a term with a wrong alternate PIN. */
  wrongPinResponse: object;
  /** The response to staging a section that the student already has. */
  duplicateCrnMessage: string;
  /** The `messageType` codes other than `CLOS` and `DUPL`. */
  messageTypes: Record<'waitlist' | 'link' | 'prerequisite' | 'timeConflict', string>;
}

/** The defaults are the strictest known behaviour. */
export function createDefaultSettings(): BannerSettings {
  return {
    idleTimeoutMs: 60 * MINUTE_MS,
    mepCode: null,
    dateFormat: 'MM/dd/yyyy',
    requiresToken: true,
    bindsSessionToAddress: false,
    landingPageEndsSession: true,
    hasHistoryReset: false,
    hasGuestCatalogue: true,
    ignoresTitleFilter: false,
    maxPageSize: 500,
    wrongPinResponse: { studentEligValid: false, studentEligFailures: ['Invalid Alternate PIN.'] },
    duplicateCrnMessage: 'Duplicate CRN',
    messageTypes: { waitlist: 'WAIT', link: 'LINK', prerequisite: 'PREQ', timeConflict: 'TIME' },
  };
}
