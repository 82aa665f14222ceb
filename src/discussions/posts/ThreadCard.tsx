import type { Post } from '@belfry/core/model/post';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../services/scopes';
import { storeSnapshot } from '../../sync/snapshotCache';
import { SPACING } from '../../theme/metrics';
import { RowGroup } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { AttachmentPills } from '../attachments/AttachmentPills';
import { PillButton } from '../PillButton';
import { createPostSource } from '../sources';
import { PostView } from './PostView';

const PREVIEW_LINE_COUNT = 4;

export function ThreadCard({ thread }: { thread: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();

  function openThread(): void {
    // With its first post stored, the thread opens at once and takes replies offline.
    storeSnapshot(account, createPostSource(account, thread.id).key, [thread]);
    navigation.navigate('Thread', { communityId: thread.communityId, threadId: thread.id });
  }

  const preview = (
    <Touchable onPress={openThread} style={styles.preview}>
      {thread.body !== '' && <Text numberOfLines={PREVIEW_LINE_COUNT}>{thread.body}</Text>}
      <AttachmentPills attachments={thread.attachments} />
    </Touchable>
  );
  const repliesButton = (
    <PillButton
      variant="neutral"
      icon="chatbubble-outline"
      label={t(thread.hidden ? 'discussions.replies.count' : 'discussions.threads.replyButton', {
        count: thread.replyCount,
      })}
      onPress={openThread}
    />
  );
  return (
    <View style={styles.card}>
      <RowGroup>
        <PostView post={thread} content={preview} action={repliesButton} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap },
  // The padding makes a one-line preview 44 dp high, and the margin keeps the layout unchanged.
  preview: { gap: SPACING.small, paddingVertical: 10, marginVertical: -10 },
});
