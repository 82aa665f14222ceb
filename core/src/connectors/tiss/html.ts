import { NodeType, type HTMLElement } from 'node-html-parser';

import { collapseWhitespace } from './markup';

/** Empty for a missing element. */
export function getText(element: HTMLElement | null | undefined): string {
  return collapseWhitespace(element?.text ?? '');
}

/** The text directly inside `element`, without that of its child elements. */
export function getOwnText(element: HTMLElement | null | undefined): string {
  const textNodes = element?.childNodes.filter((node) => node.nodeType === NodeType.TEXT_NODE);
  return collapseWhitespace(textNodes?.map((node) => node.text).join(' ') ?? '');
}
