import type { Post } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { useAccount } from '../../services/scopes';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ActionMenu } from '../../ui/ActionMenu';
import { InitialsTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useNowMs } from '../../ui/useNowMs';
import { useOpenCommunity } from '../communities/openCommunity';
import { useModeration, useOpenReports } from '../moderation/moderationActions';
import { useOutboxEntry } from '../queue/outboxEntries';
import { usePostMenu } from './usePostMenu';

export function PostHeader({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { moderatorIds } = useOpenCommunity();
  const entry = useOutboxEntry('post', post.id);
  const moderation = useModeration(post);
  const actions = usePostMenu(post, entry, moderation.actions);
  const reportCount = useOpenReports(post.id).length;
  const age = useFormatter().formatAge(post.createdAt, useNowMs());
  const isOwn = post.authorId === useAccount().userId;

  return (
    <View style={styles.header}>
      <InitialsTile isRound name={post.authorName} />
      <View style={styles.details}>
        <Text variant="row" numberOfLines={1} style={styles.name}>
          {isOwn ? t('discussions.post.you') : post.authorName}
        </Text>
        {moderatorIds.has(post.authorId) && (
          <Pill tone="info" label={t('discussions.post.moderator')} />
        )}
        {entry === undefined && (
          <Text variant="secondary" color="textSecondary">
            {post.edited ? t('discussions.post.ageAndEdited', { age }) : age}
          </Text>
        )}
        {entry?.state === 'pending' && (
          <Pill tone="warning" icon="time-outline" label={t('discussions.queue.pending')} />
        )}
        {reportCount > 0 && (
          <Pill
            tone="danger"
            icon="flag-outline"
            label={t('discussions.moderation.reportCount', { count: reportCount })}
          />
        )}
      </View>
      {moderation.isRunning && <ActivityIndicator color={colors.primary} />}
      <View style={styles.menu}>
        <ActionMenu
          actions={actions}
          tint={colors.textSecondary}
          label={
            isOwn
              ? t('discussions.post.ownMenu')
              : t('discussions.post.menu', { name: post.authorName })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
  menu: { marginVertical: -6, marginRight: -SPACING.small },
});
