import { postContentSchema, type Post } from '@belfry/core/model/post';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentPills } from '../discussions/attachments/AttachmentPills';
import { BodyLengthNotice } from '../discussions/composer/BodyLengthNotice';
import { PostBodyField } from '../discussions/composer/PostBodyField';
import { editPost } from '../discussions/posts/postActions';
import { PostUnavailableState } from '../discussions/posts/PostUnavailableState';
import { SkeletonPosts } from '../discussions/posts/SkeletonPosts';
import { usePost } from '../discussions/posts/usePost';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LiveState } from '../ui/LiveState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';

function EditPostForm({ post, header }: { post: Post; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  // Firestore applies an edit to `post` before the server has accepted it.
  const [initialBody] = useState(post.body);
  const [body, setBody] = useState(initialBody);
  const isChanged = body.trim() !== initialBody;
  const guard = useDiscardGuard(isChanged);
  const save = useAsyncAction(async () => {
    if (isChanged) await editPost(account, post.id, body.trim());
    guard.allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });
  const saveButton = (
    <Button
      label={t('common.save')}
      disabled={post.hidden || !postContentSchema.safeParse({ ...post, body }).success}
      isLoading={save.isRunning}
      onPress={() => save.run()}
    />
  );
  return (
    <ScrollScreen header={header} footer={saveButton}>
      {post.hidden && (
        <Banner tone="warning" icon="eye-off-outline" message={t('discussions.post.ownHidden')} />
      )}
      <PostBodyField value={body} onChangeText={setBody} />
      <BodyLengthNotice body={body} />
      <AttachmentPills attachments={post.attachments} />
      {guard.dialog}
    </ScrollScreen>
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();
  const { post, status } = usePost(route.params.postId);
  const header = <StackHeader dismissal="close" title={t('discussions.post.edit')} />;
  if (post) return <EditPostForm post={post} header={header} />;
  return (
    <ScrollScreen header={header}>
      {post === null ? (
        <PostUnavailableState />
      ) : (
        <LiveState status={status} skeleton={<SkeletonPosts postCount={1} />} />
      )}
    </ScrollScreen>
  );
}
