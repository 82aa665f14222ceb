/**
 * A page can list dozens of groups with all their dates, and an attempt needs one of them. So the
 * list is split as text, and only the title of each option is read here.
 */
import { createIdDisambiguator, toTargetExternalId, type PageKey } from './externalIds';
import { findTagIndexes, sliceBefore, sliceDiv, stripTags } from './markup';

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
  /** The option's wrapper element. */
  html: string;
}

/** The name is a bold `span`, and an exam's date is the text after it. */
function parseTitle(optionHtml: string): { name: string; date: string } {
  const [titleIndex = 0] = findTagIndexes(optionHtml, 'div', TITLE_CLASS);
  const titleHtml = sliceBefore(optionHtml.slice(titleIndex), '</div>');
  const [nameIndex = 0] = findTagIndexes(titleHtml, 'span', 'bold');
  const [nameHtml = '', followingHtml = ''] = titleHtml.slice(nameIndex).split('</span>');
  return {
    name: stripTags(nameHtml),
    date: /\d\d\.\d\d\.\d{4}/.exec(sliceBefore(followingHtml, '<span'))?.[0] ?? '',
  };
}

function findLastHeading(html: string): string | undefined {
  const headingIndex = html.lastIndexOf('<h2');
  if (headingIndex === -1) return undefined;
  return stripTags(sliceBefore(html.slice(headingIndex), '</h2>'));
}

/** Names are not unique, and the generated element ids change between page loads. */
function getOptionKey(pageKey: PageKey, option: Omit<PageOption, 'externalId'>): string[] {
  if (pageKey.kind === 'course') return [];
  if (pageKey.kind === 'group') return [option.block, option.name];
  const examId = /id="toggleContent(\d+)"/.exec(option.html)?.[1];
  return examId ? [examId] : [option.date, option.name];
}

export function splitOptions(formHtml: string, pageKey: PageKey): PageOption[] {
  const startIndexes = findTagIndexes(formHtml, 'div', WRAPPER_CLASS);
  const disambiguateId = createIdDisambiguator();
  let block = '';
  let previousEndIndex = 0;
  return startIndexes.map((startIndex, rowIndex) => {
    // A heading in an option's own details does not start a block.
    block = findLastHeading(formHtml.slice(previousEndIndex, startIndex)) ?? block;
    const html = sliceDiv(formHtml.slice(startIndex, startIndexes[rowIndex + 1]));
    previousEndIndex = startIndex + html.length;
    const option = { ...parseTitle(html), block, html };
    const externalId = toTargetExternalId(pageKey, getOptionKey(pageKey, option));
    return { ...option, externalId: disambiguateId(externalId) };
  });
}
