import { DELETED_POST_FIELDS } from '@belfry/core/model/post';
import { describe, expect, it, vi } from 'vitest';

import { createAttachmentRecord } from '../../../test/support/discussionsRecords';
import {
  createListedInstitution,
  createMember,
  expectPost,
  readPost,
  writeBlock,
  writeFollow,
  writePost,
  writeReport,
  writeVote,
} from '../../../test/support/discussionsServer';
import { readDocument, serverServices } from '../../../test/support/server';
import { recountVotes } from './counters';
import { handlePostWrite } from './handlePostWrite';
import { appointModerator, leaveCommunity } from './memberships';
import { hideReportedPost, moderatePost } from './moderation';

const { firestore } = serverServices;
const institution = await createListedInstitution();
const communityId = institution.id;

describe('votes', () => {
  it('counts 50 concurrent voters as exactly 50, also when the trigger runs again', async () => {
    const post = await writePost(communityId);

    await Promise.all(Array.from({ length: 50 }, (_, index) => writeVote(post, `voter${index}`)));
    await expectPost(post).toMatchObject({ votes: 50 });
    await recountVotes(firestore, post.id);

    expect(await readPost(post)).toMatchObject({ votes: 50 });
  });
});

describe('pushes', () => {
  async function createFollower(thread) {
    const { userId } = await createMember(institution);
    await writeFollow(thread, userId);
    return userId;
  }

  /** The emulator runs the trigger as well. */
  async function handleReply(thread, authorId = 'classmate') {
    const reply = await writePost(communityId, { threadId: thread.id, authorId });
    await handlePostWrite(serverServices, undefined, reply);
    return reply;
  }

  async function listPushes(userId) {
    const { docs } = await firestore.collection(`users/${userId}/notifications`).get();
    return docs.map((document) => document.get('payload'));
  }

  it('sends each follower one push, also when the trigger runs again', async () => {
    const thread = await writePost(communityId);
    const followerIds = [await createFollower(thread), await createFollower(thread)];

    await handlePostWrite(serverServices, undefined, await handleReply(thread));

    const push = { type: 'reply', threadId: thread.id, communityTitle: 'Discussion University' };
    expect(await Promise.all(followerIds.map(listPushes))).toMatchObject([[push], [push]]);
  });

  it('sends none to the author of the reply', async () => {
    const thread = await writePost(communityId);
    const followerId = await createFollower(thread);

    await handleReply(thread, followerId);

    expect(await listPushes(followerId)).toEqual([]);
  });

  it.each([
    ['blocked the author', (userId) => writeBlock(userId, 'classmate')],
    ['left the community', (userId) => leaveCommunity(serverServices, { userId, communityId })],
  ])('sends none to a follower who has %s', async (_name, changeFollower) => {
    const thread = await writePost(communityId);
    const followerId = await createFollower(thread);
    await changeFollower(followerId);

    await handleReply(thread);

    expect(await listPushes(followerId)).toEqual([]);
  });
});

describe('deletion', () => {
  async function writeThreadWithReply() {
    const thread = await writePost(communityId);
    const reply = await writePost(communityId, { threadId: thread.id });
    await expectPost(thread).toMatchObject({ replyCount: 1 });
    return { thread, reply };
  }

  function deletePost(post) {
    return firestore.doc(`posts/${post.id}`).update(DELETED_POST_FIELDS);
  }

  it('stops counting a deleted reply', async () => {
    const { thread, reply } = await writeThreadWithReply();

    await deletePost(reply);

    await expectPost(thread).toMatchObject({ replyCount: 0 });
  });

  it('removes the attached files as their author', async () => {
    const post = await writePost(communityId, { attachments: [createAttachmentRecord()] });
    const mediaStore = { removeFile: vi.fn() };

    await handlePostWrite({ ...serverServices, mediaStore }, post, {
      ...post,
      ...DELETED_POST_FIELDS,
    });

    expect(mediaStore.removeFile.mock.calls).toEqual([['classmate', 'http://127.0.0.1/notes.pdf']]);
  });

  it('keeps a deleted thread that has a reply, without its author', async () => {
    const { thread } = await writeThreadWithReply();

    await deletePost(thread);

    await expectPost(thread).toMatchObject({ authorId: null, authorName: '', replyCount: 1 });
  });

  it('removes a deleted thread with its last reply', async () => {
    const { thread, reply } = await writeThreadWithReply();

    await deletePost(thread);
    await deletePost(reply);

    await expectPost(thread).toBeUndefined();
  });
});

describe('moderation', async () => {
  const { userId: moderatorId } = await createMember(institution);
  await appointModerator(serverServices, { userId: moderatorId, communityId });

  async function writeReportedPost(reporterIds, properties) {
    const post = await writePost(communityId, properties);
    await Promise.all(reporterIds.map((reporterId) => writeReport(post, reporterId)));
    return post;
  }

  it('keeps a post with two open reports visible', async () => {
    const post = await writeReportedPost(['first', 'second']);

    await hideReportedPost(firestore, post.id);

    expect(await readPost(post)).toMatchObject({ hidden: false });
  });

  it('hides a post at three open reports', async () => {
    const post = await writeReportedPost(['first', 'second', 'third']);

    await expectPost(post).toMatchObject({ hidden: true });
  });

  it('keeps a restored post visible when a report trigger runs again', async () => {
    const post = await writeReportedPost(['first', 'second', 'third'], { hidden: true });

    await moderatePost(firestore, moderatorId, { postId: post.id, action: 'restore' });
    await hideReportedPost(firestore, post.id);

    expect(await readPost(post)).toMatchObject({ hidden: false });
  });

  it('resolves reports without changing whether the post is hidden', async () => {
    const post = await writeReportedPost(['first'], { hidden: true });

    await moderatePost(firestore, moderatorId, { postId: post.id, action: 'resolve' });

    expect(await readDocument(`posts/${post.id}/reports/first`)).toMatchObject({
      state: 'resolved',
    });
    expect(await readPost(post)).toMatchObject({ hidden: true });
  });

  it('stops counting a hidden reply', async () => {
    const thread = await writePost(communityId, { replyCount: 1 });
    const reply = await writePost(communityId, { threadId: thread.id });

    await moderatePost(firestore, moderatorId, { postId: reply.id, action: 'hide' });

    await expectPost(thread).toMatchObject({ replyCount: 0 });
  });

  it('refuses a member who is not a moderator', async () => {
    const { userId } = await createMember(institution);
    const post = await writePost(communityId);

    await expect(
      moderatePost(firestore, userId, { postId: post.id, action: 'hide' }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
