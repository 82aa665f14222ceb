import type { PortalSimulatorOptions, RegistrationSimulator } from '../PortalSimulator';
import { startSimulatorServer } from '../simulatorServer';
import { createDemoSections } from './demoSections';
import { createDemoTerms } from './demoTerms';
import { handleRequest } from './handleRequest';
import { SUBMIT_PATH } from './registrationRoutes';
import { createSession, endSession, listCookies } from './sessions';
import { createDefaultSettings, type BannerSettings } from './settings';
import {
  BASE_PATH,
  findSection,
  getStudent,
  type BannerState,
  type Section,
  type Student,
} from './state';

/** `setOpening` moves the time ticket of the target's whole term. */
export interface BannerSimulator extends RegistrationSimulator {
  settings: BannerSettings;
  /** The live record: a test can set a PIN, a hold or a row's status. */
  getStudent: (username: string) => Student;
  /** The live record: a test can move a meeting or change the term's time ticket. */
  getSection: (targetExternalId: string) => Section;
}

export async function startBannerSimulator(
  options: PortalSimulatorOptions,
): Promise<BannerSimulator> {
  const terms = createDemoTerms(Date.now());
  const state: BannerState = {
    settings: createDefaultSettings(),
    terms,
    sections: createDemoSections(terms),
    students: new Map(),
    sessions: new Map(),
    deregistrationCount: 0,
  };

  function getSection(targetExternalId: string): Section {
    const [termCode = null, , , crn = null] = targetExternalId.split(':');
    const section = findSection(state, termCode, crn);
    if (!section) throw new Error(`targetExternalId must name a section, got ${targetExternalId}`);
    return section;
  }

  const server = await startSimulatorServer(
    (request) => handleRequest(state, options.identityProvider, request),
    options,
    (request, response) => {
      if (response.status === 500) endSession(state, request);
    },
  );
  return {
    ...server,
    portal: { kind: 'banner', baseUrl: `${server.origin}${BASE_PATH}` },
    settings: state.settings,
    getSection,
    getStudent: (username) => getStudent(state, username),
    createSessionCookies: (username) =>
      listCookies(createSession(state, getStudent(state, username))),
    expireSessions: () => state.sessions.clear(),
    setIdleTimeout: (idleTimeoutMs) => {
      state.settings.idleTimeoutMs = idleTimeoutMs;
    },
    setOpening: (targetExternalId, opensAt) => {
      getSection(targetExternalId).term.opensAt = opensAt;
    },
    setFreeSeatCount: (targetExternalId, seatCount) => {
      const section = getSection(targetExternalId);
      section.freeSeatCount = seatCount;
      section.capacity = Math.max(section.capacity, seatCount);
    },
    listRegisteredUsernames: (targetExternalId) => [
      ...getSection(targetExternalId).registeredUsernames,
    ],
    getDeregistrationCount: () => state.deregistrationCount,
    isFirstAttemptRequest: ({ url }) =>
      url.pathname === `${BASE_PATH}/ssb/term/search` &&
      url.searchParams.get('mode') === 'registration',
    isBindingRequest: ({ url }) => url.pathname === `${BASE_PATH}${SUBMIT_PATH}`,
  };
}
