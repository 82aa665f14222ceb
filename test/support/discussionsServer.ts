import { expect } from 'vitest';

import { seedEnrolment } from '../../dev/seed/seedEnrolment';
import { joinCommunity } from '../../functions/src/discussions/joinCommunity';
import {
  createInstitutionRecord,
  createPostRecord,
  createReportRecord,
} from './discussionsRecords';
import { createStudent, readDocument, serverServices } from './server';

const { firestore } = serverServices;

export async function createListedInstitution() {
  const institution = createInstitutionRecord();
  await firestore.doc(`institutions/${institution.id}`).set(institution);
  return institution;
}

/** A new member of the institution's own community, whose id is the institution's. */
export async function createMember(institution, options = {}) {
  const student = await createStudent(options);
  const { userId } = student;
  await seedEnrolment(firestore, { userId, institution, courses: [] });
  await joinCommunity(serverServices, { userId, communityId: institution.id });
  return student;
}

export async function writePost(communityId, properties) {
  const post = createPostRecord(communityId, properties);
  await firestore.doc(`posts/${post.id}`).set(post);
  return post;
}

export function writeVote(post, userId) {
  const vote = { userId, postId: post.id, createdAt: new Date() };
  return firestore.doc(`posts/${post.id}/votes/${userId}`).set(vote);
}

export function writeFollow(thread, userId) {
  return firestore.doc(`posts/${thread.id}/follows/${userId}`).set({ userId });
}

export function writeReport(post, reporterId) {
  return firestore
    .doc(`posts/${post.id}/reports/${reporterId}`)
    .set(createReportRecord(post, reporterId));
}

export function writeBlock(userId, blockedUserId, displayName = 'Mira') {
  return firestore
    .doc(`users/${userId}/blockedUsers/${blockedUserId}`)
    .set({ blockedUserId, displayName });
}

export function readPost(post) {
  return readDocument(`posts/${post.id}`);
}

/** Polls, because a trigger changes the post. */
export function expectPost(post) {
  return expect.poll(() => readPost(post), { timeout: 50_000, interval: 100 });
}
