import { getSubjectCommunityId } from '@belfry/core/discussions/listEligibleCommunities';
import type { CommunitySummary } from '@belfry/core/model/community';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useCourses } from '../../courses/courses';
import { useTheme } from '../../theme/theme';
import { IconTile, InitialsTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { PillButton } from '../PillButton';
import { useCommunity, useJoinCommunity } from './communities';

/** A subject has the colour of the student's course. */
function CommunityTile({ community }: { community: CommunitySummary }): ReactNode {
  const courses = [...useCourses().values()];
  if (community.kind === 'university') return <IconTile icon="school-outline" />;
  const course = courses.find((candidate) => getSubjectCommunityId(candidate) === community.id);
  return <InitialsTile name={community.title} color={course?.color} />;
}

function JoinButton({ community }: { community: CommunitySummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { joinCommunity, isJoining } = useJoinCommunity(community.id);
  if (isJoining) return <ActivityIndicator color={colors.primary} />;
  return (
    <PillButton
      variant="tonal"
      icon="add"
      label={t('discussions.communities.join')}
      aria-label={t('discussions.communities.joinLabel', { title: community.title })}
      onPress={joinCommunity}
    />
  );
}

/** Memoized, because the list renders on each keystroke of its search. */
export const CommunityRow = memo(function CommunityRow({
  community,
  isJoined,
}: {
  community: CommunitySummary;
  isJoined: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useCommunity(community.id);
  const memberCount =
    details !== undefined &&
    t('discussions.communities.members', { count: details?.memberCount ?? 0 });
  const rowProps = {
    title: community.title,
    subtitle: [community.code, memberCount].filter(Boolean).join(' · '),
    leading: <CommunityTile community={community} />,
  };
  return isJoined ? (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate('Community', { communityId: community.id })}
    />
  ) : (
    // Without the key, a recycled row would keep another community's pending join.
    <ListRow {...rowProps} trailing={<JoinButton key={community.id} community={community} />} />
  );
});
