import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CommunityProvider } from '../discussions/communities/CommunityProvider';
import {
  HiddenPostList,
  ReportedPostList,
  type ModerationListName,
} from '../discussions/moderation/ModerationLists';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../theme/metrics';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';

const LIST_NAMES: ModerationListName[] = ['reports', 'hiddenPosts'];

export function ModerationScreen({ route }: ScreenProps<'Moderation'>): ReactNode {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ModerationListName>('reports');
  const options = LIST_NAMES.map((value) => ({
    value,
    label: t(`discussions.moderation.${value}.title`),
  }));
  return (
    <CommunityProvider communityId={route.params.communityId}>
      <Screen header={<StackHeader title={t('discussions.moderation.title')} />}>
        <View style={styles.control}>
          <SegmentedControl options={options} value={listName} onChange={setListName} />
        </View>
        {listName === 'reports' ? <ReportedPostList /> : <HiddenPostList />}
      </Screen>
    </CommunityProvider>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
