import { randomBytes, randomUUID } from 'node:crypto';

import type { SimulatorRequest } from '../http';
import { BASE_PATH, type BannerState, type Session, type Student } from './state';

const SESSION_COOKIE_NAME = 'JSESSIONID';
const LOAD_BALANCER_COOKIE = { name: 'BIGipServerssb', value: '1677787402.36895.0000', path: '/' };

export function createSession(state: BannerState, student: Student | null): Session {
  const id = randomBytes(16).toString('hex').toUpperCase();
  const session = { id, student, token: randomUUID(), lastRequestAt: Date.now() };
  state.sessions.set(id, session);
  return session;
}

export function listCookies(session: Session): (typeof LOAD_BALANCER_COOKIE)[] {
  return [LOAD_BALANCER_COOKIE, { name: SESSION_COOKIE_NAME, value: session.id, path: BASE_PATH }];
}

export function listSetCookieHeaders(session: Session): string[] {
  return listCookies(session).map(
    ({ name, value, path }) => `${name}=${value}; Path=${path}; HttpOnly`,
  );
}

export function endSession({ sessions }: BannerState, { cookies }: SimulatorRequest): void {
  sessions.delete(cookies.get(SESSION_COOKIE_NAME) ?? '');
}

/** Finds the request's session and restarts its idle timer. */
export function resumeSession(
  { sessions, settings }: BannerState,
  { cookies, headers }: SimulatorRequest,
): Session | undefined {
  // Without the load balancer's cookie, the request reaches a server that does not know the session.
  if (cookies.get(LOAD_BALANCER_COOKIE.name) !== LOAD_BALANCER_COOKIE.value) return undefined;
  const session = sessions.get(cookies.get(SESSION_COOKIE_NAME) ?? '');
  if (!session || Date.now() - session.lastRequestAt >= settings.idleTimeoutMs) return undefined;
  const clientAddress = String(headers['x-forwarded-for'] ?? '');
  session.clientAddress ??= clientAddress;
  if (settings.bindsSessionToAddress && session.clientAddress !== clientAddress) return undefined;
  session.lastRequestAt = Date.now();
  return session;
}
