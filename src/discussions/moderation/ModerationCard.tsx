import { reportReasonSchema, type Post } from '@belfry/core/model/post';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { PillButton } from '../PillButton';
import { PostContent } from '../posts/PostContent';
import { PostHeader } from '../posts/PostHeader';
import { useModeration, useOpenReports } from './moderationActions';

/** Shows the post even when the moderator has blocked its author. */
export function ModerationCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const reports = useOpenReports(post.id);
  const { actions, isRunning } = useModeration(post);
  const reasonCounts = reportReasonSchema.options
    .map((reason) => ({
      reason,
      count: reports.filter((report) => report.reason === reason).length,
    }))
    .filter(({ count }) => count > 0);

  return (
    <Card style={styles.card}>
      <PostHeader post={post} />
      <PostContent post={post} />
      <View style={styles.pills}>
        {post.hidden && (
          <Pill tone="warning" icon="eye-off-outline" label={t('discussions.moderation.hidden')} />
        )}
        {reasonCounts.map(({ reason, count }) => (
          <Pill key={reason} label={`${count} × ${t(`discussions.report.reasons.${reason}`)}`} />
        ))}
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <PillButton key={action.label} variant="tonal" disabled={isRunning} {...action} />
        ))}
        <PillButton
          variant="neutral"
          icon="chatbubble-outline"
          label={t('discussions.moderation.openThread')}
          onPress={() =>
            navigation.navigate('Thread', {
              communityId: post.communityId,
              threadId: post.threadId ?? post.id,
            })
          }
        />
        {isRunning && <ActivityIndicator color={colors.primary} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap, paddingBottom: SPACING.small },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
