import { DAY_MS } from '@belfry/core/time/durations';

import { createRedirect, type SimulatorRequest, type SimulatorResponse } from '../http';
import { resolveSchedule } from '../learningPlatform/content';
import {
  renderActivityPage,
  renderDashboard,
  renderMaintenancePage,
  renderNotFoundPage,
} from '../learningPlatform/pages';
import {
  formatSessionCookie,
  handleLoginRequest,
  redirectToLogin,
} from '../learningPlatform/signIn';
import {
  createPlatformControls,
  createPlatformState,
  createSession,
  findActiveSession,
  hasSubmitted,
  type PlatformControls,
} from '../learningPlatform/state';
import type { PortalSimulator, PortalSimulatorOptions } from '../PortalSimulator';
import { startSimulatorServer } from '../simulatorServer';
import { addHeaders, UNAUTHENTICATED_RESPONSE } from './apiResponses';
import { DEMO_SCHEDULE } from './demoSchedule';
import { handleApiRequest, type CanvasState } from './handleApiRequest';
import { getActivityPath } from './resources';

const SESSION_COOKIE = 'canvas_session';
const LOGIN_PATH = '/login';

export interface CanvasSimulator extends PortalSimulator, PlatformControls {
  /** Caps `per_page`; the default is 100. */
  setMaxPageSize: (maxPageSize: number) => void;
}

function renderCanvasPage(state: CanvasState, username: string, path: string): SimulatorResponse {
  if (path === LOGIN_PATH) return createRedirect('/');
  if (path === '/') return renderDashboard(state, username, getActivityPath);
  const activity = state.activities.find((candidate) => getActivityPath(candidate) === path);
  if (activity === undefined) return renderNotFoundPage();
  const status = hasSubmitted(activity, username) ? 'Submitted' : 'Not submitted';
  return renderActivityPage(state, activity, `<p>${status}</p>`);
}

export async function startCanvasSimulator(
  options: PortalSimulatorOptions,
): Promise<CanvasSimulator> {
  const state: CanvasState = {
    ...createPlatformState(resolveSchedule(DEMO_SCHEDULE, Date.now()), DAY_MS),
    maxPageSize: 100,
  };

  function handleRequest(request: SimulatorRequest): SimulatorResponse {
    if (state.isInMaintenance) return renderMaintenancePage();
    const { url, cookies, arrivedAt } = request;
    const isApiRequest = url.pathname.startsWith('/api/');
    const session = findActiveSession(state, cookies.get(SESSION_COOKIE), arrivedAt);
    // No bearer token is valid, and an invalid one fails even beside a valid cookie.
    if (session === undefined || request.headers.authorization) {
      if (isApiRequest) return UNAUTHENTICATED_RESPONSE;
      if (url.pathname !== LOGIN_PATH) return redirectToLogin(LOGIN_PATH, url);
      return handleLoginRequest(state, request, options.identityProvider, SESSION_COOKIE);
    }

    const response = isApiRequest
      ? handleApiRequest(state, session.username, request)
      : renderCanvasPage(state, session.username, url.pathname);
    // The cookie contains its refresh time, so only the new value restarts the idle timer.
    const token = createSession(state, session.username, arrivedAt);
    return addHeaders(response, { 'Set-Cookie': formatSessionCookie(SESSION_COOKIE, token) });
  }

  const server = await startSimulatorServer(handleRequest, options);
  return {
    ...server,
    ...createPlatformControls(state),
    portal: { kind: 'canvas', baseUrl: server.origin },
    createSessionCookies: (username) => {
      const value = createSession(state, username, Date.now() + server.conditions.clockOffsetMs);
      return [{ name: SESSION_COOKIE, value, path: '/' }];
    },
    setMaxPageSize: (maxPageSize) => {
      state.maxPageSize = maxPageSize;
    },
  };
}
