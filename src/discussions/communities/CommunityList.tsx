import type { CommunitySummary } from '@belfry/core/model/community';
import { matchesSearch } from '@belfry/core/text/matchesSearch';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LiveState } from '../../ui/LiveState';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { StaleDataBanner } from '../../ui/StaleDataBanner';
import { Text } from '../../ui/Text';
import { useConnections } from '../../university/connectionCollection';
import { compareCommunities, useEligibleCommunities, useMemberships } from './communities';
import { CommunityRow } from './CommunityRow';

function NoCommunitiesState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = useConnections().length === 0 ? 'notConnected' : 'unlisted';
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t(`discussions.communities.${cause}.title`)}
      message={t(`discussions.communities.${cause}.message`)}
      action={{
        label: t('discussions.communities.connect'),
        onPress: () => navigation.navigate('UniversityConnect'),
      }}
    />
  );
}

function CommunitySection({
  communities,
  isJoined,
}: {
  communities: CommunitySummary[];
  isJoined: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (communities.length === 0) return null;
  return (
    <Section title={t(`discussions.communities.${isJoined ? 'joined' : 'available'}`)}>
      <RowGroup>
        {communities.map((community) => (
          <CommunityRow key={community.id} community={community} isJoined={isJoined} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CommunityList(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const memberships = useMemberships();
  const eligible = useEligibleCommunities();
  const joined = memberships.values?.map((membership) => membership.community) ?? [];
  if (joined.length === 0 && eligible.length === 0) return <NoCommunitiesState />;
  if (memberships.values === undefined) return <LiveState status={memberships} />;

  const selectMatches = (communities: CommunitySummary[]): CommunitySummary[] =>
    communities
      .filter(({ title, code }) => matchesSearch(`${title} ${code ?? ''}`, searchText))
      .sort(compareCommunities);
  const joinedMatches = selectMatches(joined);
  const otherMatches = selectMatches(
    eligible.filter(({ id }) => !joined.some((other) => other.id === id)),
  );

  return (
    <>
      <SearchField
        label={t('discussions.communities.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <StaleDataBanner status={memberships} />
      <CommunitySection communities={joinedMatches} isJoined />
      <CommunitySection communities={otherMatches} isJoined={false} />
      {joinedMatches.length + otherMatches.length > 0 ? (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('discussions.communities.audience')}
        </Text>
      ) : (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('discussions.communities.noMatch.title')}
          message={t('discussions.communities.noMatch.message')}
        />
      )}
    </>
  );
}
