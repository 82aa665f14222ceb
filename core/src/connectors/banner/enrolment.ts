import type { Enrolment } from '../../model/catalogue';
import type { PortalContext } from '../portalContext';
import type { RegistrationRequest } from '../RegistrationConnector';
import { parseSectionId, type SectionKey } from './externalIds';
import { parseSummaryModels } from './parsePage';
import { fetchRegistrationPage } from './registrationSteps';
import { fetchJson, fetchPage, requireStudentPage } from './requests';
import {
  activeRegistrationsSchema,
  STATUS,
  type Registration,
  type RegistrationModel,
} from './schemas';

/**
 * The student's rows of current and future terms. `registrationHistory/reset` has the same rows, but
 * returns an HTTP 500, which ends the session, where it is not configured.
 */
export async function fetchActiveRegistrations(context: PortalContext): Promise<Registration[]> {
  requireStudentPage(await fetchPage(context, { path: 'registrationHistory/registrationHistory' }));
  const endpoint = { path: 'registrationHistory/renderActiveRegistrations' };
  return (await fetchJson(context, endpoint, activeRegistrationsSchema)).data.registrations;
}

export function getEnrolment(
  rows: (Registration | RegistrationModel)[],
  section: SectionKey,
): Enrolment {
  const statuses = rows
    .filter(
      (row) =>
        row.term === section.term && row.courseReferenceNumber === section.courseReferenceNumber,
    )
    .map((row) => row.statusIndicator);
  if (statuses.includes(STATUS.registered)) return 'registered';
  return statuses.includes(STATUS.waitlisted) ? 'waiting_list' : 'none';
}

export async function readEnrolment(
  context: PortalContext,
  request: RegistrationRequest,
): Promise<Enrolment> {
  const section = parseSectionId(request.targetExternalId);
  if (section === null) return 'none';
  // The registration page shows only the term that is open in this session, if there is one.
  const models = parseSummaryModels((await fetchRegistrationPage(context)) ?? '');
  const showsTerm = models.some((model) => model.term === section.term);
  return getEnrolment(showsTerm ? models : await fetchActiveRegistrations(context), section);
}
