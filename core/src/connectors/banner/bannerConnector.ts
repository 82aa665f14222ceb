import type { Connector } from '../Connector';
import { attemptRegistration, prepareAttempt } from './attemptRegistration';
import { readEnrolment } from './enrolment';
import { fetchTimetable } from './fetchTimetable';
import { getUrl } from './requests';
import { searchCourses } from './searchCourses';
import { signIn } from './signIn';
import { findTarget, listTargets } from './targets';

/** Ellucian Banner 9 Student Registration. A registration target is a section of a course. */
export const bannerConnector: Connector = {
  displayName: 'Banner',
  signIn,
  fetchSnapshot: fetchTimetable,
  registration: {
    kinds: ['course'],
    submitsInBatch: true,
    getClockUrl: (portal) => getUrl(portal, { path: 'keepAlive/data' }),
    searchCourses,
    listTargets,
    findTarget,
    prepareAttempt,
    attemptRegistration,
    readEnrolment,
  },
};
