import type { CommunitySummary } from '@belfry/core/model/community';
import { matchesSearch } from '@belfry/core/text/matchesSearch';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LiveState } from '../../ui/LiveState';
import { Screen, ScrollScreen } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/Section';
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

interface CommunityListItem {
  community: CommunitySummary;
  isJoined: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function ListItem({ community, isJoined, isFirst, isLast }: CommunityListItem): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isFirst && (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={t(`discussions.communities.${isJoined ? 'joined' : 'available'}`)}
          />
        </View>
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <CommunityRow community={community} isJoined={isJoined} />
      </RowGroupItem>
    </>
  );
}

function ListFooter({ hasMatches }: { hasMatches: boolean }): ReactNode {
  const { t } = useTranslation();
  return hasMatches ? (
    <Text variant="secondary" color="textSecondary" align="center" style={styles.footnote}>
      {t('discussions.communities.audience')}
    </Text>
  ) : (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('discussions.communities.noMatch.title')}
      message={t('discussions.communities.noMatch.message')}
    />
  );
}

/** The Discuss tab below `header`. Each row listens to its community, so the rows are virtualized. */
export function CommunityList({
  header,
  notice,
}: {
  header: ReactNode;
  notice: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const memberships = useMemberships();
  const eligible = useEligibleCommunities();
  const joined = memberships.values?.map((membership) => membership.community) ?? [];
  const isEmpty = joined.length === 0 && eligible.length === 0;
  if (isEmpty || memberships.values === undefined) {
    return (
      <ScrollScreen header={header}>
        {notice}
        {isEmpty ? <NoCommunitiesState /> : <LiveState status={memberships} />}
      </ScrollScreen>
    );
  }

  const listMatches = (communities: CommunitySummary[], isJoined: boolean): CommunityListItem[] =>
    communities
      .filter(({ title, code }) => matchesSearch(`${title} ${code ?? ''}`, searchText))
      .sort(compareCommunities)
      .map((community, index, matches) => ({
        community,
        isJoined,
        isFirst: index === 0,
        isLast: index === matches.length - 1,
      }));
  const available = eligible.filter(({ id }) => !joined.some((other) => other.id === id));
  const items = [...listMatches(joined, true), ...listMatches(available, false)];

  return (
    <Screen header={header}>
      <ScreenList
        data={items}
        keyExtractor={({ community }) => community.id}
        renderItem={({ item }) => <ListItem {...item} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {notice}
            <SearchField
              label={t('discussions.communities.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <StaleDataBanner status={memberships} />
          </View>
        }
        ListFooterComponent={<ListFooter hasMatches={items.length > 0} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap, paddingTop: SPACING.tiny },
  sectionHeader: { paddingTop: SPACING.gap, paddingBottom: SPACING.small },
  footnote: { paddingTop: SPACING.gap },
});
