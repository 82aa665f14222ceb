import type { CatalogueCourse } from '@belfry/core/model/catalogue';
import { matchesSearch } from '@belfry/core/text/matchesSearch';

/** Students type "184.686" as "184686", and "CS 240" as "cs240". */
export function matchesCourse({ code, title }: CatalogueCourse, query: string): boolean {
  return matchesSearch(`${code} ${code.replace(/[.\s]/g, '')} ${title}`, query);
}
