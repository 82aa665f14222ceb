import type { JobKind } from '@belfry/core/model/job';
import type { Language, TimeRange } from '@belfry/core/model/primitives';

import type { TissSettings } from './tissSettings';

export interface Meeting extends TimeRange {
  /** The part of the feed's `UID` that does not change between downloads. */
  externalId: string;
  room: string;
}

export interface Course {
  code: string;
  type: string;
  title: string;
  semester: string;
  /** A favourite's lectures are in every student's feed. */
  isFavorite: boolean;
  meetings: Meeting[];
}

export interface ExamSlot extends TimeRange {
  value: string;
  username: string | null;
}

type EnrolmentStatus = 'registered' | 'pre_registered' | 'waiting_list';

export interface Target {
  kind: JobKind;
  course: Course;
  name: string;
  /** The heading above a group. */
  block: string;
  examId: number | null;
  meetings: Meeting[];
  slots: ExamSlot[];
  /** Null when unlimited. */
  capacity: number | null;
  participantCount: number;
  opensAt: number;
  closesAt: number;
  hasWaitingList: boolean;
  requiresStaffConfirmation: boolean;
  /** Where the portal refuses an ineligible student; null when every student is eligible. */
  refusalStep: 'page' | 'confirmation' | null;
  /** True when every student is registered from the start. */
  isPreassigned: boolean;
  /** By user name. */
  enrolments: Map<string, EnrolmentStatus>;
}

export interface Holiday extends TimeRange {
  externalId: string;
  names: Record<Language, string>;
}

export interface TissState {
  settings: TissSettings;
  courses: Course[];
  cancelledCourseCodes: Set<string>;
  targets: Target[];
  holidays: Holiday[];
  /** By user name. */
  feedTokens: Map<string, string>;
  deregistrationCount: number;
}

export function getCourseNumber(course: Pick<Course, 'code'>): string {
  return course.code.replace('.', '');
}

export function getEnrolmentStatus(target: Target, username: string): EnrolmentStatus | undefined {
  return target.isPreassigned ? 'registered' : target.enrolments.get(username);
}

export function isOpen(target: Target, nowMs: number): boolean {
  return nowMs >= target.opensAt && nowMs < target.closesAt && target.refusalStep !== 'page';
}

/** The id that the connector derives from the target's page. */
export function getTargetExternalId({ kind, course, block, name, examId }: Target): string {
  const optionKey = { course: [], group: [block, name], exam: [String(examId)] }[kind];
  return [kind, getCourseNumber(course), course.semester, ...optionKey]
    .map(encodeURIComponent)
    .join('/');
}
