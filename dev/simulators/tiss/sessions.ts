import { randomBytes } from 'node:crypto';

import type { Language } from '@belfry/core/model/primitives';
import type { PortalCookie } from '@belfry/core/portal/session';
import { SECOND_MS } from '@belfry/core/time/durations';

import type { SimulatorRequest, SimulatorResponse } from '../http';
import type { TissSettings } from './tissSettings';
import type { TissState } from './tissState';

/** The default of MyFaces. */
const MAX_VIEW_COUNT = 20;

/** Handles the POST that carries a rendered page's view state. */
type View = (fields: URLSearchParams, request: SimulatorRequest) => SimulatorResponse;

export interface Session {
  username: string;
  authToken: string;
  railsSessionId: string;
  /** The `JSESSIONID` of each sub-application, by cookie path. */
  applicationSessionIds: Map<string, string>;
  createdAt: number;
  /** The arrival times in the second up to the latest request. */
  recentRequestTimes: number[];
  /** By view state. */
  views: Map<string, View>;
}

/** One signed-in GET of a page. */
export interface PageContext {
  state: TissState;
  session: Session;
  request: SimulatorRequest;
  language: Language;
  windowId: string;
}

function createHexToken(length: number): string {
  return randomBytes(length / 2).toString('hex');
}

export function createSession(username: string, nowMs: number): Session {
  return {
    username,
    authToken: createHexToken(64),
    railsSessionId: createHexToken(32),
    applicationSessionIds: new Map(),
    createdAt: nowMs,
    recentRequestTimes: [],
    views: new Map(),
  };
}

export function getSignInCookies(session: Session): PortalCookie[] {
  return [
    { name: 'TISS_AUTH', value: session.authToken, path: '/' },
    { name: '_tiss_session', value: session.railsSessionId, path: '/' },
  ];
}

export function startApplicationSession(session: Session, path: string): PortalCookie {
  const value = `node1~${createHexToken(32).toUpperCase()}`;
  session.applicationSessionIds.set(path, value);
  return { name: 'JSESSIONID', value, path };
}

export function formatSetCookie({ name, value, path }: PortalCookie): string {
  return `${name}=${value}; Path=${path}; HttpOnly`;
}

export function isSessionActive(session: Session, settings: TissSettings, nowMs: number): boolean {
  const lastRequestAt = session.recentRequestTimes.at(-1) ?? session.createdAt;
  return (
    nowMs - lastRequestAt < settings.idleTimeoutMs &&
    nowMs - session.createdAt < settings.sessionLifetimeMs
  );
}

export function recordRequest(session: Session, nowMs: number): void {
  const recentTimes = session.recentRequestTimes.filter((time) => time > nowMs - SECOND_MS);
  session.recentRequestTimes = [...recentTimes, nowMs];
}

/** Returns the view state. */
export function saveView(session: Session, view: View): string {
  const viewState = randomBytes(24).toString('base64');
  session.views = new Map([...session.views].slice(1 - MAX_VIEW_COUNT)).set(viewState, view);
  return viewState;
}

/** A view state is accepted once. */
export function takeView(session: Session, viewState: string): View | undefined {
  const view = session.views.get(viewState);
  session.views.delete(viewState);
  return view;
}
