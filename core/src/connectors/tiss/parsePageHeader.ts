import { parse } from 'node-html-parser';

import type { CatalogueCourse } from '../../model/catalogue';
import { PortalError } from '../../portal/PortalError';
import { toCourseExternalId } from './externalIds';
import { getOwnText, getText, sliceBefore, sliceFromElement } from './html';

const CANCELLED_PATTERN = /^(?:abgesagt|cancell?ed)$/i;

interface PageHeader {
  course: CatalogueCourse;
  isCancelled: boolean;
}

export function parsePageHeader(html: string): PageHeader {
  const contentHtml = sliceFromElement(html, 'contentInner');
  const heading = parse(`${sliceBefore(contentHtml, '</h1>')}</h1>`).querySelector('h1');
  const code = getText(heading?.querySelector('span.light'));
  const summaryHtml = sliceBefore(sliceFromElement(contentHtml, 'subHeader'), '</div>');
  const semester =
    /\b\d{4}[WS]\b/.exec(summaryHtml)?.[0] ??
    getText(heading?.querySelector('#semesterForm option[selected]'));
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
    isCancelled: heading
      .querySelectorAll('span')
      .some((span) => CANCELLED_PATTERN.test(getText(span))),
  };
}
