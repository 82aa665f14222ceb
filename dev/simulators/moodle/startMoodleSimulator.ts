import { HOUR_MS } from '@belfry/core/time/durations';

import {
  createHtmlResponse,
  createRedirect,
  renderPage,
  type SimulatorRequest,
  type SimulatorResponse,
} from '../http';
import { resolveSchedule } from '../learningPlatform/content';
import { renderMaintenancePage } from '../learningPlatform/pages';
import { handleLoginRequest, redirectToLogin } from '../learningPlatform/signIn';
import {
  createPlatformControls,
  createPlatformState,
  createSession,
  findActiveSession,
  type PlatformControls,
} from '../learningPlatform/state';
import type { PortalSimulator, PortalSimulatorOptions } from '../PortalSimulator';
import { startSimulatorServer } from '../simulatorServer';
import { DEMO_SCHEDULE } from './demoSchedule';
import { handleAjaxRequest } from './handleAjaxRequest';
import { renderMoodlePage } from './renderMoodlePage';
import type { MoodleState } from './site';

const SESSION_COOKIE = 'MoodleSession';
const LOGIN_PATH = '/login/index.php';
const POLICY_PATH = '/user/policy.php';
const DEFAULT_IDLE_TIMEOUT_MS = 8 * HOUR_MS;

export interface MoodleSimulator extends PortalSimulator, PlatformControls {
  /** Refuses all content until a student accepts the site policy in the browser. */
  requirePolicyAcceptance: () => void;
}

function handlePolicyRequest(state: MoodleState, request: SimulatorRequest): SimulatorResponse {
  if (request.url.pathname !== POLICY_PATH) return createRedirect(POLICY_PATH);
  if (request.method === 'POST') {
    state.isPolicyPending = false;
    return createRedirect('/my/');
  }
  const form = `<form method="post" action="${POLICY_PATH}">
    <p>You must agree to the site policy to continue.</p><button type="submit">I agree</button></form>`;
  return createHtmlResponse(renderPage('Site policy', form));
}

/** Moodle redirects with status 303. */
function convertRedirectStatus(response: SimulatorResponse): SimulatorResponse {
  return response.status === 302 ? { ...response, status: 303 } : response;
}

export async function startMoodleSimulator(
  options: PortalSimulatorOptions,
): Promise<MoodleSimulator> {
  const startedAt = Date.now();
  const state: MoodleState = {
    ...createPlatformState(resolveSchedule(DEMO_SCHEDULE, startedAt), DEFAULT_IDLE_TIMEOUT_MS),
    startedAt,
    isPolicyPending: false,
  };

  function handleRequest(request: SimulatorRequest): SimulatorResponse {
    const { url, cookies, arrivedAt } = request;
    const session = findActiveSession(state, cookies.get(SESSION_COOKIE), arrivedAt);
    if (session && !url.searchParams.has('nosessionupdate')) session.refreshedAt = arrivedAt;

    if (url.pathname === '/lib/ajax/service.php') return handleAjaxRequest(state, session, request);
    if (state.isInMaintenance) return renderMaintenancePage();
    if (url.pathname === LOGIN_PATH) {
      return handleLoginRequest(state, request, options.identityProvider, SESSION_COOKIE);
    }
    if (session === undefined) return redirectToLogin(LOGIN_PATH, url);
    if (state.isPolicyPending) return handlePolicyRequest(state, request);
    return renderMoodlePage(state, session, url);
  }

  const server = await startSimulatorServer(
    (request) => convertRedirectStatus(handleRequest(request)),
    options,
  );
  return {
    ...server,
    ...createPlatformControls(state),
    portal: { kind: 'moodle', baseUrl: server.origin },
    createSessionCookies: (username) => {
      const value = createSession(state, username, Date.now() + server.conditions.clockOffsetMs);
      return [{ name: SESSION_COOKIE, value, path: '/' }];
    },
    requirePolicyAcceptance: () => {
      state.isPolicyPending = true;
    },
  };
}
