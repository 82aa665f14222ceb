import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostContent } from '../discussions/posts/PostContent';
import { FailedEntryNotice } from '../discussions/queue/FailedEntryNotice';
import { useFailedEntries } from '../discussions/queue/outboxEntries';
import { queuedPostSchema } from '../discussions/queue/postQueue';
import { queuedVoteSchema } from '../discussions/queue/votes';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';

/** Lists every failed post and vote, because its thread may no longer be readable. */
export function UnsentPostsScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useFailedEntries();
  return (
    <ScrollScreen header={<StackHeader title={t('discussions.queue.title')} />}>
      {entries.map((entry) => (
        <Card key={entry.id}>
          {entry.kind === 'post' ? (
            <PostContent post={queuedPostSchema.parse(entry.payload)} />
          ) : (
            <Text color="textSecondary" numberOfLines={2}>
              {queuedVoteSchema.parse(entry.payload).excerpt}
            </Text>
          )}
          <FailedEntryNotice entry={entry} />
        </Card>
      ))}
      {entries.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('discussions.queue.empty.title')}
          message={t('discussions.queue.empty.message')}
        />
      )}
    </ScrollScreen>
  );
}
