import { test } from 'vitest';

import { createPortalContext, type PortalContext } from '@belfry/core/connectors/portalContext';
import type { RegistrationRequest } from '@belfry/core/connectors/RegistrationConnector';
import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import { systemClock } from '@belfry/core/time/clock';

import { startIdentityProvider } from '../identityProvider';
import { CAMPUS_TIME_ZONE } from './demoTerms';
import { startBannerSimulator, type BannerSimulator } from './startBannerSimulator';

export const USERNAME = 'student';

/** Gives a test its own simulator, `banner`, and the signed-in `context` of `USERNAME`. */
export const it = test.extend<{ banner: BannerSimulator; context: PortalContext }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from the pattern.
  banner: async ({}, provideFixture) => {
    const identityProvider = await startIdentityProvider();
    const banner = await startBannerSimulator({ identityProvider });
    await provideFixture(banner);
    await Promise.all([banner.stop(), identityProvider.stop()]);
  },
  context: ({ banner }, provideFixture) =>
    provideFixture(
      createPortalContext({
        portal: banner.portal,
        timeZone: CAMPUS_TIME_ZONE,
        language: 'en',
        clock: systemClock,
        transport: createFetchTransport(fetch),
        session: { cookies: banner.createSessionCookies(USERNAME), values: {} },
      }),
    ),
});

export function createRequest(
  targetExternalId: string,
  pin: string | null = null,
): RegistrationRequest {
  return { targetExternalId, pin, options: { studyCode: null, slotStartsAt: null } };
}

/** Replaces the response to the next request whose path ends with `pathSuffix`. */
export function addFault(
  banner: BannerSimulator,
  pathSuffix: string,
  response: BannerSimulator['faults'][number]['response'],
  isProcessed = false,
): void {
  banner.faults.push({
    matchesRequest: ({ url }) => url.pathname.endsWith(pathSuffix),
    response,
    isProcessed,
  });
}
