import type { Post } from '@belfry/core/model/post';
import { epochMsSchema, type Unsubscribe } from '@belfry/core/model/primitives';
import {
  collectionGroup,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByScope, useAccount, type AccountScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';
import { getMonthPartition } from '../../storage/getMonthPartition';
import { listenToQuery } from '../../sync/listeners';
import { getResponseReference } from '../sources';
import { createOnce, getDocumentKey, QUEUE_EXPIRY_MS, useOutboxEntry } from './outboxEntries';

const EXCERPT_LENGTH = 120;

export const queuedVoteSchema = z.object({
  postId: z.string(),
  /** The post's count with this vote. */
  expectedCount: z.int(),
  /** Names the post in the list of failed votes. */
  excerpt: z.string(),
});

/** The student's votes on the server, by post id. With them stored, opening a thread reads none. */
const getVoteStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, {
    name: 'votes',
    schema: z.object({ id: z.string(), createdAt: epochMsSchema }),
    getPartition: (vote) => getMonthPartition(vote.createdAt),
  }),
);

/** By post id, `expectedCount` of the votes sent in this run. A trigger counts them moments later. */
const getSentVoteStore = memoizeByScope((_account: AccountScope) =>
  createStore<ReadonlyMap<string, number>>(() => new Map()),
);

/** Does nothing when the student has voted for the post. */
export function enqueueVote(account: AccountScope, post: Post): void {
  const documentKey = getDocumentKey('vote', post.id);
  const hasVoted =
    getVoteStore(account).getState().records.has(post.id) ||
    getSentVoteStore(account).getState().has(post.id) ||
    account.outbox.listEntries().some((entry) => entry.documentKey === documentKey);
  if (hasVoted) return;
  const excerpt = post.body.slice(0, EXCERPT_LENGTH);
  const payload = { postId: post.id, expectedCount: post.votes + 1, excerpt };
  account.outbox.enqueue([{ kind: 'vote', documentKey, payload }]);
}

export function startVoteQueue(account: AccountScope): Unsubscribe {
  return account.outbox.registerHandler({
    kind: 'vote',
    payloadSchema: queuedVoteSchema,
    expiresAfterMs: QUEUE_EXPIRY_MS,
    send: async ({ postId, expectedCount }) => {
      const reference = getResponseReference(account, postId, 'votes');
      const vote = { userId: account.userId, postId, createdAt: serverTimestamp() };
      const result = await createOnce(reference, () => setDoc(reference, vote));
      // An earlier vote from another phone is already part of the post's count.
      const count = result === 'created' ? expectedCount : 0;
      getSentVoteStore(account).setState((counts) => new Map(counts).set(postId, count), true);
    },
  });
}

/** Pulls the votes that are newer than the stored ones, including those from other phones. */
export function startVotePull(account: AccountScope): Unsubscribe {
  const { firebase, logger } = account.services;
  const store = getVoteStore(account);
  const storedVotes = [...store.getState().records.values()];
  const cursorMs = storedVotes.reduce((newestMs, vote) => Math.max(newestMs, vote.createdAt), 0);
  const newVotes = query(
    collectionGroup(firebase.firestore, 'votes'),
    where('userId', '==', account.userId),
    where('createdAt', '>', Timestamp.fromMillis(cursorMs)),
  );
  return listenToQuery(newVotes, {
    next: (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      const votes = snapshot.docs
        .filter((document) => !document.metadata.hasPendingWrites)
        .map((document) => ({
          id: document.get('postId') as string,
          createdAt: Math.floor((document.get('createdAt') as Timestamp).toMillis()),
        }));
      store.putRecords(votes.filter(({ id }) => !store.getState().records.has(id)));
    },
    error: (error) => logger.logError('Pulling votes failed', error),
  });
}

export function useVote(post: Post): { count: number; state: 'none' | 'pending' | 'voted' } {
  const account = useAccount();
  const entry = useOutboxEntry('vote', post.id);
  const isStored = useStore(getVoteStore(account), ({ records }) => records.has(post.id));
  const sentCount = useStore(getSentVoteStore(account), (counts) => counts.get(post.id));

  if (entry?.state === 'pending') {
    const { expectedCount } = queuedVoteSchema.parse(entry.payload);
    return { state: 'pending', count: Math.max(post.votes, expectedCount) };
  }
  const state = isStored || sentCount !== undefined ? 'voted' : 'none';
  return { state, count: Math.max(post.votes, sentCount ?? 0) };
}
