import type { Portal } from '@belfry/core/model/institution';

import type { ListenOptions } from '../backend/httpServer';
import type { SimulatorRequest } from './http';
import type { IdentityProvider } from './identityProvider';
import type { SimulatorServer } from './simulatorServer';

export interface PortalSimulatorOptions extends ListenOptions {
  identityProvider: IdentityProvider;
}

export interface PortalSimulator extends SimulatorServer {
  /** The entry for an institution's `portals`. */
  portal: Portal;
  /** The cookies that a browser holds after `username` signed in. Any user name is a student. */
  createSessionCookies: (username: string) => { name: string; value: string; path: string }[];
  expireSessions: () => void;
  setIdleTimeout: (idleTimeoutMs: number) => void;
}

/** `targetExternalId` is the id that the portal's connector gives a course, group or exam. */
export interface RegistrationSimulator extends PortalSimulator {
  /** `opensAt` is by the portal's clock. */
  setOpening: (targetExternalId: string, opensAt: number) => void;
  setFreeSeatCount: (targetExternalId: string, seatCount: number) => void;
  /** One entry for each registration that was accepted and not withdrawn. */
  listRegisteredUsernames: (targetExternalId: string) => string[];
  getDeregistrationCount: () => number;
  /** True for the first request of a registration attempt. */
  isFirstAttemptRequest: (request: SimulatorRequest) => boolean;
  isBindingRequest: (request: SimulatorRequest) => boolean;
}
