import { fillCode } from './fillCode';

declare global {
  interface Window {
    /** Exists only in the extension's isolated world, which the page cannot access. */
    belfryFillCode: typeof fillCode;
  }
}

window.belfryFillCode = fillCode;
