import type { EventFields } from '../../model/event';

const SUMMARY_PATTERN = /^(\d{3}\.\w{3}) ([A-Z]{2}) (.+)$/;
const EXAM_PATTERN = /^(.+?) \((?:Prüfung|Exam)\)(?: - (.+))?$/;
const GROUP_SEPARATOR = ' - ';

const FORMAT_BY_COURSE_TYPE: Record<string, EventFields['format']> = {
  VO: 'lecture',
  VU: 'lecture',
  UE: 'tutorial',
  LU: 'lab',
  PR: 'lab',
  SE: 'seminar',
  PS: 'seminar',
};

interface Summary extends Pick<EventFields, 'kind' | 'format' | 'title' | 'subtitle'> {
  /** Null for an entry without a course, such as a holiday. */
  code: string | null;
}

/** Both a title and a group name can contain the separator. */
function splitGroupName(text: string, courseTitle?: string): Pick<Summary, 'title' | 'subtitle'> {
  const separatorIndex =
    courseTitle !== undefined && text.startsWith(courseTitle + GROUP_SEPARATOR)
      ? courseTitle.length
      : text.lastIndexOf(GROUP_SEPARATOR);
  if (separatorIndex === -1) return { title: text, subtitle: null };
  return {
    title: text.slice(0, separatorIndex),
    subtitle: text.slice(separatorIndex + GROUP_SEPARATOR.length),
  };
}

/** `titlesByCode` holds the course titles that are known from entries other than groups. */
export function parseSummary(
  { title: summary, categories }: { title: string; categories: string[] },
  titlesByCode?: Map<string, string>,
): Summary {
  const [, code, courseType = '', text = ''] = SUMMARY_PATTERN.exec(summary) ?? [];
  if (code === undefined || categories.includes('HOLIDAY')) {
    return { code: null, kind: 'other', format: null, title: summary, subtitle: null };
  }
  if (categories.includes('EXAM')) {
    const [, title = text, subtitle = null] = EXAM_PATTERN.exec(text) ?? [];
    return { code, kind: 'exam', format: null, title, subtitle };
  }
  const format = FORMAT_BY_COURSE_TYPE[courseType] ?? null;
  if (!categories.includes('GROUP')) {
    return { code, kind: 'class', format, title: text, subtitle: null };
  }

  const names = splitGroupName(text, titlesByCode?.get(code));
  // The groups of a lecture course hold its exercises.
  const exerciseFormat = /\blab/i.test(names.subtitle ?? '') ? 'lab' : 'tutorial';
  return { code, kind: 'class', format: format === 'lecture' ? exerciseFormat : format, ...names };
}
