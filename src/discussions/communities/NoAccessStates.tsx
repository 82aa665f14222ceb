import type { Membership } from '@belfry/core/model/community';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { SkeletonPosts } from '../posts/SkeletonPosts';
import { useEligibleCommunities, useJoinCommunity } from './communities';
import { useLeaveCommunity } from './useLeaveCommunity';

export function NonMemberState({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const { joinCommunity, isJoining } = useJoinCommunity(communityId);
  const community = useEligibleCommunities().find(({ id }) => id === communityId);
  if (isJoining) return <SkeletonPosts />;
  return (
    <EmptyState
      icon="people-outline"
      title={t('discussions.access.membersOnly')}
      message={
        community
          ? t('discussions.access.joinMessage', { title: community.title })
          : t('discussions.access.notEligible')
      }
      action={community && { label: t('discussions.communities.join'), onPress: joinCommunity }}
    />
  );
}

export function DisconnectedState({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeaveCommunity(membership.community, membership.role === 'moderator');
  return (
    <>
      <EmptyState
        icon="school-outline"
        title={t('discussions.access.disconnectedTitle')}
        message={t('discussions.access.disconnectedMessage')}
        action={{
          label: t('discussions.communities.connect'),
          onPress: () => navigation.navigate('UniversityConnect'),
        }}
        secondaryAction={leave.action}
      />
      {leave.dialog}
    </>
  );
}
