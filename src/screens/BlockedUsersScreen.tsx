import type { BlockedUser } from '@belfry/core/model/community';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setBlocked } from '../discussions/posts/postActions';
import { getBlockedUsersSource } from '../discussions/sources';
import { useAccount } from '../services/scopes';
import { useLiveDocuments } from '../sync/useLiveDocuments';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { LiveState } from '../ui/LiveState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { StaleDataBanner } from '../ui/StaleDataBanner';
import { useAsyncAction } from '../ui/useAsyncAction';

function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { values: users, ...status } = useLiveDocuments(getBlockedUsersSource(account));
  const unblock = useAsyncAction((user: BlockedUser) => setBlocked(account, user, false));

  if (users === undefined) return <LiveState status={status} />;
  if (users.length === 0) {
    return (
      <EmptyState
        icon="ban-outline"
        title={t('discussions.block.empty.title')}
        message={t('discussions.block.empty.message')}
      />
    );
  }
  return (
    <>
      <StaleDataBanner status={status} />
      <RowGroup>
        {users.map((user) => (
          <ListRow
            key={user.blockedUserId}
            title={user.displayName}
            leading={<InitialsTile isRound name={user.displayName} />}
            trailing={
              <Button
                isCompact
                variant="tonal"
                label={t('discussions.block.unblock')}
                onPress={() => unblock.run(user)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('discussions.block.listTitle')} />}>
      <BlockedUserList />
    </ScrollScreen>
  );
}
