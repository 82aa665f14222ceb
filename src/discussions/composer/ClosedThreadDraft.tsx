import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { AttachmentPills } from '../attachments/AttachmentPills';
import { getListId, type PostListKey } from '../posts/postOrder';
import { discardDraft } from './draftAttachments';
import { isDraftEmpty, useDraft } from './drafts';

/** Keeps a draft readable after its thread was hidden or deleted. Renders nothing without one. */
export function ClosedThreadDraft({ list }: { list: PostListKey }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const draft = useDraft(getListId(list));
  if (isDraftEmpty(draft)) return null;

  return (
    <Card>
      <Banner
        tone="warning"
        message={t('discussions.composer.closedThread.message')}
        detail={t('discussions.composer.closedThread.detail')}
      />
      {draft.body !== '' && <Text selectable>{draft.body}</Text>}
      <AttachmentPills attachments={draft.attachments} />
      <Button
        isCompact
        variant="secondary"
        label={t('discussions.composer.closedThread.discard')}
        onPress={() => discardDraft(account, draft)}
      />
    </Card>
  );
}
