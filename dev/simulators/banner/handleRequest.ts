import {
  createJsonResponse,
  createRedirect,
  type SimulatorRequest,
  type SimulatorResponse,
} from '../http';
import type { IdentityProvider } from '../identityProvider';
import { CATALOGUE_ROUTES } from './catalogueRoutes';
import { HISTORY_ROUTES } from './historyRoutes';
import { createPageResponse, SERVER_ERROR } from './pages';
import { REGISTRATION_ROUTES } from './registrationRoutes';
import { createSession, listSetCookieHeaders, resumeSession } from './sessions';
import {
  BASE_PATH,
  getStudent,
  type BannerState,
  type RouteContext,
  type Routes,
  type StudentRouteContext,
} from './state';
import { PREPARATION_ROUTES, TERM_ROUTES } from './termRoutes';

const ENTRY_PATH = '/ssb/registration/registerPostSignIn';
const TICKET_PATH = '/login/cas';
const LANDING_PATHS = ['', '/', '/ssb/registration', '/ssb/registration/registration'];
const TERM_SELECTION_URL = `${BASE_PATH}/ssb/term/termSelection?mode=registration`;

const GUEST_ROUTES = { ...CATALOGUE_ROUTES, ...TERM_ROUTES };
const STUDENT_ROUTES: Routes<StudentRouteContext> = {
  ...GUEST_ROUTES,
  ...PREPARATION_ROUTES,
  ...HISTORY_ROUTES,
  ...REGISTRATION_ROUTES,
  [ENTRY_PATH]: () => createRedirect(TERM_SELECTION_URL),
};

function renderLandingPage(context: RouteContext): SimulatorResponse {
  if (context.state.settings.landingPageEndsSession) context.session.student = null;
  const link = `<a href="${BASE_PATH}${ENTRY_PATH}?mode=registration">Register for Classes</a>`;
  return createPageResponse(context, 'Registration', link);
}

/** Undefined when the request needs a sign-in. */
function routeRequest(context: RouteContext, path: string): SimulatorResponse | undefined {
  const { state, session, request, parameters } = context;
  if (LANDING_PATHS.includes(path)) return renderLandingPage(context);
  if (session.student === null) {
    const isSearch = (parameters.get('mode') ?? 'search') === 'search';
    return isSearch && state.settings.hasGuestCatalogue ? GUEST_ROUTES[path]?.(context) : undefined;
  }
  const hasToken = request.headers['x-synchronizer-token'] === session.token;
  if (request.method === 'POST' && state.settings.requiresToken && !hasToken) return undefined;
  const response = STUDENT_ROUTES[path]?.({ ...context, student: session.student });
  return response ?? createJsonResponse({ error: 'access denied' }, 403);
}

function parseParameters({ url, headers, body }: SimulatorRequest): URLSearchParams {
  const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
  return isForm ? new URLSearchParams(`${url.search}&${body}`) : url.searchParams;
}

export function handleRequest(
  state: BannerState,
  identityProvider: IdentityProvider,
  request: SimulatorRequest,
): SimulatorResponse {
  const { origin, pathname } = request.url;
  if (!pathname.startsWith(BASE_PATH)) return { status: 404 };
  const path = pathname.slice(BASE_PATH.length);
  const parameters = parseParameters(request);
  const resumedSession = resumeSession(state, request);
  if (path === '/ssb/keepAlive/data') return { status: 200, body: 'I am Alive' };

  const username = path === TICKET_PATH && identityProvider.redeemTicket(parameters.get('ticket'));
  if (username) {
    const studentSession = createSession(state, getStudent(state, username));
    return createRedirect(TERM_SELECTION_URL, listSetCookieHeaders(studentSession));
  }

  const { mepCode } = state.settings;
  if (!resumedSession && mepCode && parameters.get('mepCode') !== mepCode) return SERVER_ERROR;
  const session = resumedSession ?? createSession(state, null);
  const response =
    routeRequest({ state, session, request, parameters }, path) ??
    createRedirect(identityProvider.getSignInUrl(`${origin}${BASE_PATH}${TICKET_PATH}`));
  if (resumedSession) return response;
  return {
    ...response,
    headers: { ...response.headers, 'Set-Cookie': listSetCookieHeaders(session) },
  };
}
