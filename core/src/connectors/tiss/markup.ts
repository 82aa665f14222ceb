/**
 * Reads markup as text. These functions run between the requests of an attempt, where building a
 * DOM costs milliseconds on a phone. Jakarta Faces writes lower-case tags and double-quoted attributes.
 */
import { decodeHTML, decodeHTMLAttribute } from 'entities';

// The first two alternatives consume comments and scripts, so that no tag inside them matches.
const DIV_TAG_PATTERN = /<!--.*?-->|<script\b.*?<\/script>|<\/?div\b/gs;
const INPUT_TAG_PATTERN = /<!--.*?-->|<script\b.*?<\/script>|<input\b[^>"]*(?:"[^"]*"[^>"]*)*>/gs;

export interface SubmitButton {
  name: string;
  value: string;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function stripTags(html: string): string {
  return collapseWhitespace(decodeHTML(html.replace(/<[^>]*>/g, '')));
}

/** Empty when `startTag` has no such attribute. */
export function readAttribute(startTag: string, name: string): string {
  const prefix = ` ${name}="`;
  const prefixIndex = startTag.indexOf(prefix);
  if (prefixIndex === -1) return '';
  return decodeHTMLAttribute(sliceBefore(startTag.slice(prefixIndex + prefix.length), '"'));
}

export function listSubmitButtons(html: string): SubmitButton[] {
  return (html.match(INPUT_TAG_PATTERN) ?? [])
    .filter((tag) => tag.startsWith('<input') && tag.includes(' type="submit"'))
    .map((tag) => ({ name: readAttribute(tag, 'name'), value: readAttribute(tag, 'value') }));
}

/** The index of each `tagName` start tag that has `className`. */
export function findTagIndexes(html: string, tagName: string, className: string): number[] {
  const tagIndexes = new Set<number>();
  let index = html.indexOf(className);
  while (index !== -1) {
    const tagIndex = html.lastIndexOf('<', index);
    const startTag = html.slice(tagIndex, html.indexOf('>', tagIndex));
    const hasClass = readAttribute(startTag, 'class').split(/\s+/).includes(className);
    if (hasClass && startTag.startsWith(`<${tagName} `)) tagIndexes.add(tagIndex);
    index = html.indexOf(className, Math.max(index + 1, tagIndex + startTag.length));
  }
  return [...tagIndexes];
}

/** The markup from the element with `id` to the end of `html`; empty without that element. */
export function sliceFromElement(html: string, id: string): string {
  const idIndex = html.indexOf(` id="${id}"`);
  return idIndex === -1 ? '' : html.slice(html.lastIndexOf('<', idIndex));
}

/** The `div` element with which `html` starts; all of `html` when the element is not closed. */
export function sliceDiv(html: string): string {
  let depth = 0;
  for (const { 0: tag, index } of html.matchAll(DIV_TAG_PATTERN)) {
    if (tag === '<div') depth++;
    if (tag === '</div') depth--;
    if (depth === 0) return html.slice(0, html.indexOf('>', index) + 1);
  }
  return html;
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
