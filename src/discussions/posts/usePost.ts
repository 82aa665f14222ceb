import type { Post } from '@belfry/core/model/post';
import { useMemo } from 'react';

import { useAccount } from '../../services/scopes';
import { getFirebaseErrorCode } from '../../sync/firebaseErrors';
import { useLiveDocuments, type LiveStatus } from '../../sync/useLiveDocuments';
import { createPostSource } from '../sources';

/** `post` is undefined until it has loaded, and null when it is removed or hidden from the student. */
export function usePost(postId: string): { post: Post | null | undefined; status: LiveStatus } {
  const account = useAccount();
  const { values, ...status } = useLiveDocuments(
    useMemo(() => createPostSource(account, postId), [account, postId]),
  );
  const isDenied = getFirebaseErrorCode(status.error) === 'permission-denied';
  return { post: isDenied ? null : values && (values[0] ?? null), status };
}
