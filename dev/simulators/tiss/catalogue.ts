import { matchesSearch } from '@belfry/core/text/matchesSearch';
import { escapeUTF8 } from 'entities';

import { createJsonResponse, type SimulatorResponse } from '../http';
import { createSignedInPage } from './layout';
import type { PageContext } from './sessions';
import {
  getCourseNumber,
  getEnrolmentStatus,
  type Course,
  type Target,
  type TissState,
} from './tissState';

export function listRegisteredTargets(state: TissState, username: string): Target[] {
  return state.targets.filter((target) => getEnrolmentStatus(target, username) === 'registered');
}

/** Registering adds the course to the student's favourites. */
export function listFavorites(state: TissState, username: string): Course[] {
  const registeredCourses = listRegisteredTargets(state, username).map(({ course }) => course);
  return state.courses.filter((course) => course.isFavorite || registeredCourses.includes(course));
}

export function formatCourseName({ code, type, title }: Course): string {
  return `${code} ${type} ${title}`;
}

export function createFavoritesPage({ state, session }: PageContext): SimulatorResponse {
  const rows = listFavorites(state, session.username).map(
    (course) => `<tr><td class="favoritesTitleCol">
<a href="/course/educationDetails.xhtml?semester=${course.semester}&amp;courseNr=${getCourseNumber(course)}">${escapeUTF8(course.title)}</a><br />
<span title="LVA Nr.">${course.code}</span><span title="Typ">, ${course.type}, </span>${course.semester}</td></tr>`,
  );
  return createSignedInPage(
    `<h3 class="subscriptionGroupTitle">Favorites</h3><table><tbody>${rows.join('')}</tbody></table>`,
  );
}

export function createSearchResponse(state: TissState, url: URL): SimulatorResponse {
  const searchTerm = url.searchParams.get('searchterm') ?? '';
  const offset = Number(url.searchParams.get('offset') ?? 0);
  const count = Number(url.searchParams.get('count') ?? 10);
  const courses = state.courses.filter((course) =>
    matchesSearch(`${getCourseNumber(course)} ${formatCourseName(course)}`, searchTerm),
  );
  return createJsonResponse({
    total_results: courses.length,
    results: courses.slice(offset, offset + count).map((course) => ({
      title: `${formatCourseName(course)}, ${course.semester}`,
      short: `<p>${escapeUTF8(course.title)}</p>`,
      detail_url: `/course/courseDetails.xhtml?courseNr=${getCourseNumber(course)}&semester=${course.semester}`,
    })),
  });
}
