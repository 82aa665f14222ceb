import { randomUUID } from 'node:crypto';

import { NEW_POST_FIELDS } from '@belfry/core/model/post';

export const LINEAR_ALGEBRA = { code: '104.218', title: 'Linear Algebra' };

export function createInstitutionRecord() {
  return {
    id: randomUUID(),
    name: 'Discussion University',
    countryCode: 'AT',
    timeZone: 'Europe/Vienna',
    portalUrl: 'http://127.0.0.1',
    portals: [],
    serviceLinks: [],
    connectorSupports: { timetable: false, coursework: false, registration: false },
  };
}

export function createMembershipRecord(userId, community, role = 'member') {
  return { userId, communityId: community.id, role, joinedAt: 0, community };
}

/** Both Firestore SDKs store a `Date` as a timestamp. */
export function createPostRecord(communityId, properties = {}) {
  return {
    ...NEW_POST_FIELDS,
    id: randomUUID(),
    communityId,
    threadId: null,
    authorId: 'classmate',
    authorName: 'Mira',
    body: 'Why is the matrix diagonalizable?',
    attachments: [],
    createdAt: new Date(),
    ...properties,
  };
}

export function createAttachmentRecord(properties = {}) {
  return {
    id: randomUUID(),
    kind: 'file',
    name: 'notes.pdf',
    url: 'http://127.0.0.1/notes.pdf',
    bytes: 245_760,
    mime: 'application/pdf',
    durationSec: null,
    ...properties,
  };
}

export function createReportRecord(post, reporterId) {
  return {
    postId: post.id,
    communityId: post.communityId,
    reporterId,
    reason: 'spam',
    state: 'open',
  };
}
