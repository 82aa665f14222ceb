import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../account/profile';
import { AttachButtons } from '../discussions/composer/AttachButtons';
import { DraftDetails } from '../discussions/composer/DraftDetails';
import { RecordingBar } from '../discussions/composer/RecordingBar';
import { useComposer } from '../discussions/composer/useComposer';
import { PostBodyField } from '../discussions/composer/PostBodyField';
import type { ScreenProps } from '../navigation/types';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function NewThreadScreen({ navigation, route }: ScreenProps<'NewThread'>): ReactNode {
  const { t } = useTranslation();
  const name = useProfile((profile) => profile.displayName);
  const composer = useComposer({ communityId: route.params.communityId, threadId: null }, () =>
    navigation.goBack(),
  );
  const { startedAt, stop } = composer.recorder;
  return (
    <ScrollScreen
      header={<StackHeader dismissal="close" title={t('discussions.threads.new')} />}
      footer={
        <Button
          label={t('discussions.composer.post')}
          disabled={!composer.canSend}
          onPress={composer.sendDraft}
        />
      }
    >
      <PostBodyField
        hint={t('discussions.composer.threadHint', { name })}
        value={composer.draft.body}
        onChangeText={composer.setBody}
      />
      {startedAt === null ? (
        <AttachButtons composer={composer} />
      ) : (
        <RecordingBar startedAt={startedAt} onStop={stop} />
      )}
      <DraftDetails composer={composer} />
    </ScrollScreen>
  );
}
