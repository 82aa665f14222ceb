/** How each producer writes the course, the teaching format and the group into an event. */
import { truncateText } from '../../import/fieldLimits';
import { removeActivityWords } from './activityWords';
import type { FeedEvent } from './parseCalendarFeed';

export interface SummaryParts {
  code?: string;
  /** The course title. */
  name?: string;
  /** Text that can name the teaching format or an exam. */
  activity?: string;
  /** The name of the group or exam. */
  group?: string;
}

type Convention = (summary: string) => SummaryParts | null;

const COURSE_CODE = /[([]?\b([A-Z]{2,6}[ -]?\d{3,5}(?:[A-Z]{1,2}\d?)?|[A-Z]{4}\d\d)\b[)\]]?/;
/** "WS 2026" and "SOSE2027" have the shape of a code, and "MATH 2027" is one. */
const TERM_NAME = /^(?:WS|SS|WISE|SOSE|HS|FS|HT|VT|AY|FALL|SPRING|SUMMER|WINTER)[ -]?\d+$/;
const GROUP_NAME =
  /\(?\b((?:[Gg]roupe?|[Gg]ruppe?|[Gg]rupa|Section|Gr\.?) (?:[A-Z]?\d{1,3}|[A-Z])|G\d{1,2})\b\)?/;
const TIME_EDIT_LABELS = {
  code: /(?:course code|kurskod|emnekode): ?([^,.]+)/i,
  name: /(?:course name|kursnamn|emnenavn|\bcourse|\bkurs): ?(.+?)(?:,|\. [^.,:]+:|$)/i,
};

/** "Databases (IN0008) VO, Standardgruppe" */
const parseCampusOnlineSummary: Convention = (summary) => {
  const [, text, activity, group] =
    /^(.+?),? (VO|VU|VI|UE|SE|PS|PR|LU|KU|TT), (.+)$/.exec(summary) ?? [];
  if (text === undefined) return null;
  return { ...extractCode(text), activity, group: group === 'Standardgruppe' ? undefined : group };
};

/** "WYK - Analiza matematyczna" */
const parseUsosSummary: Convention = (summary) => {
  const [, activity, name] = /^(WYK|[CĆ]W|LAB|SEM|KON|LEK|WF) - (.+)$/.exec(summary) ?? [];
  return name === undefined ? null : { activity, name };
};

/** "Course code: TDA357. Course name: Databases, Activity: Lecture", or "TDDD37, Lecture, U2" */
const parseTimeEditSummary: Convention = (summary) => {
  const [firstField = '', ...otherFields] = summary.split(', ');
  const startsWithCode = otherFields.length > 0 && extractCode(firstField).name === '';
  const code = startsWithCode ? firstField : TIME_EDIT_LABELS.code.exec(summary)?.[1]?.trim();
  const name = otherFields.length > 0 ? TIME_EDIT_LABELS.name.exec(summary)?.[1] : undefined;
  if (code !== undefined) return { code, name, activity: summary };
  return name === undefined ? null : { ...extractCode(name), activity: summary };
};

/** "CSC108H1 LEC0101" */
const parseAcornSummary: Convention = (summary) => {
  const [, code, group, activity] =
    /^([A-Z]{3}\w\d\d[HY]\d)(?: [FSY])? (([A-Z]{3}) ?\d{4})$/.exec(summary) ?? [];
  return code === undefined ? null : { code, activity, group };
};

export function extractCode(text: string): { code?: string; name: string } {
  const [match, code] = COURSE_CODE.exec(text) ?? [];
  if (match === undefined || TERM_NAME.test(code ?? '')) return { name: text };
  return { code, name: text.replace(match, '').replace('  ', ' ').trim() };
}

/** Free text, as in ADE ("TD Algèbre G2"), HIS ("10234 - Analysis I") and NUSMods ("CS1010 Lecture"). */
function parseFreeSummary(summary: string): SummaryParts {
  const [, number, text = summary] = /^(\d{5,}\w*) - (.+)$/.exec(summary) ?? [];
  const { code = number, name } = extractCode(text);
  return {
    code,
    name: removeActivityWords(name.replace(GROUP_NAME, '')),
    activity: summary,
    group: GROUP_NAME.exec(name)?.[1],
  };
}

export function parseSummary(event: FeedEvent, productId: string | null): SummaryParts {
  const summary = truncateText(event.title);
  const acornParts = parseAcornSummary(summary);
  const parts =
    acornParts ??
    parseCampusOnlineSummary(summary) ??
    parseUsosSummary(summary) ??
    parseTimeEditSummary(summary) ??
    parseFreeSummary(summary);
  // ACORN and NUSMods put the course title in the first line of DESCRIPTION.
  const hasNameInDescription = acornParts !== null || /nusmods/i.test(productId ?? '');
  return hasNameInDescription
    ? { ...parts, name: event.description?.split('\n')[0]?.trim() }
    : parts;
}
