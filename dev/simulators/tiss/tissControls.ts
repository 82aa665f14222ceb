import { DAY_MS } from '@belfry/core/time/durations';

import type { RegistrationSimulator } from '../PortalSimulator';
import { createFeedToken } from './feed';
import type { TissSettings } from './tissSettings';
import { getTargetExternalId, type Meeting, type Target, type TissState } from './tissState';

type SharedControls = Pick<
  RegistrationSimulator,
  | 'setIdleTimeout'
  | 'setOpening'
  | 'setFreeSeatCount'
  | 'listRegisteredUsernames'
  | 'getDeregistrationCount'
>;

/** `classExternalId` is the external id of the imported event. */
export interface TissControls extends SharedControls {
  settings: TissSettings;
  updateTarget: (targetExternalId: string, changes: Partial<Target>) => void;
  removeTarget: (targetExternalId: string) => void;
  cancelCourse: (courseCode: string) => void;
  /** The course's next lecture. */
  getNextClass: (courseCode: string) => Meeting;
  /** Moves a class to another time or room. */
  updateClass: (classExternalId: string, changes: Partial<Omit<Meeting, 'externalId'>>) => void;
  /** TISS removes a cancelled class from the feed. */
  cancelClass: (classExternalId: string) => void;
  /** As if the student created a new token in the portal. */
  replaceFeedToken: (username: string) => void;
}

function getTarget(state: TissState, targetExternalId: string): Target {
  const target = state.targets.find(
    (candidate) => getTargetExternalId(candidate) === targetExternalId,
  );
  if (!target) throw new Error(`Unknown targetExternalId ${targetExternalId}`);
  return target;
}

function getNextClass(state: TissState, courseCode: string): Meeting {
  const meetings = state.courses.find(({ code }) => code === courseCode)?.meetings ?? [];
  const [meeting] = meetings
    .filter(({ startsAt }) => startsAt > Date.now())
    .sort((left, right) => left.startsAt - right.startsAt);
  if (!meeting) throw new Error(`courseCode ${courseCode} has no future class`);
  return meeting;
}

function replaceClass(
  state: TissState,
  classExternalId: string,
  getReplacements: (meeting: Meeting) => Meeting[],
): void {
  const isMatch = ({ externalId }: Meeting): boolean => externalId === classExternalId;
  const owner = [...state.courses, ...state.targets].find(({ meetings }) => meetings.some(isMatch));
  if (!owner) throw new Error(`Unknown classExternalId ${classExternalId}`);
  owner.meetings = owner.meetings.flatMap((meeting) =>
    isMatch(meeting) ? getReplacements(meeting) : [meeting],
  );
}

export function createTissControls(state: TissState): TissControls {
  const updateTarget: TissControls['updateTarget'] = (targetExternalId, changes) => {
    Object.assign(getTarget(state, targetExternalId), changes);
  };
  return {
    settings: state.settings,
    setIdleTimeout: (idleTimeoutMs) => {
      state.settings.idleTimeoutMs = idleTimeoutMs;
    },
    updateTarget,
    setOpening: (targetExternalId, opensAt) => {
      const closesAt = Math.max(getTarget(state, targetExternalId).closesAt, opensAt + DAY_MS);
      updateTarget(targetExternalId, { opensAt, closesAt });
    },
    setFreeSeatCount: (targetExternalId, seatCount) => {
      const capacity = Math.max(getTarget(state, targetExternalId).capacity ?? 0, seatCount);
      updateTarget(targetExternalId, { capacity, participantCount: capacity - seatCount });
    },
    removeTarget: (targetExternalId) => {
      state.targets.splice(state.targets.indexOf(getTarget(state, targetExternalId)), 1);
    },
    listRegisteredUsernames: (targetExternalId) =>
      [...getTarget(state, targetExternalId).enrolments]
        .filter(([, status]) => status !== 'waiting_list')
        .map(([username]) => username),
    getDeregistrationCount: () => state.deregistrationCount,
    cancelCourse: (courseCode) => state.cancelledCourseCodes.add(courseCode),
    getNextClass: (courseCode) => getNextClass(state, courseCode),
    updateClass: (classExternalId, changes) =>
      replaceClass(state, classExternalId, (meeting) => [{ ...meeting, ...changes }]),
    cancelClass: (classExternalId) => replaceClass(state, classExternalId, () => []),
    replaceFeedToken: (username) => createFeedToken(state, username),
  };
}
