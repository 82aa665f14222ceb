import { createPortalContext, type PortalContext } from '@belfry/core/connectors/portalContext';
import type { Language } from '@belfry/core/model/primitives';
import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import type { PortalCookie } from '@belfry/core/portal/session';
import { systemClock } from '@belfry/core/time/clock';
import { onTestFinished } from 'vitest';

import { startIdentityProvider, type IdentityProvider } from '../identityProvider';
import { TISS_TIME_ZONE } from './portalTime';
import { startTissSimulator, type TissSimulator } from './startTissSimulator';

interface TissTest {
  identityProvider: IdentityProvider;
  simulator: TissSimulator;
  /** Signed in as `student`. */
  context: PortalContext;
  createContext: (cookies: PortalCookie[]) => PortalContext;
}

/** Starts a simulator that stops when the current Vitest test ends. */
export async function startTissTest(language: Language = 'en'): Promise<TissTest> {
  const identityProvider = await startIdentityProvider();
  const simulator = await startTissSimulator({ identityProvider });
  onTestFinished(identityProvider.stop);
  onTestFinished(simulator.stop);
  const createContext = (cookies: PortalCookie[]): PortalContext =>
    createPortalContext({
      portal: simulator.portal,
      timeZone: TISS_TIME_ZONE,
      language,
      clock: systemClock,
      transport: createFetchTransport(fetch),
      session: { cookies, values: {} },
    });
  const context = createContext(simulator.createSessionCookies('student'));
  return { identityProvider, simulator, context, createContext };
}
