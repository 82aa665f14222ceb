import { dequal } from 'dequal';

import {
  courseColorSchema,
  type CourseColor,
  type CourseFields,
  type CourseRecord,
} from '../model/course';
import type { RecordChange, RecordPatch } from '../model/recordPatch';
import { deriveRecordId } from '../model/syncedRecord';
import { truncateNullableText, truncateText } from './fieldLimits';
import { groupBy } from './groupBy';
import { createUpdate, type ImportSource } from './mergeContext';
import type { ImportedCourse } from './snapshot';

interface CourseOwner extends ImportSource {
  userId: string;
  sourceId: string;
}

interface CourseContext extends CourseOwner {
  /** By course id, the one source that may rewrite the course. */
  primarySourceIds: Map<string, string>;
}

/** "193.A52" equals "193a52", and "CS 101" equals "cs-101". */
function normalizeCourseCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s._\u2010-\u2015-]/g, '');
}

export function deriveCourseId(course: ImportedCourse, owner: CourseOwner): string {
  const code = normalizeCourseCode(course.code ?? '');
  return code === ''
    ? deriveRecordId(owner.userId, 'course', owner.sourceId, course.externalId)
    : deriveRecordId(owner.userId, 'course', owner.institutionId, code);
}

function toCourseFields(course: ImportedCourse): CourseFields {
  return {
    code: truncateNullableText(course.code),
    title: truncateText(course.title),
    termId: truncateNullableText(course.termId),
  };
}

/** Of two entries with one code, the later term. The order of the portal's list has no effect. */
function selectLatestCourse(first: ImportedCourse, second: ImportedCourse): ImportedCourse {
  const getSortKey = (course: ImportedCourse): string =>
    `${course.termId ?? ''}\n${course.externalId}`;
  return getSortKey(second) > getSortKey(first) ? second : first;
}

export function selectLeastUsedColor(usedColors: CourseColor[]): CourseColor {
  const countUses = (color: CourseColor): number =>
    usedColors.filter((usedColor) => usedColor === color).length;
  return courseColorSchema.options.reduce((selected, color) =>
    countUses(color) < countUses(selected) ? color : selected,
  );
}

function createCourse(
  values: Pick<CourseRecord, 'id' | 'fields' | 'color'>,
  context: CourseContext,
): CourseRecord {
  return {
    ...values,
    userId: context.userId,
    deleted: false,
    source: context.courseSource,
    institutionId: context.institutionId,
    overrides: {},
    shortName: null,
    absenceAllowance: null,
    classReminders: null,
    hidden: false,
  };
}

function canRewriteCourse(record: CourseRecord, context: CourseContext): boolean {
  if (record.source !== context.courseSource) return false;
  return (
    record.fields.code === null || context.primarySourceIds.get(record.id) === context.sourceId
  );
}

function getCoursePatch(
  record: CourseRecord,
  fields: CourseFields,
  context: CourseContext,
): RecordPatch<CourseRecord> {
  const patch = record.deleted ? { deleted: false } : {};
  // A `portal` course can be shared, so it must not keep a title from a personal feed.
  if (record.source === 'feed' && context.courseSource === 'portal') {
    return { ...patch, source: 'portal', fields };
  }
  if (dequal(record.fields, fields) || !canRewriteCourse(record, context)) return patch;
  return { ...patch, fields, overrides: {} };
}

export function mergeCourses(
  records: CourseRecord[],
  courses: ImportedCourse[],
  context: CourseContext,
): RecordChange<CourseRecord>[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const coursesById = groupBy(courses, (course) => deriveCourseId(course, context));
  const usedColors = records
    .filter((record) => !record.hidden && (!record.deleted || coursesById.has(record.id)))
    .map((record) => record.color);
  const changes: RecordChange<CourseRecord>[] = [];

  for (const [id, entries] of coursesById) {
    const fields = toCourseFields(entries.reduce(selectLatestCourse));
    const record = recordsById.get(id);
    if (record) {
      const update = createUpdate(id, getCoursePatch(record, fields, context));
      if (update) changes.push(update);
    } else {
      const color = selectLeastUsedColor(usedColors);
      usedColors.push(color);
      changes.push({ kind: 'create', record: createCourse({ id, fields, color }, context) });
    }
  }
  return changes;
}
