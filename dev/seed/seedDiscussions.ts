import { randomUUID } from 'node:crypto';

import { listEligibleCommunities } from '@belfry/core/discussions/listEligibleCommunities';
import type { CommunitySummary } from '@belfry/core/model/community';
import type { Institution } from '@belfry/core/model/institution';
import {
  AUTO_HIDE_REPORT_COUNT,
  NEW_POST_FIELDS,
  type Attachment,
  type Post,
  type Report,
} from '@belfry/core/model/post';
import { HOUR_MS } from '@belfry/core/time/durations';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { appointModerator, updateMembership } from '../../functions/src/discussions/memberships';
import type { ServerServices } from '../../functions/src/ServerServices';
import {
  getSampleFile,
  SAMPLE_VOICE_DURATION_SEC,
  type SampleKind,
} from '../fakes/discussions/sampleFiles';
import { DEMO_COURSES } from '../simulators/demoCourses';
import { createAccount } from './createAccount';
import {
  DEMO_CLASSMATES,
  DEMO_MODERATOR,
  DEMO_THREADS,
  type Classmate,
  type DemoPost,
} from './demoThreads';
import { createEnrolmentRecords } from './enrolmentRecords';

type ClassmateIds = Record<Classmate, string>;

interface PostContext {
  services: ServerServices;
  batch: WriteBatch;
  communityId: string;
  classmateIds: ClassmateIds;
}

async function createClassmates(services: ServerServices): Promise<ClassmateIds> {
  const entries = DEMO_CLASSMATES.map(async (displayName) => {
    const login = { email: `${randomUUID()}@belfry.test`, password: randomUUID(), displayName };
    return [displayName, await createAccount(services, login)];
  });
  return Object.fromEntries(await Promise.all(entries)) as ClassmateIds;
}

function createAttachment(kind: SampleKind): Attachment {
  const { uri: url, ...file } = getSampleFile(kind);
  const durationSec = kind === 'voice' ? SAMPLE_VOICE_DURATION_SEC : null;
  return { ...file, id: randomUUID(), kind, url, durationSec };
}

/** Every count has its documents, because the triggers recount them. */
function addPost(context: PostContext, demoPost: DemoPost, threadId: string | null): void {
  const { services, batch, communityId, classmateIds } = context;
  const { author, body, votes, attachment, reports = [], replies = [] } = demoPost;
  const reference = services.firestore.collection('posts').doc();
  const postId = reference.id;
  const createdAt = Timestamp.fromMillis(services.clock.getNowMs() - demoPost.ageHours * HOUR_MS);
  const post: Omit<Post, 'createdAt'> = {
    ...NEW_POST_FIELDS,
    id: postId,
    communityId,
    threadId,
    authorId: classmateIds[author],
    authorName: author,
    body,
    attachments: attachment ? [createAttachment(attachment)] : [],
    votes,
    replyCount: replies.length,
    hidden: reports.length >= AUTO_HIDE_REPORT_COUNT,
  };
  batch.create(reference, { ...post, createdAt });

  for (const [index, userId] of Object.values(classmateIds).entries()) {
    const reason = reports[index];
    if (index < votes)
      batch.create(reference.collection('votes').doc(userId), { userId, postId, createdAt });
    if (reason === undefined) continue;
    const report: Report = { postId, communityId, reporterId: userId, reason, state: 'open' };
    batch.create(reference.collection('reports').doc(userId), report);
  }
  for (const reply of replies) addPost(context, reply, postId);
}

async function seedCommunity(
  services: ServerServices,
  community: CommunitySummary,
  threads: DemoPost[],
  classmateIds: ClassmateIds,
): Promise<void> {
  const communityId = community.id;
  for (const userId of Object.values(classmateIds)) {
    const role = userId === classmateIds[DEMO_MODERATOR] ? 'moderator' : 'member';
    await updateMembership(services, { userId, communityId }, () => role, community);
  }
  const batch = services.firestore.batch();
  for (const thread of threads)
    addPost({ services, batch, communityId, classmateIds }, thread, null);
  await batch.commit();
}

/** `moderatorId` moderates every seeded community, once connected to `institution`. */
export async function seedDiscussions(
  services: ServerServices,
  institution: Institution,
  moderatorId: string,
): Promise<void> {
  const classmateIds = await createClassmates(services);
  const { courses } = createEnrolmentRecords({
    userId: moderatorId,
    institution,
    courses: DEMO_COURSES,
  });
  const seedings = listEligibleCommunities([institution], courses).map(async (community) => {
    const threads = DEMO_THREADS[community.code ?? 'university'];
    if (threads === undefined) return;
    await seedCommunity(services, community, threads, classmateIds);
    await appointModerator(services, { userId: moderatorId, communityId: community.id });
  });
  await Promise.all(seedings);
}
