import { listEligibleCommunities } from '@belfry/core/discussions/listEligibleCommunities';
import {
  joinCommunityContract,
  type Community,
  type CommunitySummary,
  type Membership,
} from '@belfry/core/model/community';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getCourseCollection } from '../../courses/courseCollection';
import { useAccount } from '../../services/scopes';
import { callFunction } from '../../sync/callFunction';
import { useLiveDocuments, type LiveDocuments } from '../../sync/useLiveDocuments';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useConnections } from '../../university/connectionCollection';
import { createCommunitySource, getMembershipsSource } from '../sources';

export function useMemberships(): LiveDocuments<Membership> {
  return useLiveDocuments(getMembershipsSource(useAccount()));
}

export function useEligibleCommunities(): CommunitySummary[] {
  const { records } = useStore(getCourseCollection(useAccount()).store);
  const connections = useConnections();
  return useMemo(() => {
    const institutions = connections
      .filter((connection) => connection.isListed)
      .map((connection) => connection.institution);
    return listEligibleCommunities(institutions, [...records.values()]);
  }, [connections, records]);
}

/** Null when nobody has joined the community yet; undefined until that is known. */
export function useCommunity(communityId: string): Community | null | undefined {
  const account = useAccount();
  const { values } = useLiveDocuments(
    useMemo(() => createCommunitySource(account, communityId), [account, communityId]),
  );
  return values && (values[0] ?? null);
}

export function useJoinCommunity(communityId: string): {
  joinCommunity: () => void;
  isJoining: boolean;
} {
  const { t } = useTranslation();
  const { services } = useAccount();
  const { run, isRunning } = useAsyncAction(async () => {
    const { ok } = await callFunction(services, joinCommunityContract, { communityId });
    if (!ok) showToast(t('discussions.communities.joinRefused'));
  });
  return { joinCommunity: () => run(), isJoining: isRunning };
}

/** Universities first, then by title. */
export function compareCommunities(first: CommunitySummary, second: CommunitySummary): number {
  if (first.kind !== second.kind) return first.kind === 'university' ? -1 : 1;
  return first.title.localeCompare(second.title);
}
