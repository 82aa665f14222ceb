import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../services/scopes';
import { useIsOnline } from '../../sync/useIsOnline';
import { useLiveDocuments, type LiveDocuments } from '../../sync/useLiveDocuments';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LiveState } from '../../ui/LiveState';
import { ScreenList } from '../../ui/ScreenList';
import { StaleDataBanner } from '../../ui/StaleDataBanner';
import { useOpenCommunity } from '../communities/openCommunity';
import { SkeletonPosts } from '../posts/SkeletonPosts';
import { usePost } from '../posts/usePost';
import { createHiddenPostsSource } from '../sources';
import { ModerationCard } from './ModerationCard';

export type ModerationListName = 'reports' | 'hiddenPosts';

interface ModerationListProps<Item> {
  name: ModerationListName;
  documents: LiveDocuments<unknown>;
  items: Item[];
  getPostId: (item: Item) => string;
  renderPost: (item: Item) => ReactElement;
}

function ModerationList<Item>({
  name,
  documents,
  items,
  getPostId,
  renderPost,
}: ModerationListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isLoaded = documents.values !== undefined;
  const emptyState = (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={t(`discussions.moderation.${name}.emptyTitle`)}
      message={t(`discussions.moderation.${name}.emptyMessage`)}
    />
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={getPostId}
      renderItem={({ item }) => renderPost(item)}
      ListHeaderComponent={
        isLoaded ? <StaleDataBanner status={documents} style={styles.spaced} /> : null
      }
      ListEmptyComponent={
        isLoaded ? emptyState : <LiveState status={documents} skeleton={<SkeletonPosts />} />
      }
    />
  );
}

function ReportedPost({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const { post, status } = usePost(postId);
  const isOnline = useIsOnline();
  if (post !== undefined) return post && <ModerationCard post={post} />;
  if (isOnline && status.error === null) return <SkeletonPosts postCount={1} />;
  return (
    <Card style={styles.spaced}>
      <Banner
        tone="neutral"
        icon="flag-outline"
        message={t('discussions.moderation.postNotLoaded')}
      />
    </Card>
  );
}

export function ReportedPostList(): ReactNode {
  const { openReports } = useOpenCommunity();
  return (
    <ModerationList
      name="reports"
      documents={openReports}
      items={[...new Set(openReports.values?.map((report) => report.postId))]}
      getPostId={(postId) => postId}
      renderPost={(postId) => <ReportedPost key={postId} postId={postId} />}
    />
  );
}

export function HiddenPostList(): ReactNode {
  const account = useAccount();
  const communityId = useOpenCommunity().community.id;
  const hiddenPosts = useLiveDocuments(
    useMemo(() => createHiddenPostsSource(account, communityId), [account, communityId]),
  );
  return (
    <ModerationList
      name="hiddenPosts"
      documents={hiddenPosts}
      items={hiddenPosts.values?.filter((post) => !post.deleted) ?? []}
      getPostId={(post) => post.id}
      renderPost={(post) => <ModerationCard key={post.id} post={post} />}
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: SPACING.gap } });
