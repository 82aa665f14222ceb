import type { CatalogueCourse, Enrolment, RegistrationTarget } from '../../model/catalogue';
import type { JobKind } from '../../model/job';
import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import type { RegistrationRequest } from '../RegistrationConnector';
import { parseDateTime } from './dates';
import { parsePageKey } from './externalIds';
import {
  expandPage,
  fetchOption,
  fetchRegistrationPage,
  type OptionMatch,
} from './fetchRegistrationPage';
import { parseDetails, parseStatus, parseWrapper } from './parseOption';
import type { PageOption } from './splitOptions';

/** Adds the block or the date where the student could not otherwise tell two options apart. */
function getTargetName({ page, option }: OptionMatch, hasMeetings: boolean): string | null {
  const { name, block, date } = option;
  if (page.key.kind === 'course') return null;
  if (date !== '' && !hasMeetings) return `${name} (${date})`;
  const isInOtherBlock = page.options.some((other) => other.name === name && other.block !== block);
  return isInOtherBlock && block !== '' ? `${name} (${block})` : name;
}

function toTarget(match: OptionMatch, timeZone: string): RegistrationTarget {
  const wrapper = parseWrapper(match.option);
  const details = parseDetails(wrapper, timeZone);
  const status = parseStatus(wrapper).kind;
  return {
    ...details,
    externalId: match.option.externalId,
    kind: match.page.key.kind,
    course: match.page.course,
    name: getTargetName(match, details.meetings.length > 0),
    enrolment: status === 'registered' || status === 'waiting_list' ? status : 'none',
    studyCodeInput: 'optional',
    requiresPin: false,
    requiresLinkedSection: false,
  };
}

/** The expanded exam list includes the dates of all earlier semesters. */
function isPastExam({ date }: PageOption, { clock, timeZone }: PortalContext): boolean {
  const dayEndMs = parseDateTime(`${date} 23:59`, timeZone);
  return dayEndMs !== null && dayEndMs < clock.getNowMs();
}

export async function listTargets(
  context: PortalContext,
  course: CatalogueCourse,
  kind: JobKind,
): Promise<RegistrationTarget[]> {
  const key = parsePageKey(`${kind}/${course.externalId}`);
  const initialPage = key && (await fetchRegistrationPage(context, key));
  if (!initialPage) return [];
  const page = await expandPage(context, initialPage);
  return page.options
    .filter((option) => !isPastExam(option, context))
    .map((option) => toTarget({ page, option }, context.timeZone));
}

export async function findTarget(
  context: PortalContext,
  targetExternalId: string,
): Promise<RegistrationTarget | null> {
  const match = await fetchOption(context, targetExternalId);
  return match && toTarget(match, context.timeZone);
}

export async function readEnrolment(
  context: PortalContext,
  { targetExternalId }: RegistrationRequest,
): Promise<Enrolment> {
  const target = await findTarget(context, targetExternalId);
  if (!target) {
    throw new PortalError('unrecognized', `targetExternalId ${targetExternalId} is not listed`);
  }
  return target.enrolment;
}
