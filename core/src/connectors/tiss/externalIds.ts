import { jobKindSchema, type JobKind } from '../../model/job';

/** Identifies one registration page. */
export interface PageKey {
  kind: JobKind;
  /** Without the dot, as in `123A45`. */
  courseNumber: string;
  semester: string;
}

export function toCourseExternalId(code: string, semester: string): string {
  return `${code.replace('.', '')}/${semester}`;
}

/** For example `group/123A45/2027S/Labs/Lab%20C`. Stored jobs depend on this format. */
export function toTargetExternalId(pageKey: PageKey, optionKey: string[]): string {
  const { kind, courseNumber, semester } = pageKey;
  return [kind, courseNumber, semester, ...optionKey].map(encodeURIComponent).join('/');
}

/** Null for an id that this connector did not create. */
export function parsePageKey(targetExternalId: string): PageKey | null {
  const [kindText, courseNumber, semester] = targetExternalId.split('/');
  const kind = jobKindSchema.options.find((option) => option === kindText);
  return kind && courseNumber && semester ? { kind, courseNumber, semester } : null;
}

/** The returned function appends `#2`, `#3` and so on to an id that it has already seen. */
export function createIdDisambiguator(): (id: string) => string {
  const counts = new Map<string, number>();
  return (id) => {
    const count = (counts.get(id) ?? 0) + 1;
    counts.set(id, count);
    return count === 1 ? id : `${id}#${count}`;
  };
}
