import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { useLiveDocuments, type LiveDocuments } from '../../sync/useLiveDocuments';
import { EmptyState } from '../../ui/EmptyState';
import { LiveState } from '../../ui/LiveState';
import { ScreenList } from '../../ui/ScreenList';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { useOpenCommunity } from '../communities/openCommunity';
import { usePost } from '../posts/usePost';
import { createHiddenPostsSource } from '../sources';
import { ModerationCard } from './ModerationCard';

export type ModerationListName = 'reports' | 'hiddenPosts';

function EmptyList({
  name,
  documents,
}: {
  name: ModerationListName;
  documents: LiveDocuments<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  if (documents.values === undefined) return <LiveState status={documents} />;
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={t(`discussions.moderation.${name}.emptyTitle`)}
      message={t(`discussions.moderation.${name}.emptyMessage`)}
    />
  );
}

function ReportedPost({ postId }: { postId: string }): ReactNode {
  const { post } = usePost(postId);
  if (post === undefined) return <SkeletonRows rowCount={1} />;
  return post && <ModerationCard post={post} />;
}

export function ReportedPostList(): ReactNode {
  const { openReports } = useOpenCommunity();
  return (
    <ScreenList
      data={[...new Set(openReports.values?.map((report) => report.postId))]}
      keyExtractor={(postId) => postId}
      renderItem={({ item }) => <ReportedPost key={item} postId={item} />}
      ListEmptyComponent={<EmptyList name="reports" documents={openReports} />}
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
    <ScreenList
      data={hiddenPosts.values?.filter((post) => !post.deleted) ?? []}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <ModerationCard key={item.id} post={item} />}
      ListEmptyComponent={<EmptyList name="hiddenPosts" documents={hiddenPosts} />}
    />
  );
}
