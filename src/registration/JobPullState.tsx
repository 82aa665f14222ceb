import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAccount } from '../services/scopes';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { pullJobs } from './jobStore';

/** Shows `children`, which say that a job is absent, only once the server has confirmed that. */
export function JobPullState({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const { error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['jobs'],
    queryFn: () => pullJobs(account).then(() => null),
  });
  if (!isFetchedAfterMount) return <SkeletonRows rowCount={3} />;
  return error === null ? children : <ErrorState error={error} onRetry={() => void refetch()} />;
}
