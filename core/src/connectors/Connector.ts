import type { PortalSnapshot } from '../import/snapshot';
import type { Portal } from '../model/institution';
import type { TimeRange } from '../model/primitives';
import type { PortalContext } from './portalContext';
import type { RegistrationConnector } from './RegistrationConnector';

/** How a student signs in to a portal in the in-app browser. */
export interface SignInConnector {
  /** Starts the sign-in, and ends on a signed-in page while the single sign-on session is valid. */
  getEntryUrl: (portal: Portal) => string;
  /**
   * The full URLs whose browser cookies form the session, shortest path first. Android returns
   * cookies without their `Path`, and only those that match the URL.
   */
  getCookieUrls: (portal: Portal) => string[];
  /** True for a page that can follow a completed sign-in. `verifySession` is the proof. */
  isLandingUrl: (portal: Portal, url: string) => boolean;
  /** Requires positive proof of a signed-in student, and restarts the portal's idle timer. */
  verifySession: (context: PortalContext) => Promise<{ idleTimeoutMs: number }>;
}

/** The protocol of one kind of portal. An expected failure rejects with a `PortalError`. */
export interface Connector {
  /** The product name that students know. */
  displayName: string;
  /** Absent for a portal without a browser session. */
  signIn?: SignInConnector;
  /** Reads at least the events that overlap `range`, and all current courses and coursework. */
  fetchSnapshot: (context: PortalContext, range: TimeRange) => Promise<PortalSnapshot>;
  registration?: RegistrationConnector;
}
