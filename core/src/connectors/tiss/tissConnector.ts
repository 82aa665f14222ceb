import type { Connector } from '../Connector';
import { attemptRegistration } from './attemptRegistration';
import { fetchTimetable } from './fetchTimetable';
import { searchCourses } from './searchCourses';
import { tissSignIn } from './signIn';
import { findTarget, listTargets, readEnrolment } from './targets';

export const tissConnector: Connector = {
  displayName: 'TISS',
  signIn: tissSignIn,
  fetchSnapshot: fetchTimetable,
  registration: {
    kinds: ['course', 'group', 'exam'],
    submitsInBatch: false,
    getClockUrl: ({ baseUrl }) => `${baseUrl}/robots.txt`,
    searchCourses,
    listTargets,
    findTarget,
    attemptRegistration,
    readEnrolment,
  },
};
