import type { ReactNode } from 'react';

import { CommunityHeader } from '../discussions/communities/CommunityHeader';
import { CommunityProvider } from '../discussions/communities/CommunityProvider';
import { ThreadList } from '../discussions/posts/ThreadList';
import type { ScreenProps } from '../navigation/types';
import { Screen } from '../ui/Screen';

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactNode {
  return (
    <CommunityProvider communityId={route.params.communityId}>
      <Screen header={<CommunityHeader />}>
        <ThreadList />
      </Screen>
    </CommunityProvider>
  );
}
