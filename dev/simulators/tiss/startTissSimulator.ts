import type { PortalSimulatorOptions, RegistrationSimulator } from '../PortalSimulator';
import { startSimulatorServer } from '../simulatorServer';
import { REGISTER_PATH } from './confirmationPage';
import { createDemoCatalogue } from './createDemoCatalogue';
import { createBreak } from './demoCalendar';
import { EDUCATION_PATH, handleRequest } from './handleRequest';
import { LIST_FORMS } from './listPage';
import { createSession, getSignInCookies, startApplicationSession, type Session } from './sessions';
import { createTissControls, type TissControls } from './tissControls';
import { createDefaultSettings } from './tissSettings';
import type { TissState } from './tissState';

export type TissSimulator = RegistrationSimulator & TissControls;

const LIST_PATHS = Object.values(LIST_FORMS).map(({ action }) => action);

export async function startTissSimulator({
  identityProvider,
  ...listenOptions
}: PortalSimulatorOptions): Promise<TissSimulator> {
  const sessions = new Map<string, Session>();
  const state: TissState = {
    ...createDemoCatalogue(),
    settings: createDefaultSettings(),
    cancelledCourseCodes: new Set(),
    holidays: [createBreak()],
    feedTokens: new Map(),
    deregistrationCount: 0,
  };
  const server = await startSimulatorServer(
    (request) => handleRequest({ state, sessions, identityProvider }, request),
    listenOptions,
  );
  return {
    ...server,
    ...createTissControls(state),
    portal: { kind: 'tiss', baseUrl: server.origin },
    createSessionCookies: (username) => {
      const session = createSession(username, Date.now() + server.conditions.clockOffsetMs);
      sessions.set(session.authToken, session);
      return [...getSignInCookies(session), startApplicationSession(session, EDUCATION_PATH)];
    },
    expireSessions: () => sessions.clear(),
    isFirstAttemptRequest: ({ method, url }) =>
      method === 'GET' && LIST_PATHS.includes(url.pathname),
    isBindingRequest: ({ method, url }) => method === 'POST' && url.pathname === REGISTER_PATH,
  };
}
