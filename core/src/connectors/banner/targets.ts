import { parse } from 'node-html-parser';

import type { CatalogueCourse, RegistrationTarget } from '../../model/catalogue';
import type { JobKind } from '../../model/job';
import type { TimeRange } from '../../model/primitives';
import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import { findTimeTicket, getCampusLocale } from './campusTime';
import { fetchSections, openCatalogue, toCatalogueCourse } from './catalogue';
import { fetchActiveRegistrations, getEnrolment } from './enrolment';
import { expandMeetings } from './expandMeetings';
import { formatCourseId, formatSectionId, parseCourseId, type CourseKey } from './externalIds';
import { saveTerm } from './registrationSteps';
import { fetchPage, postForm } from './requests';
import type { Section } from './schemas';

function parseStatusLines(html: string): string[] {
  return parse(html)
    .querySelectorAll('.inline-display')
    .map((line) => line.text);
}

/** Null also where the status page is forbidden or unreadable: the student then enters the time. */
async function fetchTimeTicket(context: PortalContext, term: string): Promise<TimeRange | null> {
  try {
    await postForm(context, { path: 'term/search', query: { mode: 'preReg' } }, { term });
    const page = await fetchPage(context, { path: 'prepareRegistration/prepareRegistration' });
    return findTimeTicket(
      parseStatusLines(page.body),
      getCampusLocale(context),
      context.clock.getNowMs(),
    );
  } catch (error) {
    if (error instanceof PortalError && error.failure === 'unrecognized') return null;
    throw error;
  }
}

/** Includes the seats that a full cross-listed group or a waiting list makes unavailable. */
export function countTakenSeats(section: Section): number | null {
  const { maximumEnrollment, seatsAvailable, crossListAvailable, waitCount } = section;
  if (maximumEnrollment === null || seatsAvailable === null) return null;
  const freeSeatCount = waitCount ? 0 : Math.min(seatsAvailable, crossListAvailable ?? Infinity);
  return maximumEnrollment - Math.max(freeSeatCount, 0);
}

async function fetchTargets(
  context: PortalContext,
  course: CourseKey,
): Promise<RegistrationTarget[]> {
  const catalogue = await openCatalogue(context);
  const filters = { txt_subject: course.subject, txt_courseNumber: course.courseNumber };
  const results = await fetchSections(catalogue, course.term, filters);
  if (results === null)
    throw new PortalError('unrecognized', `Search in term ${course.term} has no data`);
  const sections = results.filter((section) => formatCourseId(section) === formatCourseId(course));
  if (sections.length === 0) return [];

  const registrations = await fetchActiveRegistrations(context);
  const { requiresPin } = await saveTerm(context, course.term);
  const ticket = await fetchTimeTicket(context, course.term);
  return sections.map((section) => ({
    externalId: formatSectionId(section),
    kind: 'course',
    course: toCatalogueCourse(section),
    name: getSectionName(section),
    meetings: listMeetings(section, catalogue),
    capacity: section.maximumEnrollment,
    enrolledCount: countTakenSeats(section),
    opensAt: ticket?.startsAt ?? null,
    closesAt: ticket?.endsAt ?? null,
    enrolment: getEnrolment(registrations, section),
    slots: [],
    studyCodeInput: 'none',
    requiresPin,
    requiresLinkedSection: section.isSectionLinked ?? false,
  }));
}

function getSectionName(section: Section): string {
  const { scheduleTypeDescription, sequenceNumber, courseReferenceNumber } = section;
  return [scheduleTypeDescription, sequenceNumber, `(CRN ${courseReferenceNumber})`]
    .filter(Boolean)
    .join(' ');
}

function listMeetings(section: Section, catalogue: PortalContext): RegistrationTarget['meetings'] {
  const meetingTimes = section.meetingsFaculty.map((meeting) => meeting.meetingTime);
  return expandMeetings(meetingTimes, getCampusLocale(catalogue)).map(
    ({ startsAt, endsAt, room }) => ({ startsAt, endsAt, room }),
  );
}

export async function listTargets(
  context: PortalContext,
  course: CatalogueCourse,
  kind: JobKind,
): Promise<RegistrationTarget[]> {
  const courseKey = parseCourseId(course.externalId);
  return courseKey !== null && kind === 'course' ? fetchTargets(context, courseKey) : [];
}

export async function findTarget(
  context: PortalContext,
  targetExternalId: string,
): Promise<RegistrationTarget | null> {
  const courseKey = parseCourseId(targetExternalId);
  const targets = courseKey === null ? [] : await fetchTargets(context, courseKey);
  return targets.find((target) => target.externalId === targetExternalId) ?? null;
}
