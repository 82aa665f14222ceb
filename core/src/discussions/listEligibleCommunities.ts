import type { CommunitySummary } from '../model/community';
import type { CourseRecord } from '../model/course';
import type { Institution } from '../model/institution';

type InstitutionName = Pick<Institution, 'id' | 'name'>;

function toUniversityCommunity({ id, name }: InstitutionName): CommunitySummary {
  return { id, kind: 'university', institutionId: id, courseId: null, code: null, title: name };
}

/** After the owner's id, `deriveCourseId` gives every classmate the same digest of the course code. */
export function getSubjectCommunityId(
  course: Pick<CourseRecord, 'id' | 'userId' | 'institutionId'>,
): string {
  return `${course.institutionId}${course.id.slice(course.userId.length)}`;
}

/** Reads `fields` only, so that a title which the student typed is never shared. */
function toSubjectCommunity(institutionId: string, course: CourseRecord): CommunitySummary {
  const id = getSubjectCommunityId(course);
  const { code, title } = course.fields;
  return { id, kind: 'subject', institutionId, courseId: id, code, title };
}

/**
 * The communities that a student may join, given the listed institutions that the student is
 * connected to. A course from a personal feed or entered by hand has none.
 */
export function listEligibleCommunities(
  institutions: InstitutionName[],
  courses: CourseRecord[],
): CommunitySummary[] {
  const portalCourses = courses.filter((course) => course.source === 'portal' && !course.deleted);
  return institutions.flatMap((institution) => [
    toUniversityCommunity(institution),
    ...portalCourses
      .filter((course) => course.institutionId === institution.id)
      .map((course) => toSubjectCommunity(institution.id, course)),
  ]);
}
