import { listEligibleCommunities } from '@belfry/core/discussions/listEligibleCommunities';
import { act, screen } from '@testing-library/react-native';
import { collection, doc, getDocs, query, where, writeBatch } from 'firebase/firestore';

import { createEnrolmentRecords } from '../../dev/seed/enrolmentRecords';
import { adminFirestore, createStudent, writeDocument, writeRecord } from './backend';
import {
  createInstitutionRecord,
  createMembershipRecord,
  createPostRecord,
} from './discussionsRecords';
import { enterText, openLink, pressButton } from './interactions';
import { launchSignedIn } from './phone';

export async function createEnrolledStudent(enrolment) {
  const student = await createStudent();
  const { userId } = student;
  const { connection, courses } = createEnrolmentRecords({ courses: [], userId, ...enrolment });
  await Promise.all([
    writeRecord('connections', connection),
    ...courses.map((course) => writeRecord(`users/${userId}/courses`, course)),
  ]);
  return student;
}

async function writePost(communityId, properties) {
  const post = createPostRecord(communityId, properties);
  await writeDocument(`posts/${post.id}`, post);
  return post;
}

export function writeReply(thread, properties) {
  return writePost(thread.communityId, { threadId: thread.id, ...properties });
}

/** Writes "Answer 1" to "Answer <postCount>", oldest first. */
export function writeNumberedPosts({ communityId, threadId }, postCount) {
  const batch = writeBatch(adminFirestore);
  for (let number = 1; number <= postCount; number++) {
    const post = createPostRecord(communityId, {
      threadId,
      body: `Answer ${number}`,
      createdAt: new Date(number),
    });
    batch.set(doc(adminFirestore, 'posts', post.id), post);
  }
  return batch.commit();
}

export async function listReplies(thread) {
  const replies = query(collection(adminFirestore, 'posts'), where('threadId', '==', thread.id));
  return (await getDocs(replies)).docs.map((document) => document.data());
}

export async function openThread(phone, thread) {
  await screen.findByTestId('tab-Home', { includeHiddenElements: true });
  await openLink(phone, `belfry://communities/${thread.communityId}/threads/${thread.id}`);
}

/** Opens the app on a classmate's thread, signed in as a new member of a new community. */
export async function launchInThread({ role, phone: givenPhone, threadProperties } = {}) {
  const institution = createInstitutionRecord();
  const student = await createEnrolledStudent({ institution });
  const [community] = listEligibleCommunities([institution], []);
  await writeDocument(
    `memberships/${student.userId}_${community.id}`,
    createMembershipRecord(student.userId, community, role),
  );
  const thread = await writePost(community.id, threadProperties);

  const { phone } = await launchSignedIn({ student, phone: givenPhone });
  await openThread(phone, thread);
  await screen.findByText(/^No replies yet/);
  return { student, phone, thread };
}

export async function sendReply(body) {
  await enterText('Write a reply', body);
  await pressButton('Send');
}

export async function setOnline(phone, isOnline) {
  await act(() => phone.setOnline(isOnline));
}
