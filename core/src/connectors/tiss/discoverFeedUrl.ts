import { parse } from 'node-html-parser';

import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import { parseViewState, requestPage, submitForm } from './facesRequests';
import { getText } from './html';
import { readBody, readSignedInPage } from './responses';

const SCHEDULE_PATH = '/events/personSchedule.xhtml';
const FEED_PATH = '/events/rest/calendar/personal';
const FEED_TOKEN_PATTERN = new RegExp(`${FEED_PATH}\\?[^"'<\\s]*?\\btoken=([^&"'<\\s]+)`);
const CREATE_TOKEN_LABEL = 'Erzeuge neuen Token';

/** In German, because only the German label of the token button is known. */
async function fetchSchedulePage(context: PortalContext): Promise<string> {
  return readSignedInPage(await requestPage(context, SCHEDULE_PATH, { locale: 'de' }));
}

function findToken(html: string): string | undefined {
  return FEED_TOKEN_PATTERN.exec(html)?.[1];
}

async function createToken(context: PortalContext, html: string): Promise<string | undefined> {
  const button = parse(html)
    .querySelectorAll('input[type=submit], button')
    .find((element) => (element.getAttribute('value') ?? getText(element)) === CREATE_TOKEN_LABEL);
  const buttonName = button?.getAttribute('name');
  const form = button?.closest('form');
  if (!buttonName || !form) return undefined;

  const response = await submitForm(
    context,
    { id: form.id, actionPath: SCHEDULE_PATH, viewState: parseViewState(form.outerHTML) },
    { [buttonName]: CREATE_TOKEN_LABEL },
  );
  return findToken(response.redirectUrl ? await fetchSchedulePage(context) : readBody(response));
}

/** A new token breaks the student's other subscriptions, so one is created only when none exists. */
export async function discoverFeedUrl(context: PortalContext): Promise<string> {
  const html = await fetchSchedulePage(context);
  const token = findToken(html) ?? (await createToken(context, html));
  if (!token) throw new PortalError('unrecognized', `${SCHEDULE_PATH} has no feed link`);
  return `${context.portal.baseUrl}${FEED_PATH}?token=${token}&locale=${context.language}`;
}
