import { skipToken, useQuery } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import { useEffect, useState } from 'react';

import { useAccount } from '../services/scopes';
import { listenToSource, type LiveSource } from './liveSource';
import { readSnapshot, storeSnapshot } from './snapshotCache';

/** Firestore reports no error while it is unreachable. */
const FIRST_RESULT_TIMEOUT_MS = 15_000;

export interface LiveStatus {
  /** Null while the listener works. After an error it restarts with backoff. */
  error: unknown;
  retry: () => void;
}

export interface LiveDocuments<Value> extends LiveStatus {
  /** The latest result, also one from an earlier run of the app. Undefined before the first. */
  values: Value[] | undefined;
  /** False while `values` is a stored result, or that of another source with the same key. */
  isCurrent: boolean;
}

/** `source` must be memoized. Null listens to nothing. */
export function useLiveDocuments<Value>(source: LiveSource<Value> | null): LiveDocuments<Value> {
  const account = useAccount();
  const [outcome, setOutcome] = useState<{ source: LiveSource<Value>; error: unknown } | null>(
    null,
  );
  const [retryCount, setRetryCount] = useState(0);
  const { data: values } = useQuery<Value[]>({
    queryKey: ['live', source?.key],
    queryFn: skipToken,
    initialData: () => (source === null ? undefined : readSnapshot(account, source)),
    // `listenToSource` keeps the identity of unchanged values, also when their index changes.
    structuralSharing: false,
  });

  useEffect(() => {
    if (source === null) return;
    const { key } = source;
    const success = { source, error: null };
    const { logger } = account.services;
    const timer = setTimeout(
      () => handleError(new FirebaseError('unavailable', 'Firestore sent no result')),
      FIRST_RESULT_TIMEOUT_MS,
    );
    function handleError(error: unknown): void {
      clearTimeout(timer);
      logger.logError(`Listening to ${key} failed`, error);
      setOutcome({ ...success, error });
    }
    function handleValues(newValues: Value[]): void {
      clearTimeout(timer);
      account.queryClient.setQueryData(['live', key], newValues);
      storeSnapshot(account, key, newValues);
      setOutcome(success);
    }
    const unsubscribe = listenToSource(source, logger, { next: handleValues, error: handleError });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [account, source, retryCount]);

  const currentOutcome = outcome?.source === source ? outcome : null;
  return {
    values,
    isCurrent: currentOutcome?.error === null,
    error: currentOutcome?.error ?? null,
    retry: () => {
      setOutcome(null);
      setRetryCount(retryCount + 1);
    },
  };
}
