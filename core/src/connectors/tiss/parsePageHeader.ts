import { parse } from 'node-html-parser';

import type { CatalogueCourse } from '../../model/catalogue';
import { PortalError } from '../../portal/PortalError';
import { toCourseExternalId } from './externalIds';
import { getOwnText, getText } from './html';
import { sliceBefore, sliceForm, sliceFromElement } from './markup';

const CANCELLED_PATTERN = /^(?:abgesagt|cancell?ed)$/i;

interface PageHeader {
  course: CatalogueCourse;
  isCancelled: boolean;
}

export function parsePageHeader(html: string): PageHeader {
  const contentHtml = sliceFromElement(html, 'contentInner');
  const headingHtml = `${sliceBefore(contentHtml, '</h1>')}</h1>`;
  // The semester menu is most of the heading's markup, and this runs during an attempt.
  const menuHtml = sliceForm(headingHtml, 'semesterForm');
  const [heading] = parse(headingHtml.replace(menuHtml, '')).getElementsByTagName('h1');
  const spans = heading?.getElementsByTagName('span') ?? [];
  const code = getText(spans.find((span) => span.classList.contains('light')));
  const summaryHtml = sliceBefore(sliceFromElement(contentHtml, 'subHeader'), '</div>');
  const semester =
    /\b\d{4}[WS]\b/.exec(summaryHtml)?.[0] ??
    getText(parse(menuHtml).querySelector('option[selected]'));
  if (!heading || !code || !semester) {
    throw new PortalError('unrecognized', 'html has no course number or semester');
  }
  return {
    course: {
      externalId: toCourseExternalId(code, semester),
      code,
      title: getOwnText(heading),
      termName: semester,
    },
    isCancelled: spans.some((span) => CANCELLED_PATTERN.test(getText(span))),
  };
}
