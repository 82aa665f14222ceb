import { reportReasonSchema, type Post, type ReportReason } from '@belfry/core/model/post';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { deletePost, reportPost, setBlocked } from './postActions';

interface PostDialogProps {
  post: Post;
  onDismiss: () => void;
}

export function DeletePostDialog({ post, onDismiss }: PostDialogProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const deletion = useAsyncAction(() => deletePost(account, post.id).then(onDismiss));
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('discussions.delete.title')}
      message={t(`discussions.delete.${post.replyCount > 0 ? 'messageWithReplies' : 'message'}`)}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isRunning}
      onConfirm={() => deletion.run()}
      onDismiss={onDismiss}
    />
  );
}

export function BlockAuthorDialog({ post, onDismiss }: PostDialogProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { authorId: blockedUserId, authorName: displayName } = post;
  const block = useAsyncAction(async () => {
    if (blockedUserId !== null) await setBlocked(account, { blockedUserId, displayName }, true);
    onDismiss();
  });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('discussions.block.title', { name: displayName })}
      message={t('discussions.block.message')}
      confirmLabel={t('discussions.block.confirm')}
      isLoading={block.isRunning}
      onConfirm={() => block.run()}
      onDismiss={onDismiss}
    />
  );
}

export function ReportPostSheet({ post, onDismiss }: PostDialogProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useAsyncAction(async (reason: ReportReason) => {
    // The sheet would cover the toast, also that of a failure.
    const result = await reportPost(account, post, reason).finally(onDismiss);
    showToast(t(`discussions.report.${result}`));
  });
  return (
    <Sheet isVisible title={t('discussions.report.title')} onDismiss={onDismiss}>
      <RowGroup>
        {reportReasonSchema.options.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            title={t(`discussions.report.reasons.${reason}`)}
            trailing={
              reason === selectedReason ? (
                <Icon name="checkmark-circle" size={22} color="primary" />
              ) : (
                <Icon name="ellipse-outline" size={22} color="textSecondary" />
              )
            }
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('discussions.report.note')}
      </Text>
      <Button
        label={t('discussions.report.submit')}
        disabled={selectedReason === null}
        isLoading={report.isRunning}
        onPress={() => selectedReason && report.run(selectedReason)}
      />
    </Sheet>
  );
}
