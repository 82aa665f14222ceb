import { NodeType, type HTMLElement } from 'node-html-parser';

export interface SubmitButton {
  name: string;
  value: string;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Empty for a missing element. */
export function getText(element: HTMLElement | null | undefined): string {
  return collapseWhitespace(element?.text ?? '');
}

/** The text directly inside `element`, without that of its child elements. */
export function getOwnText(element: HTMLElement | null | undefined): string {
  const textNodes = element?.childNodes.filter((node) => node.nodeType === NodeType.TEXT_NODE);
  return collapseWhitespace(textNodes?.map((node) => node.text).join(' ') ?? '');
}

export function listSubmitButtons(element: HTMLElement): SubmitButton[] {
  return element.querySelectorAll('input[type=submit]').map((input) => ({
    name: input.getAttribute('name') ?? '',
    value: input.getAttribute('value') ?? '',
  }));
}

/** The markup from the element with `id` to the end of `html`; empty without that element. */
export function sliceFromElement(html: string, id: string): string {
  const idIndex = html.indexOf(` id="${id}"`);
  return idIndex === -1 ? '' : html.slice(html.lastIndexOf('<', idIndex));
}

/** All of `html` when it does not contain `marker`. */
export function sliceBefore(html: string, marker: string): string {
  const markerIndex = html.indexOf(marker);
  return markerIndex === -1 ? html : html.slice(0, markerIndex);
}

/** Empty when the page has no such form. */
export function sliceForm(html: string, formId: string): string {
  const formHtml = sliceBefore(sliceFromElement(html, formId), '</form>');
  return formHtml && `${formHtml}</form>`;
}
