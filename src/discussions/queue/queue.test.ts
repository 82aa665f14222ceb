import { DAY_MS, MINUTE_MS } from '@belfry/core/time/durations';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createListedInstitution,
  createMember,
  expectPost,
  writePost,
  writeVote,
} from '../../../test/support/discussionsServer';
import { createHeadlessPhone, openAccountScope } from '../../../test/support/headlessPhone';
import { readDocument, serverServices } from '../../../test/support/server';
import { enqueuePost, sendPost, startPostQueue } from './postQueue';
import { enqueueVote, startVoteQueue } from './votes';

const { firestore } = serverServices;
const institution = await createListedInstitution();
const communityId = institution.id;

async function openMemberAccount() {
  const clock = { offsetMs: 0, getNowMs: () => Date.now() + clock.offsetMs };
  return openAccountScope(await createHeadlessPhone(await createMember(institution), { clock }));
}

/** Restarts the app after `elapsedMs`, and expects the states that its queue settles in. */
async function expectStatesAfterRestart(previousAccount, expectedStates, elapsedMs = 0) {
  await previousAccount.storage.close();
  previousAccount.services.clock.offsetMs = elapsedMs;
  const account = await openAccountScope(previousAccount.services);
  for (const stop of [account.outbox.start(), startPostQueue(account), startVoteQueue(account)]) {
    onTestFinished(stop);
  }
  await expect
    .poll(() => account.outbox.listEntries().map((entry) => entry.state), { timeout: 30_000 })
    .toEqual(expectedStates);
}

function enqueueReply(account, thread) {
  return enqueuePost(account, {
    communityId,
    threadId: thread.id,
    body: 'Thanks',
    attachments: [],
  });
}

describe.each([
  { kind: 'post', enqueue: enqueueReply, expectedFields: { replyCount: 1 } },
  { kind: 'vote', enqueue: enqueueVote, expectedFields: { votes: 1 } },
])('a queued $kind', ({ enqueue, expectedFields }) => {
  it('is sent after a restart within 24 h', async () => {
    const account = await openMemberAccount();
    const thread = await writePost(communityId);

    enqueue(account, thread);

    await expectStatesAfterRestart(account, [], DAY_MS - MINUTE_MS);
    await expectPost(thread).toMatchObject(expectedFields);
  });

  it('expires after 24 h', async () => {
    const account = await openMemberAccount();

    enqueue(account, await writePost(communityId));

    await expectStatesAfterRestart(account, ['expired'], DAY_MS);
  });

  it('is refused when the thread has been hidden', async () => {
    const account = await openMemberAccount();

    enqueue(account, await writePost(communityId, { hidden: true }));

    await expectStatesAfterRestart(account, ['refused']);
  });
});

it('stores a post once when it is resent after a lost acknowledgement', async () => {
  const account = await openMemberAccount();
  const thread = await writePost(communityId);
  enqueueReply(account, thread);

  await sendPost(account, account.outbox.listEntries()[0].payload);
  await expectStatesAfterRestart(account, []);

  const replies = await firestore.collection('posts').where('threadId', '==', thread.id).get();
  expect(replies.size).toBe(1);
});

it('treats a vote that another phone has cast as sent', async () => {
  const account = await openMemberAccount();
  const thread = await writePost(communityId);
  await writeVote(thread, account.userId);

  enqueueVote(account, thread);

  await expectStatesAfterRestart(account, []);
});

it('sends a post under the name that the student has changed to meanwhile', async () => {
  const account = await openMemberAccount();
  const postId = enqueueReply(account, await writePost(communityId));

  await firestore.doc(`users/${account.userId}`).update({ displayName: 'New name' });
  await expectStatesAfterRestart(account, []);

  expect(await readDocument(`posts/${postId}`)).toMatchObject({ authorName: 'New name' });
});

it('makes the author of a new thread follow it', async () => {
  const account = await openMemberAccount();
  const { userId } = account;

  const threadId = enqueuePost(account, {
    communityId,
    threadId: null,
    body: 'A question',
    attachments: [],
  });
  await expectStatesAfterRestart(account, []);

  expect(await readDocument(`posts/${threadId}/follows/${userId}`)).toEqual({ userId });
});
