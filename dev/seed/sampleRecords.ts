import type { CourseRecord } from '@belfry/core/model/course';
import type { CourseworkFields, CourseworkRecord } from '@belfry/core/model/coursework';
import type { EventFields, EventRecord } from '@belfry/core/model/event';
import { getSourceId } from '@belfry/core/model/syncedRecord';

/** Builds imported records for screenshots and benchmarks. A record's id is `${userId}_${key}`. */
export class SampleRecords {
  constructor(readonly userId: string) {}

  getId(key: string): string {
    return `${this.userId}_${key}`;
  }

  createCourse(
    key: string,
    properties: Pick<CourseRecord, 'fields' | 'color'> & Partial<CourseRecord>,
  ): CourseRecord {
    return {
      id: this.getId(key),
      userId: this.userId,
      deleted: false,
      source: 'feed',
      institutionId: null,
      overrides: {},
      shortName: null,
      absenceAllowance: null,
      classReminders: null,
      hidden: false,
      ...properties,
    };
  }

  createEvent(
    key: string,
    fields: Pick<EventFields, 'title' | 'startsAt' | 'endsAt'> & Partial<EventFields>,
  ): EventRecord {
    return {
      ...this.createImportedRecord(key),
      seriesId: null,
      fields: {
        courseId: null,
        kind: 'class',
        format: null,
        subtitle: null,
        room: null,
        allDay: false,
        cancelled: false,
        ...fields,
      },
      overrides: {},
      change: null,
      hidden: false,
    };
  }

  createCoursework(
    key: string,
    fields: Pick<CourseworkFields, 'title' | 'courseId' | 'dueAt'>,
  ): CourseworkRecord {
    return {
      ...this.createImportedRecord(key),
      fields: {
        kind: 'assignment',
        sourceUrl: `https://moodle.example/mod/assign/${key}`,
        ...fields,
      },
      overrides: {},
      change: null,
      done: false,
      sourceDone: false,
      note: '',
    };
  }

  private createImportedRecord(
    key: string,
  ): Pick<EventRecord, 'id' | 'userId' | 'deleted' | 'source' | 'sourceId' | 'externalId'> {
    return {
      id: this.getId(key),
      userId: this.userId,
      deleted: false,
      source: 'imported',
      sourceId: getSourceId('demo-vienna', 'tiss'),
      externalId: key,
    };
  }
}
