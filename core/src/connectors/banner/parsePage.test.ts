import { expect, it } from 'vitest';

import { parseMetaContent, parseSummaryModels } from './parsePage';

it.each([`<meta name="fullName" content="O'Neil"/>`, `<meta content="O'Neil"\n name='fullName'>`])(
  'reads %j',
  (html) => {
    expect(parseMetaContent(html, 'fullName')).toBe("O'Neil");
  },
);

it('reads summary models whole, with their text still escaped', () => {
  const model = {
    term: '202720',
    courseReferenceNumber: '40117',
    courseTitle: 'Rocks &amp; Rivers [II]',
  };
  const html = `window.bootstraps = { summaryModels:\n${JSON.stringify([model])},\n summaryDisplayConfig: [] };`;

  expect(parseSummaryModels(html)).toEqual([model]);
});

it.each(['<html></html>', 'summaryModels: [undefined], summaryDisplayConfig: []'])(
  'reads no summary models from %s',
  (html) => {
    expect(parseSummaryModels(html)).toEqual([]);
  },
);
