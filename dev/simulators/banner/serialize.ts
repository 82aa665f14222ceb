import { escapeUTF8 } from 'entities';

import { addLocalDays } from '@belfry/core/time/localDate';

import { SUBJECTS } from './demoSections';
import { TEACHING_WEEK_COUNT } from './demoTerms';
import { formatDate } from './formatDates';
import type { BannerSettings } from './settings';
import type { Meeting, ScheduleRow, Section } from './state';

export const STATUS_DESCRIPTIONS = {
  R: 'Registered',
  L: 'Waitlisted',
  F: 'Errors Preventing Registration',
  P: 'Pending',
  D: 'Deleted',
};
export const SUCCESS_MESSAGE = 'Successfully registered.';
export const MODEL_CLASS = 'net.hedtech.banner.student.registration.RegistrationTemporaryView';

const REGISTER_ACTION = createAction('RW', 'Web Registered', 'R');
const WAITLIST_ACTION = createAction('WL', 'Waitlist', 'L');
const DROP_ACTION = createAction('DW', 'Web Drop', 'D');
const REMOVE_ACTION = createAction('internal-remove', 'Remove', null);

/** Gives a model the size of a real one: over 100 fields and about 9 kB. */
const PADDING_FIELDS = Object.fromEntries(
  Array.from({ length: 100 }, (_, index) => [`additionalRegistrationAttribute${index}`, null]),
);

function createAction(code: string, description: string, voiceType: string | null): object {
  return { courseRegistrationStatus: code, description, remove: voiceType === null, voiceType };
}

function serializeMeeting(meeting: Meeting | null): object {
  const weekdays = meeting?.weekdays ?? '';
  return {
    beginTime: meeting?.beginTime ?? null,
    endTime: meeting?.endTime ?? null,
    building: meeting?.building ?? null,
    room: meeting?.room ?? null,
    monday: weekdays.includes('M'),
    tuesday: weekdays.includes('T'),
    wednesday: weekdays.includes('W'),
    thursday: weekdays.includes('R'),
    friday: weekdays.includes('F'),
    saturday: false,
    sunday: false,
  };
}

function listMeetingTimes({ term, meeting, exam }: Section, settings: BannerSettings): object[] {
  const formatTermDay = (dayIndex: number): string =>
    formatDate(addLocalDays(term.startDate, dayIndex), settings);
  const examWeekDayIndex = 7 * TEACHING_WEEK_COUNT;
  const classes = {
    ...serializeMeeting(meeting),
    startDate: formatTermDay(0),
    endDate: formatTermDay(examWeekDayIndex - 1),
    meetingType: 'CLAS',
    meetingTypeDescription: 'Class',
  };
  if (exam === null) return [classes];
  const examDate = formatTermDay(examWeekDayIndex + 'MTWRF'.indexOf(exam.weekdays));
  const finalExam = {
    ...serializeMeeting(exam),
    startDate: examDate,
    endDate: examDate,
    meetingType: 'FINL',
    meetingTypeDescription: 'Final Exam',
  };
  return [classes, finalExam];
}

function serializeIdentity(section: Section): object {
  return {
    term: section.term.code,
    courseReferenceNumber: section.crn,
    subject: section.subject,
    courseNumber: section.courseNumber,
    sequenceNumber: section.sequenceNumber,
    courseTitle: escapeUTF8(section.title),
  };
}

export function serializeSection(section: Section, settings: BannerSettings): object {
  const { capacity, freeSeatCount, waitCapacity, waitCount } = section;
  return {
    ...serializeIdentity(section),
    termDesc: section.term.description,
    subjectDescription: SUBJECTS[section.subject],
    scheduleTypeDescription: section.scheduleType,
    maximumEnrollment: capacity,
    enrollment: capacity - freeSeatCount,
    seatsAvailable: freeSeatCount,
    waitCapacity,
    waitCount,
    waitAvailable: waitCapacity - waitCount,
    openSection: freeSeatCount > 0 || waitCount < waitCapacity,
    crossListAvailable: null,
    isSectionLinked: section.linkedCrn !== null,
    meetingsFaculty: listMeetingTimes(section, settings).map((meetingTime) => ({ meetingTime })),
  };
}

export function serializeRegistration(
  { section, status }: ScheduleRow,
  settings: BannerSettings,
): object {
  return {
    ...serializeIdentity(section),
    scheduleDescription: section.scheduleType,
    grade: null,
    statusIndicator: status,
    statusDescription: STATUS_DESCRIPTIONS[status],
    meetingTimes: listMeetingTimes(section, settings),
  };
}

function listActions({ section, status }: ScheduleRow): object[] {
  if (status === 'R' || status === 'L') return [DROP_ACTION];
  const offersWaitlist = section.freeSeatCount <= 0 && section.waitCount < section.waitCapacity;
  return [REGISTER_ACTION, ...(offersWaitlist ? [WAITLIST_ACTION] : []), REMOVE_ACTION];
}

/** Like Banner's, a pending or refused model also reads "Web Registered". */
export function serializeModel(row: ScheduleRow): object {
  const { section, status, errors } = row;
  const errorMessages = errors.map(({ message }) => ({
    type: 'error',
    message: `${section.subject} ${section.courseNumber} CRN ${section.crn}: ${message}`,
  }));
  return {
    class: MODEL_CLASS,
    ...serializeIdentity(section),
    courseRegistrationStatus: 'RW',
    courseRegistrationStatusDescription: 'Web Registered',
    statusIndicator: status,
    statusDescription: STATUS_DESCRIPTIONS[status],
    selectedAction: null,
    errorFlag: status === 'F' ? 'F' : null,
    crnErrors: errors.map((error) => ({ errorFlag: 'F', ...error })),
    messages:
      status === 'F' || status === 'P'
        ? errorMessages
        : [{ type: 'success', message: SUCCESS_MESSAGE }],
    registrationActions: listActions(row),
    properties: PADDING_FIELDS,
    ...PADDING_FIELDS,
  };
}
