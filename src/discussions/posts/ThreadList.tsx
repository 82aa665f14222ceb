import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../../ui/EmptyState';
import { LiveState } from '../../ui/LiveState';
import { ScreenList } from '../../ui/ScreenList';
import { StaleDataBanner } from '../../ui/StaleDataBanner';
import { Text } from '../../ui/Text';
import { useOpenCommunity } from '../communities/openCommunity';
import { OpenReportsBanner } from '../moderation/OpenReportsBanner';
import { PostListFooter, PostListHeader } from './PostListParts';
import { SkeletonPosts } from './SkeletonPosts';
import { ThreadCard } from './ThreadCard';
import { usePostList } from './usePostList';

export function ThreadList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, memberCount, blockedUserIds } = useOpenCommunity();
  const list = usePostList(null, 'newest');
  const threads = list.posts.filter(
    ({ authorId, deleted, replyCount }) =>
      !blockedUserIds.has(authorId) && (!deleted || replyCount > 0),
  );

  // The filter can remove a whole page, and an empty list never calls `onEndReached`.
  useEffect(() => {
    if (threads.length === 0) list.loadNextPage();
  }, [list, threads.length]);

  const title = (
    <>
      <Text role="heading" variant="section">
        {t('discussions.threads.title')}
      </Text>
      {memberCount !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {t('discussions.communities.members', { count: memberCount })}
        </Text>
      )}
    </>
  );
  if (list.isLoaded && !list.hasNextPage && threads.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <StaleDataBanner status={list.status} />
        <OpenReportsBanner />
        <EmptyState
          icon="chatbubbles-outline"
          title={t('discussions.threads.empty.title')}
          message={t('discussions.threads.empty.message')}
          action={{
            label: t('discussions.threads.empty.action'),
            onPress: () => navigation.navigate('NewThread', { communityId: community.id }),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <ScreenList
      data={threads}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => <ThreadCard key={item.id} thread={item} />}
      ListHeaderComponent={
        <PostListHeader list={list} title={title}>
          {threads.length > 0 && <StaleDataBanner status={list.status} />}
          <OpenReportsBanner />
        </PostListHeader>
      }
      ListEmptyComponent={<LiveState status={list.status} skeleton={<SkeletonPosts />} />}
      ListFooterComponent={<PostListFooter list={list} />}
      onEndReached={list.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});
