import type { CourseFields, CourseRecord } from '@belfry/core/model/course';
import type { CourseworkFields, CourseworkRecord } from '@belfry/core/model/coursework';
import type { EventFields, EventRecord } from '@belfry/core/model/event';
import { getSourceId } from '@belfry/core/model/syncedRecord';

import { createCourseRecord, createCourseworkRecord, createEventRecord } from './records';

/** Builds imported records for screenshots and benchmarks. A record's id is `${userId}_${key}`. */
export class SampleRecords {
  constructor(readonly userId: string) {}

  getId(key: string): string {
    return `${this.userId}_${key}`;
  }

  createCourse(
    key: string,
    fields: Partial<CourseFields>,
    properties: Partial<CourseRecord> = {},
  ): CourseRecord {
    const id = this.getId(key);
    return createCourseRecord(this.userId, fields, { id, source: 'feed', ...properties });
  }

  createEvent(key: string, fields: Partial<EventFields>): EventRecord {
    return createEventRecord(this.userId, { room: null, ...fields }, this.getImportProperties(key));
  }

  createCoursework(key: string, fields: Partial<CourseworkFields>): CourseworkRecord {
    return createCourseworkRecord(
      this.userId,
      { sourceUrl: `https://moodle.example/mod/assign/${key}`, ...fields },
      { ...this.getImportProperties(key), sourceDone: false },
    );
  }

  private getImportProperties(
    key: string,
  ): Pick<EventRecord, 'id' | 'source' | 'sourceId' | 'externalId'> {
    return {
      id: this.getId(key),
      source: 'imported',
      sourceId: getSourceId('demo-vienna', 'tiss'),
      externalId: key,
    };
  }
}
