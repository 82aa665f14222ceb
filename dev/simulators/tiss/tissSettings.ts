import { HOUR_MS } from '@belfry/core/time/durations';

/** Behaviour that is not publicly known, or that differs between students. Changes apply at once. */
export interface TissSettings {
  idleTimeoutMs: number;
  sessionLifetimeMs: number;
  /** For one session; further requests in that second get status 429. */
  maxRequestsPerSecond: number;
  errorPath: string;
  /** The `errorCode` of a rejected POST. */
  rejectionErrorCode: string;
  fullMessage: string;
  notEligibleMessage: string;
  /** Null uses the wording of a group registration. */
  examSuccessMessage: string | null;
  waitingListStatus: string;
  preRegisteredStatus: string;
  /** With more than one degree programme, the confirmation page asks for one. */
  studyCodes: string[];
  /** The number of exams that are listed before the list is expanded. */
  shortExamListLength: number;
  /** Adds a CAPTCHA to the confirmation page. */
  hasCaptcha: boolean;
  /** Replaces every student's generated feed. */
  feedText: string | null;
}

export function createDefaultSettings(): TissSettings {
  return {
    idleTimeoutMs: HOUR_MS,
    sessionLifetimeMs: Infinity,
    maxRequestsPerSecond: Infinity,
    errorPath: '/education/error.xhtml',
    rejectionErrorCode: '400',
    fullMessage: 'Die maximale Anzahl an Teilnehmenden ist erreicht.',
    notEligibleMessage: 'Sie erfüllen die Voraussetzungen (STEOP) nicht.',
    examSuccessMessage: null,
    waitingListStatus: 'auf Warteliste',
    preRegisteredStatus: 'vorangemeldet',
    studyCodes: ['033534'],
    shortExamListLength: 3,
    hasCaptcha: false,
    feedText: null,
  };
}
