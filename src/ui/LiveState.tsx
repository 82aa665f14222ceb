import type { ReactNode } from 'react';

import { useIsOnline } from '../sync/useIsOnline';
import type { LiveStatus } from '../sync/useLiveDocuments';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

interface LiveStateProps {
  status: LiveStatus;
  skeleton?: ReactNode;
}

/** The state of live data that has no result yet: loading, offline or failed. */
export function LiveState({ status, skeleton = <SkeletonRows /> }: LiveStateProps): ReactNode {
  const isLoading = useIsOnline() && status.error === null;
  return isLoading ? skeleton : <ErrorState error={status.error} onRetry={status.retry} />;
}
