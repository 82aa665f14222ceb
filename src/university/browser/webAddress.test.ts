import { expect, it } from 'vitest';

import { isUniversityUrl } from './webAddress';

const INSTITUTION = {
  portalUrl: '',
  portals: [{ kind: 'moodle', baseUrl: 'https://moodle.example.edu/learn' }],
  serviceLinks: [{ label: 'Mail', url: 'https://mail.example.edu/inbox' }],
};

it.each(['https://moodle.example.edu/learn/mod/quiz/view.php?id=4', 'HTTPS://Mail.Example.edu'])(
  'accepts %s',
  (url) => {
    expect(isUniversityUrl([INSTITUTION], url)).toBe(true);
  },
);

it.each([
  'http://moodle.example.edu/learn',
  'https://moodle.example.edu.example.com/',
  'https://moodle.example.edu@example.com/',
  'javascript:alert(1)',
  '',
])('refuses "%s"', (url) => {
  expect(isUniversityUrl([INSTITUTION], url)).toBe(false);
});
