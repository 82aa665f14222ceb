import type { Post } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../services/scopes';
import { PillButton } from '../PillButton';
import { enqueueVote, useVote } from '../queue/votes';

export function VoteButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { count, state } = useVote(post);

  function castVote(): void {
    if (state === 'none') account.services.playHaptic();
    enqueueVote(account, post);
  }

  return (
    <PillButton
      variant={state === 'none' ? 'neutral' : 'filled'}
      icon={state === 'pending' ? 'time-outline' : 'arrow-up'}
      label={String(count)}
      aria-label={t(`discussions.vote.${state}`, { votes: t('discussions.vote.count', { count }) })}
      onPress={castVote}
    />
  );
}
