import { randomUUID } from 'node:crypto';

import { escapeUTF8 } from 'entities';
import { TOTP } from 'otpauth';

import type { ListenOptions } from '../backend/httpServer';
import { PORTAL_LOGIN } from '../testLogins';
import {
  createHtmlResponse,
  createRedirect,
  renderPage,
  type SimulatorRequest,
  type SimulatorResponse,
} from './http';
import { startSimulatorServer, type SimulatorServer } from './simulatorServer';

const SESSION_COOKIE = 'IDP_SESSION';

export const portalTotp = new TOTP({ secret: PORTAL_LOGIN.totpSecret });

/** The single sign-on of the simulated portals: a password, then a one-time code. */
export interface IdentityProvider extends SimulatorServer {
  /** After sign-in, the browser returns to `serviceUrl` with a `ticket` parameter. */
  getSignInUrl: (serviceUrl: string) => string;
  /** The user name of an unused ticket. */
  redeemTicket: (ticket: string | null) => string | undefined;
  /** Afterwards, a silent sign-in fails. */
  expireSessions: () => void;
}

function renderForm(title: string, action: string, content: string): SimulatorResponse {
  const form = `<form method="post" action="${escapeUTF8(action)}">${content}</form>`;
  return createHtmlResponse(renderPage(title, form));
}

function renderPasswordForm(search: string, message: string): SimulatorResponse {
  return renderForm(
    'University sign-in',
    `/password${search}`,
    `<p>${message}</p>
    <label for="username">User name</label><input id="username" name="username" autocapitalize="none">
    <label for="password">University password</label><input id="password" name="password" type="password">
    <button type="submit">Log in</button>`,
  );
}

function renderCodeForm(search: string, challenge: string, message: string): SimulatorResponse {
  return renderForm(
    'Second factor',
    `/code${search}`,
    `<p>${message} The simulator accepts ${portalTotp.generate()} now.</p>
    <input type="hidden" name="challenge" value="${escapeUTF8(challenge)}">
    <label for="code">One-time code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code">
    <button type="submit">Verify</button>`,
  );
}

export async function startIdentityProvider(
  options: ListenOptions = {},
): Promise<IdentityProvider> {
  // Each map leads from a random token to a user name.
  const challenges = new Map<string, string>();
  const sessions = new Map<string, string>();
  const tickets = new Map<string, string>();

  function issueToken(tokens: Map<string, string>, username: string): string {
    const token = randomUUID();
    tokens.set(token, username);
    return token;
  }

  function redirectToService(url: URL, username: string, cookies: string[]): SimulatorResponse {
    const serviceUrl = new URL(url.searchParams.get('service') ?? '');
    serviceUrl.searchParams.set('ticket', issueToken(tickets, username));
    return createRedirect(serviceUrl.href, cookies);
  }

  function checkPassword(url: URL, form: URLSearchParams): SimulatorResponse {
    const username = form.get('username')?.trim();
    if (!username || form.get('password') !== PORTAL_LOGIN.password) {
      return renderPasswordForm(url.search, 'Wrong user name or password.');
    }
    return renderCodeForm(url.search, issueToken(challenges, username), 'Enter your code.');
  }

  function checkCode(url: URL, form: URLSearchParams): SimulatorResponse {
    const challenge = form.get('challenge') ?? '';
    const username = challenges.get(challenge);
    if (username === undefined) return renderPasswordForm(url.search, 'Start again.');
    if (portalTotp.validate({ token: form.get('code') ?? '', window: 2 }) === null) {
      return renderCodeForm(url.search, challenge, 'Wrong code.');
    }
    const cookie = `${SESSION_COOKIE}=${issueToken(sessions, username)}; Path=/login; HttpOnly`;
    return redirectToService(url, username, [cookie]);
  }

  function handleRequest({ url, body, cookies }: SimulatorRequest): SimulatorResponse {
    if (url.pathname === '/password') return checkPassword(url, new URLSearchParams(body));
    if (url.pathname === '/code') return checkCode(url, new URLSearchParams(body));
    if (url.pathname !== '/login') return { status: 404 };
    const username = sessions.get(cookies.get(SESSION_COOKIE) ?? '');
    if (username !== undefined) return redirectToService(url, username, []);
    const hint = `Simulator login: ${PORTAL_LOGIN.username} / ${PORTAL_LOGIN.password}`;
    return renderPasswordForm(url.search, hint);
  }

  const server = await startSimulatorServer(handleRequest, options);
  return {
    ...server,
    getSignInUrl: (serviceUrl) =>
      `${server.origin}/login?service=${encodeURIComponent(serviceUrl)}`,
    redeemTicket: (ticket) => {
      const username = tickets.get(ticket ?? '');
      tickets.delete(ticket ?? '');
      return username;
    },
    expireSessions: () => sessions.clear(),
  };
}
