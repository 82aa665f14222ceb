/**
 * A page can list dozens of groups with all their dates, and an attempt needs one of them. So the
 * list is split as text, and only the title of each option is parsed here.
 */
import { parse } from 'node-html-parser';

import { createIdDisambiguator, toTargetExternalId, type PageKey } from './externalIds';
import { getOwnText, getText, sliceBefore } from './html';

const WRAPPER_CLASS = 'groupWrapper';
const TITLE_CLASS = 'titleCol';

/** One course, group or exam date on a registration page. */
export interface PageOption {
  externalId: string;
  name: string;
  /** The heading above a group; empty without one. */
  block: string;
  /** `dd.MM.yyyy` for an exam; otherwise empty. */
  date: string;
  /** Starts with the option's wrapper element, and can continue after it. */
  html: string;
}

/** The index of each `div` start tag that has `className`. */
function findDivIndexes(html: string, className: string): number[] {
  const tagIndexes = new Set<number>();
  let index = html.indexOf(className);
  while (index !== -1) {
    const tagIndex = html.lastIndexOf('<', index);
    const startTag = html.slice(tagIndex, html.indexOf('>', tagIndex));
    const classNames = /^<div\b.*?\sclass="([^"]*)"/s.exec(startTag)?.[1]?.split(/\s+/);
    if (classNames?.includes(className)) tagIndexes.add(tagIndex);
    index = html.indexOf(className, Math.max(index + 1, tagIndex + startTag.length));
  }
  return [...tagIndexes];
}

function parseTitle(optionHtml: string): { name: string; date: string } {
  const [titleIndex = 0] = findDivIndexes(optionHtml, TITLE_CLASS);
  const titleHtml = `${sliceBefore(optionHtml.slice(titleIndex), '</div>')}</div>`;
  const title = parse(titleHtml).firstElementChild;
  return {
    name: getText(title?.children.find((child) => child.classList.contains('bold'))),
    date: /\d\d\.\d\d\.\d{4}/.exec(getOwnText(title))?.[0] ?? '',
  };
}

/** A heading in an option's own details does not start a block. */
function findBlockHeading(precedingHtml: string): string | undefined {
  if (!precedingHtml.includes('<h2')) return undefined;
  const headings = parse(precedingHtml).querySelectorAll('h2');
  const heading = headings.filter((element) => !element.closest(`.${WRAPPER_CLASS}`)).at(-1);
  return heading && getText(heading);
}

/** Names are not unique, and the generated element ids change between page loads. */
function getOptionKey(pageKey: PageKey, option: Omit<PageOption, 'externalId'>): string[] {
  if (pageKey.kind === 'course') return [];
  if (pageKey.kind === 'group') return [option.block, option.name];
  const examId = /id="toggleContent(\d+)"/.exec(option.html)?.[1];
  return examId ? [examId] : [option.date, option.name];
}

export function splitOptions(formHtml: string, pageKey: PageKey): PageOption[] {
  const startIndexes = findDivIndexes(formHtml, WRAPPER_CLASS);
  const disambiguateId = createIdDisambiguator();
  let block = '';
  return startIndexes.map((startIndex, rowIndex) => {
    block = findBlockHeading(formHtml.slice(startIndexes[rowIndex - 1] ?? 0, startIndex)) ?? block;
    const html = formHtml.slice(startIndex, startIndexes[rowIndex + 1]);
    const option = { ...parseTitle(html), block, html };
    const externalId = toTargetExternalId(pageKey, getOptionKey(pageKey, option));
    return { ...option, externalId: disambiguateId(externalId) };
  });
}
