import type { Membership } from '@belfry/core/model/community';
import { useMemo, type ReactNode } from 'react';

import { useAccount } from '../../services/scopes';
import { useLiveDocuments } from '../../sync/useLiveDocuments';
import { LiveState } from '../../ui/LiveState';
import { ScrollScreen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { useConnections } from '../../university/connectionCollection';
import { PostDialogProvider } from '../posts/PostDialogProvider';
import { SkeletonPosts } from '../posts/SkeletonPosts';
import { createOpenReportsSource, getBlockedUsersSource } from '../sources';
import { useCommunity, useMemberships } from './communities';
import { DisconnectedState, NonMemberState } from './NoAccessStates';
import { OpenCommunityContext, type OpenCommunity } from './openCommunity';

function MemberProvider({
  membership,
  children,
}: {
  membership: Membership;
  children: ReactNode;
}): ReactNode {
  const account = useAccount();
  const { community, communityId, role } = membership;
  const isModerator = role === 'moderator';
  const details = useCommunity(communityId);
  const blockedUsers = useLiveDocuments(getBlockedUsersSource(account)).values;
  const openReports = useLiveDocuments(
    useMemo(
      () => (isModerator ? createOpenReportsSource(account, communityId) : null),
      [account, communityId, isModerator],
    ),
  );
  const openCommunity: OpenCommunity = {
    community,
    isModerator,
    openReports,
    memberCount: details?.memberCount,
    moderatorIds: new Set(details?.moderatorIds),
    blockedUserIds: new Set(blockedUsers?.map((user) => user.blockedUserId)),
  };
  return (
    <OpenCommunityContext value={openCommunity}>
      <PostDialogProvider>{children}</PostDialogProvider>
    </OpenCommunityContext>
  );
}

/** Renders `children` for a member, and for anyone else a screen that says how to get access. */
export function CommunityProvider({
  communityId,
  children,
}: {
  communityId: string;
  children: ReactNode;
}): ReactNode {
  const memberships = useMemberships();
  const membership = memberships.values?.find((candidate) => candidate.communityId === communityId);
  const isConnected = useConnections().some(
    ({ institutionId }) => institutionId === membership?.community.institutionId,
  );

  if (membership === undefined) {
    return (
      <ScrollScreen header={<StackHeader />}>
        {memberships.isCurrent ? (
          <NonMemberState communityId={communityId} />
        ) : (
          <LiveState status={memberships} skeleton={<SkeletonPosts />} />
        )}
      </ScrollScreen>
    );
  }
  if (!isConnected) {
    return (
      <ScrollScreen header={<StackHeader title={membership.community.title} />}>
        <DisconnectedState membership={membership} />
      </ScrollScreen>
    );
  }
  return <MemberProvider membership={membership}>{children}</MemberProvider>;
}
