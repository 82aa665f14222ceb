import { mergeCourses } from '@belfry/core/import/mergeCourses';
import type { Connection } from '@belfry/core/model/connection';
import type { CourseRecord } from '@belfry/core/model/course';
import type { Institution } from '@belfry/core/model/institution';
import { getSourceId } from '@belfry/core/model/syncedRecord';

import { createConnectionRecord } from './records';

export interface Enrolment {
  userId: string;
  institution: Institution;
  courses: readonly { code: string; title: string }[];
  courseSource?: 'portal' | 'feed';
}

/** The records that connecting to the institution and importing its courses leave, without a session. */
export function createEnrolmentRecords({
  userId,
  institution,
  courses,
  courseSource = 'portal',
}: Enrolment): { connection: Connection; courses: CourseRecord[] } {
  const institutionId = institution.id;
  const changes = mergeCourses(
    [],
    courses.map((course) => ({ ...course, externalId: course.code, termId: null })),
    {
      userId,
      institutionId,
      courseSource,
      portalKind: 'tiss',
      sourceId: getSourceId(institutionId, 'tiss'),
      primarySourceIds: new Map(),
    },
  );
  return {
    courses: changes.flatMap((change) => (change.kind === 'create' ? [change.record] : [])),
    connection: createConnectionRecord(userId, institution),
  };
}
