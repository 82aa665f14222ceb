import { randomUUID } from 'node:crypto';

import { escapeUTF8 } from 'entities';

import { SECOND_MS } from '@belfry/core/time/durations';

import { createHtmlResponse, renderPage, type SimulatorResponse } from '../http';
import type { RouteContext } from './state';

/** Any HTTP 500 ends the session that receives it. */
export const SERVER_ERROR = createHtmlResponse(renderPage('Internal Server Error', ''), 500);

/** For use as the response of a fault. */
export const CAPTCHA_RESPONSE = createHtmlResponse(
  renderPage(
    'Verify that you are human',
    '<div class="g-recaptcha" data-sitekey="simulator"></div>',
  ),
);

/** Every full page replaces the session's token. `bodyHtml` must already be escaped. */
export function createPageResponse(
  { state: { settings }, session }: RouteContext,
  title: string,
  bodyHtml: string,
): SimulatorResponse {
  session.token = randomUUID();
  const messages = {
    'default.date.format': settings.dateFormat,
    'js.notification.sessionExpired': 'Session expired.',
    'js.notification.invalidSession':
      'You are no longer using a valid session.  You must log back in.',
  };
  const headHtml = `<meta name="synchronizerToken" content="${session.token}">
<meta name="maxInactiveInterval" content="${Math.ceil(settings.idleTimeoutMs / SECOND_MS)}"/>
<meta name="fullName" content="${escapeUTF8(session.student?.username ?? '')}"/>
<script>window.i18n = ${JSON.stringify(messages)};</script>`;
  return createHtmlResponse(
    renderPage(title, bodyHtml).replace('</head>', (endTag) => headHtml + endTag),
  );
}
