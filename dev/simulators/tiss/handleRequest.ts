import type { Language } from '@belfry/core/model/primitives';

import {
  createHtmlResponse,
  createRedirect,
  renderPage,
  type SimulatorRequest,
  type SimulatorResponse,
} from '../http';
import type { IdentityProvider } from '../identityProvider';
import { createFavoritesPage, createSearchResponse } from './catalogue';
import { REGISTER_PATH } from './confirmationPage';
import { createFeedResponse, createSchedulePage, FEED_PATH, SCHEDULE_PATH } from './feed';
import { addSetCookie, createErrorRedirect, createLoadingPage } from './layout';
import { createListPage, LIST_FORMS } from './listPage';
import {
  createSession,
  formatSetCookie,
  getSignInCookies,
  isSessionActive,
  recordRequest,
  startApplicationSession,
  takeView,
  type PageContext,
  type Session,
} from './sessions';
import type { TissState } from './tissState';

export const EDUCATION_PATH = '/education';

const FAVORITES_PATH = '/education/favorites.xhtml';
const SIGN_IN_PATH = '/admin/authentifizierung';

type CreatePage = (context: PageContext) => SimulatorResponse;

const PAGES = new Map<string, CreatePage>([
  [FAVORITES_PATH, createFavoritesPage],
  [SCHEDULE_PATH, createSchedulePage],
  [LIST_FORMS.course.action, (context) => createListPage(context, 'course')],
  [LIST_FORMS.group.action, (context) => createListPage(context, 'group')],
  [LIST_FORMS.exam.action, (context) => createListPage(context, 'exam')],
  [REGISTER_PATH, ({ state }) => createErrorRedirect(state.settings)],
]);

interface TissBackend {
  state: TissState;
  /** By `TISS_AUTH` value. */
  sessions: Map<string, Session>;
  identityProvider: IdentityProvider;
}

function getLanguage({ url, cookies }: SimulatorRequest): Language {
  return (url.searchParams.get('locale') ?? cookies.get('TISS_LANG')) === 'en' ? 'en' : 'de';
}

function handleSignIn(
  backend: TissBackend,
  { url, arrivedAt }: SimulatorRequest,
): SimulatorResponse {
  const username = backend.identityProvider.redeemTicket(url.searchParams.get('ticket'));
  if (username === undefined)
    return createRedirect(backend.identityProvider.getSignInUrl(url.href));
  const session = createSession(username, arrivedAt);
  backend.sessions.set(session.authToken, session);
  const { pathname, search } = new URL(url.searchParams.get('url') ?? '/', url);
  return createRedirect(
    url.origin + pathname + search,
    getSignInCookies(session).map(formatSetCookie),
  );
}

/** Once a session has a `JSESSIONID` for `/education`, pages under that path require it. */
function findSession(backend: TissBackend, request: SimulatorRequest): Session | undefined {
  const { url, cookies, arrivedAt } = request;
  const session = backend.sessions.get(cookies.get('TISS_AUTH') ?? '');
  if (!session || session.railsSessionId !== cookies.get('_tiss_session')) return undefined;
  const requiredSessionId =
    url.pathname.startsWith(EDUCATION_PATH) && session.applicationSessionIds.get(EDUCATION_PATH);
  if (requiredSessionId && requiredSessionId !== cookies.get('JSESSIONID')) return undefined;
  return isSessionActive(session, backend.state.settings, arrivedAt) ? session : undefined;
}

function handleFacesRequest(
  { state, session, request }: Pick<PageContext, 'state' | 'session' | 'request'>,
  createPage: CreatePage,
): SimulatorResponse {
  if (request.method === 'POST') {
    const fields = new URLSearchParams(request.body);
    const handlePost = takeView(session, fields.get('jakarta.faces.ViewState') ?? '');
    return handlePost?.(fields, request) ?? createErrorRedirect(state.settings);
  }
  const windowId = request.url.searchParams.get('dswid');
  const cookieName = `dsrwid-${request.url.searchParams.get('dsrid')}`;
  if (windowId === null || request.cookies.get(cookieName) !== windowId) {
    return createLoadingPage(request.url);
  }
  const response = createPage({
    state,
    session,
    request,
    windowId,
    language: getLanguage(request),
  });
  return addSetCookie(response, `${cookieName}=; Path=/; Max-Age=0`);
}

function handleProtectedRequest(
  backend: TissBackend,
  request: SimulatorRequest,
): SimulatorResponse {
  const { state } = backend;
  const { pathname, search } = request.url;
  const createPage = PAGES.get(pathname);
  if (!createPage) return createHtmlResponse(renderPage('Not found', ''), 404);
  const session = findSession(backend, request);
  if (!session)
    return createRedirect(`${SIGN_IN_PATH}?url=${encodeURIComponent(pathname + search)}`);

  recordRequest(session, request.arrivedAt);
  if (session.recentRequestTimes.length > state.settings.maxRequestsPerSecond)
    return { status: 429 };

  const response = handleFacesRequest({ state, session, request }, createPage);
  const applicationPath = pathname.slice(0, pathname.indexOf('/', 1));
  if (session.applicationSessionIds.has(applicationPath)) return response;
  return addSetCookie(response, formatSetCookie(startApplicationSession(session, applicationPath)));
}

export function handleRequest(backend: TissBackend, request: SimulatorRequest): SimulatorResponse {
  const { state, sessions } = backend;
  switch (request.url.pathname) {
    case '/':
      return createRedirect(FAVORITES_PATH);
    case '/robots.txt':
      return { status: 200, body: 'User-agent: *\n' };
    case SIGN_IN_PATH:
      return handleSignIn(backend, request);
    case `${SIGN_IN_PATH}/logout`:
      sessions.delete(request.cookies.get('TISS_AUTH') ?? '');
      return createHtmlResponse(renderPage('Signed out', ''));
    case '/api/search/course/v1.0/quickSearch':
      return createSearchResponse(state, request.url);
    case FEED_PATH:
      return createFeedResponse(state, request, getLanguage(request));
    case state.settings.errorPath:
      return createHtmlResponse(renderPage('Error', '<p>The request could not be processed.</p>'));
    default:
      return handleProtectedRequest(backend, request);
  }
}
