import type { CourseFields } from '../model/course';

const SEASON = '(?:Spring|Summer|Fall|Autumn|Winter|Sommer|WiSe|SoSe)(?: ?(?:Semester|Term))?';
const YEAR = String.raw`(?:20)?[23]\d(?:/(?:20)?[23]\d)?`;
/** "2026W", "Fall 2026", "2026 Fall", "WS 2026/27", "FA26". */
const TERM_PATTERN = new RegExp(
  String.raw`\b(?:20[23]\d[WS]|(?:${SEASON}|WS|SS|HS|FS|FA|SP|SU) ?${YEAR}|20[23]\d ?${SEASON})\b`,
  'i',
);

/** "184.686", "193.A52", "252-0027-00L". */
const NUMERIC_CODE = String.raw`(\d{3}\.[\dA-Z]\d{2}|\d{3}-\d{4}-\d{2}L)`;
/** "GEOL 210", "CS61A", "MATH-221", with an optional section such as "-002". */
const SUBJECT_CODE = String.raw`([A-Z]{2,8})(?: ?|-(?=\d{3}))(\d{2,5}[A-Z]?)([-.](?:[A-Z]?\d{1,3}|[A-Z])| 0\d{1,2})?`;
const CODE = `(?:${NUMERIC_CODE}|${SUBJECT_CODE})`;
const LEADING_CODE_PATTERN = new RegExp(String.raw`^${CODE}\b`);
const BRACKETED_CODE_PATTERN = new RegExp(String.raw`[([]${CODE}[)\]]`);
const CALENDAR_YEAR_PATTERN = /^20[23]\d$/;

/** The course type and weekly hours in Austrian names: "(VU 4,0)". */
const COURSE_TYPE_PATTERN = /\([A-Z]{2} \d+[,.]\d\)/;

function trimSeparators(text: string): string {
  return text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ :|,–—-]+|[ :|,–—-]+$/g, '');
}

function splitCode(name: string): Pick<CourseFields, 'code' | 'title'> {
  const text = trimSeparators(
    name.replace(/_/g, ' ').replace(TERM_PATTERN, '').replace(COURSE_TYPE_PATTERN, ''),
  );
  const match = LEADING_CODE_PATTERN.exec(text) ?? BRACKETED_CODE_PATTERN.exec(text);
  if (match === null) return { code: null, title: text };

  const [codeText, numericCode, subject, courseNumber = '', section] = match;
  // "MBA 2026" names a cohort. As a code it would merge all of that cohort's courses.
  if (CALENDAR_YEAR_PATTERN.test(courseNumber) && !section) return { code: null, title: text };
  return {
    code: numericCode ?? `${subject} ${courseNumber}`,
    title: trimSeparators(text.replace(codeText, '')),
  };
}

/**
 * Splits a learning platform's course name into catalogue code, title and term. `identifiers` are
 * the course's other labels, in order of preference; they supply what `name` lacks. `termName` takes
 * precedence over a term in any label.
 */
export function parseCourseName(name: string, identifiers: string[], termName = ''): CourseFields {
  const labels = [name, ...identifiers];
  return {
    code: labels.map(splitCode).find(({ code }) => code !== null)?.code ?? null,
    title: splitCode(name).title || name.trim(),
    termId: TERM_PATTERN.exec([termName, ...labels].join('\n').replace(/_/g, ' '))?.[0] ?? null,
  };
}
