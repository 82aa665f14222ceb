import type { Post } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../services/scopes';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../../ui/Banner';
import { useOpenCommunity } from '../communities/openCommunity';
import { FailedEntryNotice } from '../queue/FailedEntryNotice';
import { useOutboxEntry } from '../queue/outboxEntries';
import { PostContent } from './PostContent';
import { PostHeader } from './PostHeader';
import { VoteButton } from './VoteButton';

interface PostViewProps {
  post: Post;
  /** The default is the whole text with its attachments. */
  content?: ReactNode;
  /** Shown beside the vote button. */
  action?: ReactNode;
}

export function PostView({ post, content, action }: PostViewProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = post.authorId === useAccount().userId;
  const isBlocked = useOpenCommunity().blockedUserIds.has(post.authorId);
  const postEntry = useOutboxEntry('post', post.id);
  const voteEntry = useOutboxEntry('vote', post.id);

  if (post.deleted || isBlocked) {
    return (
      <View style={styles.post}>
        <Banner
          tone="neutral"
          icon={post.deleted ? 'trash-outline' : 'ban-outline'}
          message={t(`discussions.post.${post.deleted ? 'deleted' : 'blocked'}`)}
        />
        {action ? <View style={styles.actions}>{action}</View> : null}
      </View>
    );
  }
  const canVote = postEntry === undefined && !post.hidden;
  return (
    <View style={styles.post}>
      <PostHeader post={post} />
      {post.hidden && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message={t(`discussions.post.${isOwn ? 'ownHidden' : 'hidden'}`)}
        />
      )}
      {content ?? <PostContent post={post} />}
      {canVote || action ? (
        <View style={styles.actions}>
          {canVote && <VoteButton post={post} />}
          {action}
        </View>
      ) : null}
      <FailedEntryNotice entry={postEntry ?? voteEntry} />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: SPACING.small, padding: SPACING.card },
  // The negative margin offsets the buttons' touch targets, which are larger than they look.
  actions: { flexDirection: 'row', gap: SPACING.small, marginTop: -SPACING.tiny, marginBottom: -6 },
});
