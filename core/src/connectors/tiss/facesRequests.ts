/** The request conventions of Jakarta Faces and DeltaSpike, on which TISS is built. */
import type { PortalResponse } from '../../portal/PortalClient';
import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import { readAttribute } from './markup';

// The client chooses both values, and can reuse them.
const REQUEST_TOKEN = '417';
const WINDOW_ID = '7315';

const LOADING_PAGE_TITLE = '<title>Loading...</title>';
const VIEW_STATE_FIELD = 'jakarta.faces.ViewState';
const UPDATE_PATTERN = /<update id="([^"]*)">\s*<!\[CDATA\[/g;

export interface FacesForm {
  id: string;
  actionPath: string;
  /** Accepted once. */
  viewState: string;
}

/** Sends the window handshake along, so that the content arrives in one round trip. */
export async function requestPage(
  { client, portal, language }: PortalContext,
  path: string,
  parameters: Record<string, string> = {},
): Promise<PortalResponse> {
  const query = new URLSearchParams({
    locale: language,
    ...parameters,
    dsrid: REQUEST_TOKEN,
    dswid: WINDOW_ID,
  });
  const sendRequest = (): Promise<PortalResponse> => {
    // The server can expire the handshake cookie after each use.
    client.setCookie({ name: `dsrwid-${REQUEST_TOKEN}`, value: WINDOW_ID, path: '/' });
    return client.send({ url: `${portal.baseUrl}${path}?${query.toString()}` });
  };
  const response = await sendRequest();
  // A redirect, such as one that renews `JSESSIONID`, can lose the handshake.
  return response.body.includes(LOADING_PAGE_TITLE) ? sendRequest() : response;
}

/** A redirect is a rejection, so it is not followed. */
export function submitForm(
  { client, portal }: PortalContext,
  form: FacesForm,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
): Promise<PortalResponse> {
  return client.postForm(
    { url: `${portal.baseUrl}${form.actionPath}`, headers, redirect: 'none' },
    {
      ...fields,
      [`${form.id}_SUBMIT`]: '1',
      [VIEW_STATE_FIELD]: form.viewState,
      'jakarta.faces.ClientWindow': WINDOW_ID,
    },
  );
}

/** Activates the link `sourceId`, and has the server render `form` again. */
export function submitPartialForm(
  context: PortalContext,
  form: FacesForm,
  sourceId: string,
): Promise<PortalResponse> {
  const fields = {
    'jakarta.faces.partial.ajax': 'true',
    'jakarta.faces.source': sourceId,
    [sourceId]: sourceId,
    'jakarta.faces.partial.execute': '@all',
    'jakarta.faces.partial.render': form.id,
  };
  const headers = { 'Faces-Request': 'partial/ajax', 'X-Requested-With': 'XMLHttpRequest' };
  return submitForm(context, form, fields, headers);
}

export function parseViewState(formHtml: string): string {
  const nameIndex = formHtml.lastIndexOf(`name="${VIEW_STATE_FIELD}"`);
  const inputHtml = formHtml.slice(
    formHtml.lastIndexOf('<', nameIndex),
    formHtml.indexOf('>', nameIndex) + 1,
  );
  const viewState = nameIndex !== -1 && readAttribute(inputHtml, 'value');
  if (!viewState) throw new PortalError('unrecognized', `formHtml has no ${VIEW_STATE_FIELD}`);
  return viewState;
}

export function parsePartialResponse(
  xml: string,
  formId: string,
): { formHtml: string; viewState: string } {
  const updates = [...xml.matchAll(UPDATE_PATTERN)].map((match) => {
    const startIndex = match.index + match[0].length;
    const endIndex = xml.lastIndexOf(']]>', xml.indexOf('</update>', startIndex));
    return { id: match[1], content: xml.slice(startIndex, endIndex) };
  });
  const formHtml = updates.find(({ id }) => id === formId)?.content;
  const viewState = updates.find(({ id }) => id?.includes(VIEW_STATE_FIELD))?.content;
  if (!formHtml || !viewState) {
    throw new PortalError('unrecognized', `xml must update ${formId} and ${VIEW_STATE_FIELD}`);
  }
  return { formHtml, viewState };
}
