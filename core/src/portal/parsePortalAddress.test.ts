import { expect, it } from 'vitest';

import { parsePortalAddress } from './parsePortalAddress';

const FEED = 'uni.example/Feed.ics?user=1&token=AbC';

it.each([
  `https://${FEED}`,
  FEED,
  `webcal://${FEED}`,
  `WEBCALS://${FEED}`,
  'HTTPS://UNI.EXAMPLE/Feed.ics?user=1&token=AbC',
  `\u00a0 https://${FEED}\u200b\n`,
  `Your link from uni.example: https://${FEED}. Keep it private!`,
  `Link: ${FEED}`,
  `(https://${FEED})`,
  `“https://${FEED}”`,
  `[Timetable](https://${FEED})`,
  '<https://uni.example/Feed.ics?user=1\n  &token=AbC>',
  'https://uni.example/Feed.ics?user=1&amp;token=AbC',
  `https//${FEED}`,
  `https:/${FEED}`,
  `https:// ${FEED}`,
  `https://webcal://${FEED}`,
  `https://${FEED}#today`,
])('reads the calendar link %j', (input) => {
  expect(parsePortalAddress(input, 'icalendar')).toEqual({ ok: true, url: `https://${FEED}` });
});

it.each([
  'http://127.0.0.1:8123/timetable.ics?token=demo',
  'https://uni.example/feed?groups=(1,2)',
  'https://uni.example/proxy?source=webcal://other.example/a.ics',
])('leaves the calendar link %s unchanged', (url) => {
  expect(parsePortalAddress(url, 'icalendar')).toEqual({ ok: true, url });
});

it('encodes the spaces in the file name of a calendar link', () => {
  expect(parsePortalAddress('https://uni.example/ical/Year 1 Physics.ics', 'icalendar')).toEqual({
    ok: true,
    url: 'https://uni.example/ical/Year%201%20Physics.ics',
  });
});

it.each([
  ['Moodle.Uni.Example', 'https://moodle.uni.example'],
  ['moodle. uni. example ', 'https://moodle.uni.example'],
  ['ｍｏｏｄｌｅ．ｕｎｉ．ｅｘａｍｐｌｅ', 'https://moodle.uni.example'],
  ['It is at [moodle.uni.example].', 'https://moodle.uni.example'],
  ['https://moodle.uni.example/my/', 'https://moodle.uni.example'],
  ['moodle.uni.example/mod/quiz/view.php?id=4#q1', 'https://moodle.uni.example'],
  ['moodle.uni.example/login/index.php?next=https://sso.example', 'https://moodle.uni.example'],
  ['uni.example/moodle/', 'https://uni.example/moodle'],
  ['uni.example/lms/2027/course/view.php?id=2', 'https://uni.example/lms/2027'],
  ['uni.example:8443/moodle/index.php?lang=de', 'https://uni.example:8443/moodle'],
])('reads the Moodle address %j', (input, url) => {
  expect(parsePortalAddress(input, 'moodle')).toEqual({ ok: true, url });
});

it('reduces a Canvas deep link to its origin', () => {
  expect(parsePortalAddress('canvas.uni.example/courses/12/assignments/7', 'canvas')).toEqual({
    ok: true,
    url: 'https://canvas.uni.example',
  });
});

it.each([
  [' \n', 'empty'],
  ['University of Lindau', 'invalid_address'],
  ['https://', 'invalid_address'],
  ['https://moodle', 'invalid_address'],
  ['https://uni.example:99999/a.ics', 'invalid_address'],
  ['ftp://uni.example/a.ics', 'unsupported_scheme'],
  ['file:///Downloads/timetable.ics', 'unsupported_scheme'],
  ['https://student:secret@uni.example/a.ics', 'contains_credentials'],
  ['first.last@uni.example', 'contains_credentials'],
  ['uni.example', 'missing_feed_path'],
])('refuses %j as %s', (input, error) => {
  expect(parsePortalAddress(input, 'icalendar')).toEqual({ ok: false, error });
});
