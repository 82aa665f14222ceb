import { randomInt } from 'node:crypto';

import { escapeUTF8 } from 'entities';

import { createHtmlResponse, createRedirect, renderPage, type SimulatorResponse } from '../http';
import type { PageContext } from './sessions';
import type { TissSettings } from './tissSettings';
import type { Course } from './tissState';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** The real ids change between releases; these change on every page load. */
export function generateElementId(): string {
  return `j_id_${randomInt(36, 36 ** 3).toString(36)}`;
}

export function renderButton(name: string, value: string): string {
  return `<input id="${name}" name="${name}" type="submit" value="${value}" />`;
}

export function renderForm(
  { windowId }: PageContext,
  form: { id: string; action: string; viewState: string },
  content: string,
): string {
  return `<form id="${form.id}" name="${form.id}" method="post" action="${form.action}" enctype="application/x-www-form-urlencoded">${content}
<input type="hidden" name="${form.id}_SUBMIT" value="1" />
<input type="hidden" name="jakarta.faces.ViewState" id="j_id__v_0:jakarta.faces.ViewState:1" value="${form.viewState}" autocomplete="off" />
<input type="hidden" id="j_id__v_0:jakarta.faces.ClientWindow:1" name="jakarta.faces.ClientWindow" value="${escapeUTF8(windowId)}" /></form>`;
}

export function isFormSubmission(
  context: PageContext,
  formId: string,
  fields: URLSearchParams,
): boolean {
  return (
    fields.get(`${formId}_SUBMIT`) === '1' &&
    fields.get('jakarta.faces.ClientWindow') === context.windowId
  );
}

export function createSignedInPage(content: string): SimulatorResponse {
  const body = `<ul><li class="rightAlign"><a class="toolLogout" href="/admin/authentifizierung/logout">Logout</a></li></ul>
<div id="contentInner">${content}</div>`;
  return createHtmlResponse(XML_DECLARATION + renderPage('TISS', body));
}

export function createCoursePage(
  context: PageContext,
  course: Course,
  viewState: string,
  content: string,
): SimulatorResponse {
  const semesterForm = renderForm(
    context,
    { id: 'semesterForm', action: context.request.url.pathname, viewState },
    `<select name="semesterForm:j_id_2e"><option value="${course.semester}" selected="selected">${course.semester}</option></select>`,
  );
  const notice = context.state.cancelledCourseCodes.has(course.code) ? '<span>Abgesagt</span>' : '';
  return createSignedInPage(`<h1><span class="light">${course.code} </span>
${escapeUTF8(course.title)} ${notice}<small class="rightAlign dropdown">${semesterForm}</small></h1>
<div id="subHeader" class="clearfix">${course.semester}, ${course.type}, 3.0h, 4.5EC</div>
<div id="globalMessagesPanel"></div>${content}`);
}

export function createErrorRedirect(
  settings: TissSettings,
  errorCode = settings.rejectionErrorCode,
): SimulatorResponse {
  return createRedirect(`${settings.errorPath}?errorCode=${errorCode}`);
}

/**
 * The real page sets the handshake cookie from its script. This one uses a header and adds a meta
 * refresh, so that a browser without JavaScript also completes the handshake.
 */
export function createLoadingPage(url: URL): SimulatorResponse {
  const requestToken = String(randomInt(999));
  const windowId = String(randomInt(1000, 10_000));
  const query = new URLSearchParams(url.searchParams);
  query.set('dsrid', requestToken);
  query.set('dswid', windowId);
  const target = `${url.pathname}?${query.toString()}`;
  const response = createHtmlResponse(`${XML_DECLARATION}<!DOCTYPE html>
<html><head><title>Loading...</title><meta http-equiv="refresh" content="0;url=${escapeUTF8(target)}"></head>
<body><script>var newWindowId = '${windowId}';
var redirectUrl = '${target.replaceAll('/', '\\/').replaceAll('&', '\\x26')}';
function handleWindowId() { window.location.replace(redirectUrl); }
handleWindowId();</script></body></html>`);
  return addSetCookie(response, `dsrwid-${requestToken}=${windowId}; Path=/`);
}

export function addSetCookie(response: SimulatorResponse, setCookie: string): SimulatorResponse {
  const setCookies = [response.headers?.['Set-Cookie'] ?? [], setCookie].flat();
  return { ...response, headers: { ...response.headers, 'Set-Cookie': setCookies } };
}
